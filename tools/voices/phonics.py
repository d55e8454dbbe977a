"""Picks the takes of a letter's sound or a syllable that sound as it does in the app's words."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import islice

import numpy as np

from choosing import Take, choose_takes
from clips import committed, decode, encode, faults_of
from consonants import consonant_takes
from cutting import Cutter
from paths import SYLLABIC
from phones import kind_of
from records import Record
from syllables import syllable_takes

CLEAR_MARGIN = 0.3  # A take this far on its own side needs no better.
MOST_HEARINGS = 10


class SoundMaker:
    def __init__(self, language: str, words: dict[str, Record]) -> None:
        self.language = language
        clips = [(committed(language, key), word.phonemes) for key, word in words.items()]
        self.cutter = Cutter(language, clips)
        self.comparison = self.cutter.comparison

    def _measured(self, sound: str) -> Iterator[tuple[float, Take]]:
        has_vowel = any(kind_of(phone) == "vowel" for phone in self.comparison.phones(sound))
        takes = syllable_takes if has_vowel else consonant_takes
        for number, audio in enumerate(takes(self.cutter, sound), 1):
            mp3 = encode(audio)
            if not faults_of(decode(mp3)):
                verdict = self.comparison.verdict(decode(mp3), sound)
                yield verdict.margin if verdict else 1, (number, mp3)

    def _ranked(self, record: Record) -> Iterator[tuple[float, Take]]:
        """The clear takes as they come, and then the others from the best down."""
        unclear = []
        for margin, take in self._measured(record.phonemes):
            if margin >= CLEAR_MARGIN:
                yield margin, take
            else:
                unclear.append((margin, take))
        yield from sorted(unclear, reverse=True)

    def _worth_hearing(self, record: Record) -> Iterator[Take]:
        """The takes that pass, or else the nearest miss."""
        ranked = enumerate(islice(self._ranked(record), MOST_HEARINGS))
        return (take for place, (margin, take) in ranked if margin > 0 or place == 0)

    def choose(
        self, wanted: dict[str, Record], finished: dict[str, Record]
    ) -> Iterator[tuple[str, Record, bytes]]:
        """Where a syllable can be written down, the chooser must also hear it."""
        if self.language in SYLLABIC:
            takes = {key: self._worth_hearing(record) for key, record in wanted.items()}
            for key, record, mp3 in choose_takes(wanted, takes, finished, self.language):
                passed = record.passed and not self.is_wrong(decode(mp3), record)
                yield key, replace(record, passed=passed), mp3
            return
        for key, record in wanted.items():
            margin, (number, mp3) = next(self._ranked(record))
            yield key, replace(record, take=number, passed=margin > 0), mp3

    def is_wrong(self, clip: np.ndarray, record: Record) -> bool:
        verdict = self.comparison.verdict(clip, record.phonemes)
        return verdict is not None and verdict.margin <= 0
