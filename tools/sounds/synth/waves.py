"""Curves, noise, filters and mixing: what every recipe is built from."""

from collections.abc import Mapping, Sequence
from typing import overload

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import interpolate, signal

RATE = 24_000

Wave = NDArray[np.floating]
# A constant, evenly spaced values, or {position from 0 to 1: value}.
Curve = float | Sequence[float] | Mapping[float, float]


def samples(seconds: float) -> int:
    return round(seconds * RATE)


def clock(seconds: float) -> Wave:
    return np.arange(samples(seconds)) / RATE


def trace(curve: Curve, count: int) -> Wave:
    """Draws a curve smoothly, without overshoot, as `count` values."""
    if isinstance(curve, Sequence):
        curve = dict(zip(np.linspace(0, 1, len(curve)), curve))
    if not isinstance(curve, Mapping):
        return np.full(count, float(curve))
    positions = np.linspace(0, 1, count).clip(min(curve), max(curve))
    return interpolate.pchip_interpolate(list(curve), list(curve.values()), positions)


@overload
def gain(decibels: float) -> float: ...
@overload
def gain(decibels: Wave) -> Wave: ...
def gain(decibels: float | Wave) -> float | Wave:
    return 10 ** (decibels / 20)


def unit(wave: Wave) -> Wave:
    """Scales to an RMS of 1, so that layers can be balanced by number."""
    return wave / np.sqrt(np.mean(wave**2))


def shape(wave: Wave, level: Curve) -> Wave:
    return wave * trace(level, len(wave))


def cycles(hertz: Wave) -> Wave:
    """The running phase, in radians, of a changing frequency."""
    return 2 * np.pi * np.cumsum(hertz) / RATE


def wander(rng: Generator, count: int, per_second: float) -> Wave:
    """A smooth random drift of about ±1."""
    return trace(list(rng.standard_normal(int(count / RATE * per_second) + 2)), count)


def band(wave: Wave, low: float, high: float) -> Wave:
    return signal.sosfilt(signal.butter(2, [low, high], "bandpass", fs=RATE, output="sos"), wave)


def noise(rng: Generator, seconds: float, low: float, high: float) -> Wave:
    return unit(band(rng.standard_normal(samples(seconds)), low, high))


def mix(*parts: tuple[float, Wave]) -> Wave:
    """Adds waves together, each starting at its own second."""
    total = np.zeros(max(samples(start) + len(wave) for start, wave in parts))
    for start, wave in parts:
        total[samples(start) : samples(start) + len(wave)] += wave
    return total


def echo(rng: Generator, wave: Wave, seconds: float = 0.25, wet: float = 0.2) -> Wave:
    """Puts a sound in a soft room whose tail dies away in `seconds`."""
    tail = noise(rng, seconds, 150, 4500) * gain(-60 * clock(seconds) / seconds)
    tail *= wet / np.linalg.norm(tail)
    return mix((0, wave), (0.008, signal.fftconvolve(wave, tail)))
