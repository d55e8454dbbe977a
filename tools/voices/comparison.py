"""Compares a letter sound or syllable with the same sounds inside the language's own words.

Each of its sounds must lie nearer to its like in the words than to any wrong neighbour. A pair
that the measure cannot tell apart even in the words says nothing, and is left out.
"""

import re
from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from accents import VOWEL
from acoustics import STEP_MS, Tracks, sample_at, tracks_of
from alignment import Aligner
from clips import MS
from margins import margin_of
from phonemes import pinyin_to_ipa
from phones import are_neighbours, ends_in_release, kind_of, phones_of

FEWEST_EXAMPLES = 3
BURST_MS = 60
TONE_POINTS = 5
# German tells vowels apart by length. These are the bounds of a whole clip.
SHORT_VOWEL_MS, LONG_VOWEL_MS = 280, 400


@dataclass
class Verdict:
    margin: (
        float  # 1 is as clear as the words are, 0 is halfway to a neighbour, and below is wrong.
    )
    note: str


def _bark(hertz: np.ndarray) -> np.ndarray:
    return 26.81 * hertz / (1960 + hertz)


def _measure(tracks: Tracks, phone: str, span: slice) -> np.ndarray:
    """A vowel's formants in each half, and a consonant's voicing, each with its spectrum."""
    quarter = (span.stop - span.start) // 4
    middle = slice(span.start + quarter, span.stop - quarter)
    if kind_of(phone) == "vowel":
        found, half = np.nan_to_num(tracks.formants[span]), (span.stop - span.start + 1) // 2
        formants = _bark(np.r_[np.median(found[:half], 0), np.median(found[half:], 0)])
        return np.r_[formants, tracks.spectrum[middle, 1:7].mean(0)]
    if kind_of(phone) == "stop":
        middle = slice(max(span.start, span.stop - BURST_MS // STEP_MS), span.stop)
    return np.r_[tracks.spectrum[middle, 1:9].mean(0), tracks.voicing[middle].mean()]


def _tune(tracks: Tracks, span: slice) -> np.ndarray:
    pitch = tracks.pitch[span][np.isfinite(tracks.pitch[span])]
    if not len(pitch):
        return np.zeros(TONE_POINTS)
    parts = np.array_split(pitch.repeat(TONE_POINTS), TONE_POINTS)
    return np.array([np.median(part) for part in parts])


class Comparison:
    def __init__(self, language: str, words: list[tuple[np.ndarray, str]]) -> None:
        """`words` holds each clip with its phonemes."""
        self.language = language
        tracks = [tracks_of(audio) for audio, _ in words]
        spoken = [(t.features, self.phones(p)) for t, (_, p) in zip(tracks, words, strict=True)]
        self.aligner = Aligner(spoken)
        self.examples: dict[str, list[np.ndarray]] = defaultdict(list)
        self.onsets: dict[str, list[np.ndarray]] = defaultdict(list)
        for track, (_, phonemes) in zip(tracks, words, strict=True):
            for place, (phone, value) in enumerate(self._measures(track, phonemes)):
                self.examples[phone].append(value)
                if place == 0:
                    self.onsets[phone].append(value)

    def phones(self, phonemes: str) -> list[str]:
        ipa = pinyin_to_ipa(phonemes) if self.language == "zh" else phonemes
        return phones_of(ipa, self.language)

    def _measures(self, tracks: Tracks, phonemes: str) -> list[tuple[str, np.ndarray]]:
        phones = self.phones(phonemes)
        release = ["a"] if ends_in_release(phones) else []
        spans = self.aligner.spans(tracks.features, phones + release)[: len(phones)]
        measures = [(p, _measure(tracks, p, span)) for p, span in zip(phones, spans, strict=True)]
        if self.language == "zh":  # The tone of the last syllable, which is said in full.
            last = spans[-len(self.phones(phonemes.split()[-1])) :]
            measures.append((phonemes[-1], _tune(tracks, slice(last[0].start, last[-1].stop))))
        return measures

    def cut(self, audio: np.ndarray, phonemes: str, first: int, count: int) -> slice:
        """The samples that hold `count` of a clip's sounds."""
        spans = self.aligner.spans(tracks_of(audio).features, self.phones(phonemes))
        return slice(sample_at(spans[first].start), sample_at(spans[first + count - 1].stop))

    def _examples(self, phone: str, is_first: bool) -> np.ndarray:
        """A consonant is said differently at the start of a word."""
        at_start = is_first and kind_of(phone) != "vowel"
        enough = len(self.onsets.get(phone, [])) >= FEWEST_EXAMPLES
        return np.array((self.onsets if at_start and enough else self.examples).get(phone, []))

    def _length_verdicts(self, audio: np.ndarray, phones: list[str]) -> list[Verdict]:
        if self.language != "de" or not re.fullmatch(f"{VOWEL}ː?", "".join(phones)):
            return []
        ms = len(audio) // MS
        fits = ms >= LONG_VOWEL_MS if "ː" in phones[0] else ms <= SHORT_VOWEL_MS
        return [] if fits else [Verdict(-1, f"lasts {ms} ms")]

    def verdict(self, audio: np.ndarray, phonemes: str) -> Verdict | None:
        """The closest call among the clip's sounds, if any could be compared."""
        verdicts = self._length_verdicts(audio, self.phones(phonemes))
        for place, (phone, value) in enumerate(self._measures(tracks_of(audio), phonemes)):
            own = self._examples(phone, place == 0)
            for wrong in self.examples:
                other = self._examples(wrong, place == 0)
                if are_neighbours(phone, wrong) and min(len(own), len(other)) >= FEWEST_EXAMPLES:
                    # Between vowels h borrows their voice, which is not what tells it apart.
                    used = slice(-1 if "h" in (phone, wrong) else None)
                    margin = margin_of(value[used], own[:, used], other[:, used])
                    if margin is not None:
                        verdicts.append(Verdict(margin, f"{phone} against {wrong}"))
        return min(verdicts, key=lambda verdict: verdict.margin, default=None)
