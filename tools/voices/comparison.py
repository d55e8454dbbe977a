"""Compares a letter sound or syllable with the same sounds inside the language's own words.

Each of its sounds must lie nearer to its like in the words than to any wrong neighbour. A pair
that the measure cannot tell apart even in the words says nothing, and is left out.
"""

import re
from dataclasses import dataclass

import numpy as np

from accents import VOWEL
from acoustics import STEP_MS, Tracks, sample_at, tracks_of
from alignment import Aligner
from clips import MS
from examples import Examples
from margins import margin_of
from phonemes import pinyin_to_ipa
from phones import are_neighbours, ends_in_release, has_burst, kind_of, phones_of

BURST_MS = 20
RELEASE_MS = 60
TONE_POINTS = 5
# German tells vowels apart by length. These are the bounds of a whole clip.
SHORT_VOWEL_MS, LONG_VOWEL_MS = 280, 400


@dataclass
class Verdict:
    # 1 is as clear as the words are, 0 is halfway to a neighbour, and below is wrong.
    margin: float
    note: str


def _bark(hertz: np.ndarray) -> np.ndarray:
    return 26.81 * hertz / (1960 + hertz)


def _burst(tracks: Tracks, span: slice) -> np.ndarray:
    """How long after a stop opens its vowel comes, and the spectrum as it opens."""
    level = tracks.spectrum[span, 0]
    shut = int(np.argmin(level[: max(1, len(level) - 2)]))
    opens = (
        span.start + shut + int(np.argmax(level[shut:] > (level[shut] + level[shut:].max()) / 2))
    )
    spectrum = tracks.spectrum[opens : opens + BURST_MS // STEP_MS, 1:7].mean(0)
    return np.r_[np.log(span.stop - opens + 2), spectrum]


def _measure(tracks: Tracks, phone: str, span: slice) -> np.ndarray:
    """A vowel's formants in each half, and a consonant's voicing, each with its spectrum."""
    quarter = (span.stop - span.start) // 4
    middle = slice(span.start + quarter, span.stop - quarter)
    if kind_of(phone) == "vowel":
        found, half = np.nan_to_num(tracks.formants[span]), (span.stop - span.start + 1) // 2
        formants = _bark(np.r_[np.median(found[:half], 0), np.median(found[half:], 0)])
        return np.r_[formants, tracks.spectrum[middle, 1:7].mean(0)]
    if kind_of(phone) == "stop":
        middle = slice(max(span.start, span.stop - RELEASE_MS // STEP_MS), span.stop)
    burst = _burst(tracks, span) if has_burst(phone) else []
    return np.r_[burst, tracks.spectrum[middle, 1:9].mean(0), tracks.voicing[middle].mean()]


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
        self.examples = Examples()
        for track, (_, phonemes) in zip(tracks, words, strict=True):
            self.examples.add(*self._measures(track, phonemes))

    def phones(self, phonemes: str) -> list[str]:
        ipa = pinyin_to_ipa(phonemes) if self.language == "zh" else phonemes
        return phones_of(ipa, self.language)

    def _measures(self, tracks: Tracks, phonemes: str) -> tuple[list[str], list[np.ndarray]]:
        phones = self.phones(phonemes)
        release = ["a"] if ends_in_release(phones) else []
        spans = self.aligner.spans(tracks.features, phones + release)[: len(phones)]
        values = [_measure(tracks, p, span) for p, span in zip(phones, spans, strict=True)]
        if self.language == "zh":  # The tone of the last syllable, which is said in full.
            last = spans[-len(self.phones(phonemes.split()[-1])) :]
            phones.append(phonemes[-1])
            values.append(_tune(tracks, slice(last[0].start, last[-1].stop)))
        return phones, values

    def cut(self, audio: np.ndarray, phonemes: str, first: int, count: int) -> slice:
        """The samples that hold `count` of a clip's sounds."""
        spans = self.aligner.spans(tracks_of(audio).features, self.phones(phonemes))
        return slice(sample_at(spans[first].start), sample_at(spans[first + count - 1].stop))

    def _length_verdicts(self, audio: np.ndarray, phones: list[str]) -> list[Verdict]:
        if self.language != "de" or not re.fullmatch(f"{VOWEL}ː?", "".join(phones)):
            return []
        ms = len(audio) // MS
        fits = ms >= LONG_VOWEL_MS if "ː" in phones[0] else ms <= SHORT_VOWEL_MS
        return [] if fits else [Verdict(-1, f"lasts {ms} ms")]

    def verdict(self, audio: np.ndarray, phonemes: str) -> Verdict | None:
        """The closest call among the clip's sounds, if any could be compared."""
        verdicts = self._length_verdicts(audio, self.phones(phonemes))
        phones, values = self._measures(tracks_of(audio), phonemes)
        for place, (phone, value) in enumerate(zip(phones, values, strict=True)):
            own = self.examples.like(phone, phones, place)
            for wrong in self.examples.phones:
                other = self.examples.like(wrong, phones, place)
                if are_neighbours(phone, wrong) and own is not None and other is not None:
                    shared = min(own.shape[1], other.shape[1])  # One may have no burst.
                    # Between vowels h borrows their voice, which is not what tells it apart.
                    used = slice(-shared, -1 if "h" in (phone, wrong) else None)
                    margin = margin_of(value[used], own[:, used], other[:, used])
                    if margin is not None:
                        verdicts.append(Verdict(margin, f"{phone} against {wrong}"))
        return min(verdicts, key=lambda verdict: verdict.margin, default=None)
