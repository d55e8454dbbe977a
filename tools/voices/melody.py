"""Draws the pitch where it carries meaning and Kokoro's own is unreliable."""

import re

import numpy as np
from scipy.ndimage import uniform_filter1d

from phonemes import pinyin_to_ipa

VOICED_HZ = 80
# Semitones from the speaker's middle pitch, at even steps through the syllable.
TONES = {
    "1": [3.5, 4, 4, 4],
    "2": [-1.5, -2.5, 0, 4.5],
    "3": [-2, -5, -6.5, -6],
    "4": [5.5, 5, 0, -5.5],
    "5": [-1, -2.5, -4, -5],
}
LAST_THIRD_TONE = [-2, -5.5, -7, -4.5, 0]
NEUTRAL_AFTER_THIRD = [0, 1.5, 1.5, 1]
# Late in a sentence the voice sinks, and a high tone would be heard as a low one.
MANDARIN_MIDDLE_HZ = 265
LEAD = 5  # Pitch values by which Kokoro's sound runs ahead of its phonemes.


def _draw(
    pitch: np.ndarray, places: list[float], semitones: list[float], lowest_middle: float = 0
) -> np.ndarray:
    voiced = pitch > VOICED_HZ
    line = uniform_filter1d(np.interp(np.arange(len(pitch)), places, semitones), 3)
    middle = np.maximum(lowest_middle, np.median(pitch[pitch > 1.6 * VOICED_HZ]))
    return np.where(voiced, middle * 2 ** (line / 12), pitch).astype(np.float32)


def mandarin(pitch: np.ndarray, phonemes: str, starts: np.ndarray, end: int) -> np.ndarray:
    """`starts` holds the index in `pitch` of each of the word's symbols."""
    syllables = phonemes.split()
    offsets = np.cumsum([0, *(len(pinyin_to_ipa(syllable)) for syllable in syllables)])
    tones = "".join(syllable[-1] for syllable in syllables)
    tones = re.sub("3(?=3)", "2", tones)
    places, semitones = [], []
    for index, tone in enumerate(tones):
        is_last = index == len(tones) - 1
        shape = LAST_THIRD_TONE if is_last and tone == "3" else TONES[tone]
        if tone == "5" and tones[index - 1] == "3":
            shape = NEUTRAL_AFTER_THIRD
        first = starts[offsets[index]]
        last = end if is_last else starts[offsets[index + 1]] - LEAD
        places += list(np.linspace(first, max(last, first + 1), len(shape)))
        semitones += [step - 0.5 * index for step in shape]
    return _draw(pitch, places, semitones, MANDARIN_MIDDLE_HZ)


def korean(pitch: np.ndarray, phonemes: str, starts: np.ndarray, end: int) -> np.ndarray:
    """A word starts high after a tense or aspirated consonant, and low otherwise."""
    starts_high = re.match("[shɕçɸx]|.ɕ?[ʰxç\u0348]", phonemes)
    shape = [6, 5.5, 4.5, 0.5, -4] if starts_high else [-3, -2.5, 1, -0.5, -4]
    return _draw(pitch, list(np.linspace(starts[0], end, len(shape))), shape)


MELODIES = {"zh": mandarin, "ko": korean}
