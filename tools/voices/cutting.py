"""Finds a sound among others, in the app's words or in a frame spoken for the purpose."""

import re
from collections.abc import Iterator
from itertools import islice

import numpy as np

from clips import levelled
from comparison import Comparison
from speech import SilentTake, speak
from takes import Delivery

MOST_WORDS_CUT = 20
SLOWLY = Delivery("{word}.", 1.3)
FIRST, ANYWHERE = range(1), range(8)

Cut = tuple[np.ndarray, slice]  # A clip, and where the sound is in it.


class Cutter:
    def __init__(self, language: str, words: list[tuple[np.ndarray, str]]) -> None:
        """`words` holds each clip with its phonemes."""
        self.language = language
        self.words = words
        self.comparison = Comparison(language, words)

    def spoken(self, line: str, delivery: Delivery) -> Iterator[np.ndarray]:
        try:
            yield levelled(speak(line, self.language, delivery))
        except SilentTake:
            return

    def from_frames(
        self, sound: str, frames: list[str], delivery: Delivery = SLOWLY
    ) -> Iterator[Cut]:
        """The sound spoken in each frame, such as "a{}a"."""
        count = len(self.comparison.phones(sound))
        for frame in frames:
            line, first = frame.format(sound), len(self.comparison.phones(frame.split("{")[0]))
            for audio in self.spoken(line, delivery):
                yield audio, self.comparison.cut(audio, line, first, count)

    def from_words(self, sound: str, places: range, before: str = "") -> Iterator[Cut]:
        """The sound at one of `places` in the app's words, with `before` matching what follows."""
        wanted = self.comparison.phones(sound)
        words = [(audio, line, self.comparison.phones(line)) for audio, line in self.words]
        found = (
            (audio, self.comparison.cut(audio, line, first, len(wanted)))
            for first in places
            for audio, line, phones in words
            if phones[first : first + len(wanted)] == wanted
            and re.match(before, "".join(phones[first + len(wanted) :]))
        )
        return islice(found, MOST_WORDS_CUT)

    def from_endings(self, syllable: str) -> Iterator[Cut]:
        """A Mandarin syllable where it ends a word, since only there is its tone whole."""
        count = len(self.comparison.phones(syllable))
        for audio, line in self.words:
            if line.split()[-1] == syllable:
                first = len(self.comparison.phones(line)) - count
                yield audio, self.comparison.cut(audio, line, first, count)
