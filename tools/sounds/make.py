"""Writes every sound and the music, with their index files."""

import subprocess
from pathlib import Path

from catalogue import ASSETS, CLIPS
from master import render
from synth.waves import RATE, Wave, gain

# The encoder lowers a 48 kbit/s clip by this much.
ENCODER_LOSS_DB = 0.45

HEADER = "// Made by `npm run sounds`.\nimport type { Clip } from '@/audio/clip';\n"


def encode(wave: Wave, path: Path) -> None:
    source = f"-f f64le -ar {RATE} -ac 1 -i -"
    target = "-c:a libmp3lame -b:a 48k -bitexact -id3v2_version 0"
    command = ["ffmpeg", "-v", "error", "-y", *source.split(), *target.split(), path]
    subprocess.run(command, input=(wave * gain(ENCODER_LOSS_DB)).tobytes(), check=True)


def make_folder(folder: str) -> dict[str, int]:
    """Encodes a folder's clips, removes any that left the catalogue, and gives their lengths."""
    lengths = {}
    for clip in CLIPS:
        if clip.folder == folder:
            wave = render(clip)
            encode(wave, clip.path)
            lengths[clip.name] = round(len(wave) / RATE * 1000)
    for path in (ASSETS / folder).glob("*.mp3"):
        if path.stem not in lengths:
            path.unlink()
    return dict(sorted(lengths.items()))


def index(folder: str, name_type: str, lengths: dict[str, int]) -> str:
    names = "".join(f"\n  | '{name}'" for name in lengths)
    rows = "".join(
        f"  {name}: {{ ms: {ms}, get source() {{ return require('./{name}.mp3'); }} }},\n"
        for name, ms in lengths.items()
    )
    return (
        f"{HEADER}export type {name_type} ={names};\n"
        f"export const {folder}: Record<{name_type}, Clip> = {{\n{rows}}};\n"
    )


def main() -> None:
    for folder, name_type in (("sounds", "SoundName"), ("music", "MusicName")):
        lengths = make_folder(folder)
        (ASSETS / folder / "index.ts").write_text(index(folder, name_type, lengths))
        print(f"assets/{folder}: {len(lengths)} written")


if __name__ == "__main__":
    main()
