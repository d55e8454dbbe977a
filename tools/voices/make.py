"""Makes the clips that are new or changed, and removes those that nothing names any more."""

import argparse
from dataclasses import asdict, dataclass

from clips import MS, decode, encode
from matching import closeness
from paths import (
    LANGUAGES,
    TOOL,
    clip_path,
    letter_sounds,
    play_words,
    read_table,
    write_table,
)
from phonemes import to_phonemes
from phonics import phonemes_of, say_sound
from recogniser import hear
from speech import SilentTake, speak
from takes import takes_for

INDEX = """// Made by `npm run voices`.
import type {{ Clip }} from '@/audio/clip';
export const voices: Record<string, Clip> = {{
{}}};
"""


@dataclass
class Record:
    """What a clip was made from, and how far the search for a better take has gone."""

    text: str
    phonemes: str
    tried: int = 0
    kept: int = 0
    heard: str = ""


class Language:
    def __init__(self, code: str) -> None:
        self.code = code
        self.words = play_words(code)
        self.sounds = letter_sounds(code)
        self.table_path = TOOL / "phonemes" / f"{code}.json"
        self.records_path = TOOL / "records" / f"{code}.json"
        saved = read_table(self.records_path)
        self.records = {k: Record(**saved[k]) for k in self.words | self.sounds if k in saved}

    def update_phonemes(self) -> dict[str, str]:
        """A line of the table is kept, with any correction, until its word is respelled."""
        old = read_table(self.table_path)
        table = {}
        for key, text in self.words.items():
            respelled = key in self.records and self.records[key].text != text
            table[key] = old[key] if key in old and not respelled else to_phonemes(text, self.code)
            self.forget_if_changed(key, text, table[key])
        write_table(self.table_path, table)
        self.save_records()
        return table

    def forget_if_changed(self, key: str, text: str, phonemes: str) -> None:
        old = self.records.get(key)
        unchanged = old and (old.text, old.phonemes) == (text, phonemes)
        if not (unchanged and clip_path(self.code, key).exists()):
            self.records[key] = Record(text, phonemes)

    def save_records(self) -> None:
        write_table(self.records_path, {k: asdict(record) for k, record in self.records.items()})

    def make_word(self, key: str, most_takes: int) -> None:
        record = self.records[key]

        def score(heard: str) -> float:
            return closeness(heard, key, record.text, record.phonemes, self.code)

        best = score(record.heard) if record.tried else -1
        for take in takes_for(self.code)[record.tried : most_takes]:
            if best == 1:
                return
            record.tried += 1
            try:
                mp3 = encode(speak(record.phonemes, self.code, take))
            except SilentTake:
                continue
            heard = hear(mp3, self.code)
            if score(heard) > best:
                best, record.kept, record.heard = score(heard), record.tried, heard
                clip_path(self.code, key).write_bytes(mp3)
            self.save_records()
            print(f"{self.code} {record.text}: take {record.tried} heard as {heard}", flush=True)

    def make_sound(self, key: str) -> None:
        text = self.sounds[key]
        self.forget_if_changed(key, text, phonemes_of(text, self.code))
        record = self.records[key]
        if not record.tried:
            clip_path(self.code, key).write_bytes(say_sound(record.phonemes, self.code))
            record.tried = record.kept = 1
            self.save_records()

    def write_index(self) -> None:
        folder = clip_path(self.code, "index").parent
        lines = []
        for path in sorted(folder.glob("*.mp3")):
            if path.stem not in self.records:
                path.unlink()
                continue
            ms = len(decode(path.read_bytes())) // MS
            lines.append(f"  {path.stem}: {{ source: require('./{path.name}'), ms: {ms} }},\n")
        (folder / "index.ts").write_text(INDEX.format("".join(lines)))

    def make(self, most_takes: int) -> None:
        for key in self.update_phonemes():
            self.make_word(key, most_takes)
        for key in self.sounds:
            self.make_sound(key)
        self.write_index()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("languages", nargs="*", default=LANGUAGES)
    parser.add_argument("--takes", type=int, default=24, help="most takes to try for each word")
    arguments = parser.parse_args()
    for code in arguments.languages:
        Language(code).make(arguments.takes)


if __name__ == "__main__":
    main()
