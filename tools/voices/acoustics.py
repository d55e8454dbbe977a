"""What can be measured in a clip, every 5 ms."""

from dataclasses import dataclass

import numpy as np
import parselmouth
from scipy.fft import dct
from scipy.ndimage import uniform_filter1d

from clips import MS, RATE

STEP_MS = 5
WINDOW_MS = 20
MARGIN_MS = 40
BANDS = 28
CEPSTRA = 12
FLOOR = 3e-4  # Noise that hides how silent a silence is.


@dataclass
class Tracks:
    spectrum: np.ndarray  # Mel cepstra, the first being the level.
    formants: np.ndarray  # The first two, in hertz.
    voicing: np.ndarray  # From 0 for noise to 1 for a steady pitch.
    pitch: np.ndarray  # In semitones, and NaN where there is none.

    @property
    def features(self) -> np.ndarray:
        change = np.gradient(uniform_filter1d(self.spectrum, 3, axis=0), axis=0)
        return np.c_[self.spectrum, change[:, :6], self.voicing]


def sample_at(frame: int) -> int:
    """Where in the clip a frame takes over from the one before."""
    return max(0, round((frame * STEP_MS + (WINDOW_MS - STEP_MS) / 2 - MARGIN_MS) * MS))


def _mel(hertz: np.ndarray) -> np.ndarray:
    return 1127 * np.log1p(hertz / 700)


def _cepstra(audio: np.ndarray) -> np.ndarray:
    size = WINDOW_MS * MS
    frames = np.lib.stride_tricks.sliding_window_view(audio, size)[:: STEP_MS * MS]
    power = np.abs(np.fft.rfft(frames * np.hanning(size))) ** 2
    low, high = _mel(np.array([100, 10_000]))
    centres, width = np.linspace(low, high, BANDS, retstep=True)
    bands = (1 - np.abs(_mel(np.fft.rfftfreq(size, 1 / RATE))[:, None] - centres) / width).clip(0)
    return dct(np.log(power @ bands), norm="ortho")[:, :CEPSTRA]


def tracks_of(clip: np.ndarray) -> Tracks:
    audio = np.pad(clip, MARGIN_MS * MS).astype(float)
    audio += np.random.default_rng(0).normal(0, FLOOR, len(audio))
    spectrum = _cepstra(audio)
    times = (np.arange(len(spectrum)) * STEP_MS + WINDOW_MS / 2) / 1000
    sound = parselmouth.Sound(audio, RATE)
    formant = sound.to_formant_burg(0.01, max_number_of_formants=5, maximum_formant=5800)
    formants = [
        np.interp(times, formant.xs(), [formant.get_value_at_time(n, t) for t in formant.xs()])
        for n in (1, 2)
    ]
    pitch = sound.to_pitch_ac(STEP_MS / 1000, pitch_floor=120, pitch_ceiling=600)
    found = pitch.selected_array[np.searchsorted(pitch.xs(), times).clip(0, pitch.n_frames - 1)]
    semitones = 12 * np.log2(np.where(found["frequency"] > 0, found["frequency"], np.nan))
    return Tracks(spectrum, np.transpose(formants), found["strength"], semitones)
