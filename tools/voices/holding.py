"""Makes a moment of speech last."""

import numpy as np
import parselmouth
from parselmouth.praat import call
from scipy.signal import welch

from clips import MS, RATE

HELD_MS = 480
GRAIN_MS = 32
MOST_STRETCH = 3


def hold_voice(steady: np.ndarray) -> np.ndarray:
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


def hold_breath(steady: np.ndarray, lowest_hz: int) -> np.ndarray:
    """Lengthens an unpitched sound as fresh noise with the same spectrum."""
    hertz, power = welch(steady, RATE, nperseg=128, average="median")
    noise = np.fft.rfft(np.random.default_rng(0).normal(size=HELD_MS * MS))
    power *= 1 / (1 + (lowest_hz / hertz.clip(1)) ** 8)  # Below it lie traces of the vowels.
    shape = np.interp(np.fft.rfftfreq(HELD_MS * MS, 1 / RATE), hertz, power)
    held = np.fft.irfft(noise * np.sqrt(shape))
    return held / held.std()


def stretched(audio: np.ndarray, ms: int, start: int = 0) -> np.ndarray:
    """Makes a sound last `ms` by changing what follows `start`, but not its pitch or formants."""
    factor = np.clip((ms * MS - start) / (len(audio) - start), 1 / MOST_STRETCH, MOST_STRETCH)
    sound = parselmouth.Sound(audio.astype(float), RATE)
    manipulation = call(sound, "To Manipulation", 0.01, 120, 600)
    pace = call("Create DurationTier", "pace", 0, sound.xmax)
    call(pace, "Add point", start / RATE, 1)
    call(pace, "Add point", (start + MS) / RATE, factor)
    call([manipulation, pace], "Replace duration tier")
    return call(manipulation, "Get resynthesis (overlap-add)").values[0]
