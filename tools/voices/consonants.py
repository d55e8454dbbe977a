"""Takes of a consonant: /m/, never "em" or "muh". It cannot be voiced alone, so it is cut out."""

from collections.abc import Iterator
from itertools import chain, islice

import numpy as np
from scipy.signal import butter, sosfiltfilt

from accents import VOWEL
from aspiration import aspirated
from clips import LOUDNESS_DB, MS, RATE, fade, levelled
from cutting import ANYWHERE, FIRST, Cutter
from holding import GRAIN_MS, hold_breath, hold_voice
from phones import ends_in_release

# Each with the lowest pitch of its noise, in hertz.
VOICELESS = {"s": 2000, "f": 1500, "ʃ": 1500, "θ": 1500, "ç": 1500, "x": 250, "h": 400}
BUZZES = {"z": 2000, "ʒ": 1500}
OPEN_VOWEL = "[aæɑɐɛə]"  # These colour a consonant least.
POOLED_BREATHS = 8
HISS_QUIETER_DB = 6
STEADY_MS = 70
TRILL_MS = 260
# How much of its vowel a stop keeps. An aspirated one is heard by its breath.
ASPIRATED_RELEASE_MS, RELEASE_MS = 15, 45
CLUSTER_HISS_MS = 300


def _steady(cutter: Cutter, consonant: str) -> Iterator[np.ndarray]:
    # A voiced consonant changes its sound before anything but a vowel.
    in_words = cutter.from_words(consonant, ANYWHERE, "" if consonant in VOICELESS else VOWEL)
    longest_first = sorted(in_words, key=lambda cut: cut[1].start - cut[1].stop)
    frames = ["ˈa{}+ˈa", "{}ˈa", "ˈe{}+ˈe", "ˈo{}+ˈo", "ˈi{}+ˈi"]
    for audio, span in chain(longest_first, cutter.from_frames(consonant, frames)):
        middle, reach = (span.start + span.stop) // 2, STEADY_MS * MS // 2
        steady = audio[max(span.start, middle - reach) : min(span.stop, middle + reach)]
        if len(steady) >= (GRAIN_MS + 8) * MS:
            yield steady


def _breaths(cutter: Cutter, consonant: str) -> Iterator[np.ndarray]:
    # One breath is too short to show its spectrum, so several are pooled first.
    pooled = np.concatenate(list(islice(_steady(cutter, consonant), POOLED_BREATHS)))
    # A faint breath, such as θ, is mistaken for another if it loses its low notes.
    for lowest_hz in (VOICELESS[consonant], VOICELESS[consonant] // 5):
        for steady in chain([pooled], _steady(cutter, consonant)):
            yield hold_breath(steady, lowest_hz)


def _held(cutter: Cutter, consonant: str) -> Iterator[np.ndarray]:
    if consonant in VOICELESS:
        for breath in _breaths(cutter, consonant):
            yield levelled(fade(breath, 12, 140), LOUDNESS_DB - HISS_QUIETER_DB)
    elif consonant in BUZZES:
        # Held long, Kokoro's own loses its voice, so a hum goes under it.
        low = butter(4, 450, fs=RATE, output="sos")
        hum = sosfiltfilt(low, hold_voice(next(_steady(cutter, "m"))))
        for steady in _steady(cutter, consonant):
            yield levelled(fade(hum + 0.7 * hold_breath(steady, BUZZES[consonant]), 12, 140))
    else:
        for steady in _steady(cutter, consonant):
            yield levelled(fade(hold_voice(steady), 12, 140))


def _bursts(cutter: Cutter, stop: str, release_ms: int) -> Iterator[np.ndarray]:
    cuts = chain(
        cutter.from_words(stop, FIRST, OPEN_VOWEL),
        cutter.from_frames(stop, ["{}ˈa", "{}ˈɛ", "{}ˈapa", "{}ˈɔ"]),
        cutter.from_words(stop, FIRST, f"(?!{OPEN_VOWEL}){VOWEL}"),
    )
    return (audio[: span.stop + release_ms * MS] for audio, span in cuts)


def _released(cutter: Cutter, stop: str) -> Iterator[np.ndarray]:
    is_aspirated = stop in ("tʃ", "ts") or (cutter.language == "en" and stop in "ptk")
    for burst in _bursts(cutter, stop, ASPIRATED_RELEASE_MS if is_aspirated else RELEASE_MS):
        yield levelled(np.pad(fade(burst, 1, 18), (0, 60 * MS)), LOUDNESS_DB - 2)


def _cluster(cutter: Cutter, stop: str, hiss: str) -> Iterator[np.ndarray]:
    """Inside a word the s of "ks" drowns the k, so the two are made apart."""
    breath = fade(next(_breaths(cutter, hiss))[: CLUSTER_HISS_MS * MS], 20, 120)
    for burst in _bursts(cutter, stop, 0):
        voiceless = aspirated(burst, 0, len(burst) // MS + 8)  # Any voice would make it "kas".
        joined = np.r_[fade(voiceless / voiceless.std(), 1, 8), breath]
        yield levelled(joined, LOUDNESS_DB - HISS_QUIETER_DB)


def _trilled(cutter: Cutter, trill: str) -> Iterator[np.ndarray]:
    """A trill is its beats, so it is kept whole."""
    frames = cutter.from_frames(trill, ["ˈa{}+++ˈa", "ˈa{}++ˈa", "ˈe{}++ˈe"])
    for audio, span in chain(frames, cutter.from_words(trill, ANYWHERE)):
        yield levelled(fade(audio[span][: TRILL_MS * MS], 15, 60))


def consonant_takes(cutter: Cutter, sound: str) -> Iterator[np.ndarray]:
    phones = cutter.comparison.phones(sound)
    if ends_in_release(phones):
        return _released(cutter, sound)
    if sound == "r":
        return _trilled(cutter, sound)
    return _cluster(cutter, *phones) if len(phones) > 1 else _held(cutter, sound)
