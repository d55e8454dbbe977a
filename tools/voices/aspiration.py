"""Puts a breath between a stop and its vowel, where Kokoro often starts the voice too soon."""

import numpy as np
from scipy.ndimage import uniform_filter1d
from scipy.signal import istft, stft

from clips import MS, RATE

WINDOW = {"nperseg": 256, "noverlap": 192}
LOWEST_HZ = 1100  # An open glottis damps the first formant.
LOUDNESS = 0.8
BURST_MS = 4


def _whispered(audio: np.ndarray) -> np.ndarray:
    hertz, _, speech = stft(audio, RATE, **WINDOW)
    noise = stft(np.random.default_rng(0).normal(size=len(audio)), RATE, **WINDOW)[2]
    formants = np.sqrt(uniform_filter1d(np.abs(speech) ** 2, 4, axis=0).clip(0))
    tilt = LOUDNESS / np.sqrt(1 + (LOWEST_HZ / hertz.clip(1)) ** 4)
    whisper = formants * tilt[:, None] * noise / np.sqrt(np.mean(np.abs(noise) ** 2))
    return istft(whisper, RATE, **WINDOW)[1][: len(audio)]


def aspirated(audio: np.ndarray, burst: int, ms: int) -> np.ndarray:
    """Keeps the burst that begins at that sample, and whispers the `ms` that follow."""
    edges = burst + MS * np.array([BURST_MS, BURST_MS + 6, ms - 8, ms + 12])
    share = np.interp(np.arange(len(audio)), edges, [0, 1, 1, 0])
    return audio * (1 - share) + _whispered(audio) * share
