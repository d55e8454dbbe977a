"""Speaks a letter's sound or a syllable from its phonemes: /m/, never "em" or "muh".

A consonant cannot be voiced alone, so it is spoken beside a vowel and the vowel is cut away.
"""

import re

import jaconv
import numpy as np
from scipy.signal import butter, sosfiltfilt, welch

from clips import LOUDNESS_DB, MS, encode, envelope, fade
from kokoro import RATE
from phonemes import to_phonemes
from speech import Take, speak
from takes import VOICES

VOWEL = "[aeiouyæɑɐɛɪɔʊʌəøœɯ]"
VOICELESS_HELD = {"s", "f", "ʃ", "θ", "x", "ç", "h"}
VOICED_HELD = {"m", "n", "ɲ", "l", "ʎ", "v", "z", "ʒ", "ɹ", "ʁ", "w", "j", "ʝ"}
BUZZES = {"z", "ʒ"}
HISSES = {"s", "ʃ", "ç", *BUZZES}
# Milliseconds of the vowel that a burst needs in order to be heard at all.
RELEASES = {"p": 20, "t": 10, "k": 10, "tʃ": 0, "ts": 0, "b": 45, "d": 45, "ɡ": 45, "dʒ": 35}
RELEASES |= {"kw": 30, "kv": 20}
HELD_MS = 480
STEADY_MS = 70
GRAIN_MS = 32
HISS_QUIETER_DB = 6


def phonemes_of(sound: str, language: str) -> str:
    if language == "zh":
        return sound.split()[1]
    if language == "ja":
        # In katakana は and へ are read as beats, not as particles.
        return "n" if sound == "ん" else to_phonemes(jaconv.hira2kata(sound), language)
    return to_phonemes(sound, language) if language == "ko" else sound


def _vowel_strength(audio: np.ndarray, ms: int) -> np.ndarray:
    """From 0 to 1: the level in the band where /a/ is loud and consonants are not."""
    band = sosfiltfilt(butter(4, [750, 1500], "bandpass", fs=RATE, output="sos"), audio)
    level = envelope(band, ms)
    return level / level.max()


def _between_vowels(audio: np.ndarray, ms: int, hisses: bool = False) -> np.ndarray:
    """The part least like the vowels on either side, or else the part that hisses most."""
    loud = np.flatnonzero(_vowel_strength(audio, 30) > 0.4)
    inner = slice(loud[0] + 40 * MS, loud[-1] - 40 * MS)
    hiss = envelope(sosfiltfilt(butter(4, 4200, "highpass", fs=RATE, output="sos"), audio), ms)
    score = hiss if hisses else -_vowel_strength(audio, ms)
    middle = inner.start + int(np.argmax(score[inner]))
    return audio[middle - ms * MS // 2 : middle + ms * MS // 2]


def _hold_voice(steady: np.ndarray) -> np.ndarray:
    """Lengthens a pitched sound with overlapping grains, each chosen to continue the last."""
    chance = np.random.default_rng(0)
    size, hop = GRAIN_MS * MS, GRAIN_MS * MS // 2
    grains = np.lib.stride_tricks.sliding_window_view(steady, size)
    grains = grains / np.linalg.norm(grains, axis=1, keepdims=True)
    held = np.zeros(HELD_MS * MS + size)
    grain = grains[len(grains) // 2]
    for start in range(0, HELD_MS * MS, hop):
        held[start : start + size] += grain * np.hanning(size)
        choices = grains[chance.integers(len(grains), size=200)]
        grain = choices[np.argmax(choices[:, :hop] @ grain[hop:])]
    return held[: HELD_MS * MS] / held.std()


def _hold_breath(steady: np.ndarray) -> np.ndarray:
    """Lengthens an unpitched sound as fresh noise with the same spectrum."""
    hertz, power = welch(steady, RATE, nperseg=128)
    noise = np.fft.rfft(np.random.default_rng(0).normal(size=HELD_MS * MS))
    shape = np.interp(np.fft.rfftfreq(HELD_MS * MS, 1 / RATE), hertz, power * (hertz > 500))
    held = np.fft.irfft(noise * np.sqrt(shape))
    return held / held.std()


def say_sound(phonemes: str, language: str) -> bytes:
    def spoken(line: str, stretch: float) -> np.ndarray:
        return speak(line, language, Take(VOICES[language][0], stretch=stretch))

    def steady(consonant: str) -> np.ndarray:
        hisses = consonant in HISSES
        audio = spoken(f"ˈa{consonant * (1 if hisses else 2)}ˈa", 1.7)
        return _between_vowels(audio, STEADY_MS, hisses)

    if phonemes in VOICELESS_HELD:
        held = _hold_breath(steady(phonemes))
        return encode(fade(held, 12, 140), LOUDNESS_DB - HISS_QUIETER_DB)
    if phonemes in BUZZES:  # Held long, Kokoro's own loses its voice, so a hum is laid under it.
        hum = sosfiltfilt(butter(4, 450, fs=RATE, output="sos"), _hold_voice(steady("m")))
        return encode(fade(hum + 0.7 * _hold_breath(steady(phonemes)), 12, 140))
    if phonemes in VOICED_HELD:
        return encode(fade(_hold_voice(steady(phonemes)), 12, 140))
    if phonemes == "r":  # A trill is its beats, so it is kept whole.
        return encode(fade(_between_vowels(spoken("ˈarrrˈa", 1.7), 220), 15, 60))
    if phonemes == "ks":
        audio = spoken("ˈaks", 1.6)
        vowel_ends = np.flatnonzero(_vowel_strength(audio, 10) > 0.3)[-1]
        return encode(audio[vowel_ends + 45 * MS :], LOUDNESS_DB - HISS_QUIETER_DB)
    if phonemes in RELEASES:
        audio = spoken(f"{phonemes}ˈa", 1.4)
        vowel_starts = np.flatnonzero(_vowel_strength(audio, 20) > 0.45)[0]
        burst = fade(audio[: vowel_starts + RELEASES[phonemes] * MS], 1, 18)
        return encode(np.pad(burst, (0, 60 * MS)), LOUDNESS_DB - 2)
    stressed = re.sub(f"({VOWEL})", r"ˈ\1", phonemes, count=1)
    return encode(spoken(phonemes if language in ("zh", "ja", "ko") else stressed, 1.45))
