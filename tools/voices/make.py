"""Makes the clips that are new or changed, and removes those that nothing names any more."""

import argparse
import math
from dataclasses import asdict, dataclass
from random import Random

from accents import respell
from clips import MS, decode, encode, faults_of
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
from recogniser import hear, likelihood
from retakes import vary
from speech import SilentTake, Take, speak
from takes import takes_for

CLOSENESS_WEIGHT = 6  # What a wholly right transcript is worth, in log likelihood.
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
    retake: dict | None = None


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
        table = {
            key: {name: value for name, value in asdict(record).items() if value is not None}
            for key, record in self.records.items()
        }
        write_table(self.records_path, table)

    def score(self, key: str, heard: str) -> float:
        record = self.records[key]
        return closeness(heard, key, record.text, record.phonemes, self.code)

    def is_heard(self, key: str) -> bool:
        record = self.records[key]
        return record.kept > 0 and self.score(key, record.heard) == 1

    def merit(self, key: str, mp3: bytes) -> float:
        score = self.score(key, hear(mp3, self.code))
        if score == 1:
            return math.inf
        return CLOSENESS_WEIGHT * score + likelihood(mp3, self.records[key].text, self.code)

    def next_take(self, key: str) -> Take:
        """The usual takes come first, then changes to the best take so far."""
        record = self.records[key]
        usual = takes_for(self.code)
        if record.tried < len(usual):
            return usual[record.tried]
        best = Take(**record.retake) if record.retake else usual[record.kept - 1]
        word = respell(record.phonemes, self.code)
        return vary(best, word, self.code, Random(f"{key} {record.tried}"))

    def make_word(self, key: str, most_takes: int) -> None:
        record, path = self.records[key], clip_path(self.code, key)
        best = None
        while record.tried < most_takes and not self.is_heard(key):
            best = best or (self.merit(key, path.read_bytes()) if record.kept else -math.inf)
            take = self.next_take(key)
            record.tried += 1
            try:
                mp3 = encode(speak(record.phonemes, self.code, take))
            except SilentTake:
                continue
            if faults_of(decode(mp3)):
                continue
            heard, merit = hear(mp3, self.code), self.merit(key, mp3)
            if merit > best:
                best, record.kept, record.heard = merit, record.tried, heard
                record.retake = asdict(take) if take.symbols else None
                path.write_bytes(mp3)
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
