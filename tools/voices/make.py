"""Makes the clips that are new or changed, and removes those that nothing names any more."""

import argparse
from collections.abc import Iterator

from clips import MS, committed
from paths import LANGUAGES, TOOL, clip_path, letter_sounds, play_words, read_table, write_table
from phonemes import sound_phonemes, to_phonemes
from phonics import SoundMaker
from records import Record, read_records, write_records
from speakers import SPEAKERS
from speech import symbols_of
from words import choose_words

INDEX = """// Made by `npm run voices`.
import type {{ Clip }} from '@/audio/clip';
export const voices: Record<string, Clip> = {{
{}}};
"""
# A getter, so that a clip's module runs only when it is played.
INDEX_LINE = "  {key}: {{ ms: {ms}, get source() {{ return require('./{key}.mp3'); }} }},\n"


def update_phonemes(language: str, records: dict[str, Record]) -> dict[str, str]:
    """A line of the table is kept, with any correction, until its word is respelled."""
    path = TOOL / "phonemes" / f"{language}.json"
    old = read_table(path)
    table = {}
    for key, text in play_words(language).items():
        respelled = key in records and records[key].text != text
        table[key] = old[key] if key in old and not respelled else to_phonemes(text, language)
    write_table(path, table)
    return table


def write_index(language: str, records: dict[str, Record]) -> None:
    folder = clip_path(language, "index").parent
    for path in folder.glob("*.mp3"):
        if path.stem not in records:
            path.unlink()
    lengths = {key: len(committed(language, key)) // MS for key in sorted(records)}
    lines = [INDEX_LINE.format(key=key, ms=ms) for key, ms in lengths.items()]
    (folder / "index.ts").write_text(INDEX.format("".join(lines)))


def make(language: str, mend: bool) -> None:
    def record_for(text: str, phonemes: str) -> Record:
        return Record(text, phonemes, symbols_of(phonemes, language), SPEAKERS[language].name)

    def stale(wanted: dict[str, Record]) -> dict[str, Record]:
        return {key: record for key, record in wanted.items() if key not in records}

    def keep(made: Iterator[tuple[str, Record, bytes]]) -> None:
        for key, record, mp3 in made:
            clip_path(language, key).write_bytes(mp3)
            records[key] = record
            write_records(language, records)
            verdict = "" if record.passed else ", though none passed"
            print(
                f"{language} {record.text} /{record.phonemes}/: take {record.take}{verdict}",
                flush=True,
            )

    saved = read_records(language)
    table = update_phonemes(language, saved)
    words = {key: record_for(text, table[key]) for key, text in play_words(language).items()}
    sounds = {
        key: record_for(text, sound_phonemes(text, language))
        for key, text in letter_sounds(language).items()
    }
    records = {
        key: saved[key]
        for key, record in (words | sounds).items()
        if saved.get(key) == record and clip_path(language, key).exists()
    }
    write_records(language, records)
    finished = {key: records[key] for key in words if key in records}
    keep(choose_words(stale(words), finished, language))
    if mend or stale(sounds):
        maker = SoundMaker(language, words)
        right = {
            key: record
            for key, record in sounds.items()
            if key in records and not (mend and maker.is_wrong(committed(language, key), record))
        }
        keep(maker.choose({key: sounds[key] for key in sounds if key not in right}, right))
    write_index(language, records)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("languages", nargs="*", default=LANGUAGES)
    parser.add_argument("--mend", action="store_true", help="remake letter sounds that fail")
    arguments = parser.parse_args()
    for language in arguments.languages:
        make(language, arguments.mend)


if __name__ == "__main__":
    main()
