"""Turns a recipe into a finished wave: seeded, trimmed and levelled."""

import zlib

import numpy as np
import pyloudnorm
from scipy import ndimage

from catalogue import Clip
from synth.waves import RATE, Wave, band, gain, samples

# MP3 coding can lift a peak, so this leaves room under the -3 dBFS limit.
PEAK_DBFS = -4
ONSET_DB = -30
TAIL_DB = -48


def loudness(wave: Wave) -> float:
    """Integrated LUFS. The meter needs 400 ms, so shorter clips are padded with silence."""
    padded = np.pad(wave, (0, max(0, samples(0.4) - len(wave))))
    return pyloudnorm.Meter(RATE).integrated_loudness(padded)


def louder_than(wave: Wave, below_peak_db: float) -> np.ndarray:
    """The indexes of the samples that come within so many decibels of the peak."""
    return np.flatnonzero(np.abs(wave) > np.abs(wave).max() * gain(below_peak_db))


def trim(wave: Wave, longest_seconds: float) -> Wave:
    start = max(0, louder_than(wave, ONSET_DB)[0] - samples(0.003))
    wave = wave[start : louder_than(wave, TAIL_DB)[-1]][: samples(longest_seconds)]
    position = np.arange(len(wave))
    return wave * np.minimum(position / samples(0.002), position[::-1] / samples(0.02)).clip(0, 1)


def limit(wave: Wave) -> Wave:
    """Eases the level down round each peak, where clipping it would sound harsh."""
    reach = samples(0.008)
    allowed = gain(PEAK_DBFS) / np.maximum(np.abs(wave), gain(PEAK_DBFS))
    return wave * ndimage.uniform_filter1d(ndimage.minimum_filter1d(allowed, 2 * reach), reach)


def render(clip: Clip) -> Wave:
    # Seeding by name keeps every other file the same when one recipe changes.
    wave = clip.recipe(np.random.default_rng(zlib.crc32(clip.name.encode())))
    if not clip.loops:
        # Deep bass only uses up a phone speaker's headroom, and high treble is harsh on it.
        wave = trim(band(wave, 110, 8500), clip.longest_seconds)
    # Limiting takes some loudness away, which the second pass gives back.
    for _ in range(2):
        wave = limit(wave * gain(clip.lufs - loudness(wave)))
    return wave
