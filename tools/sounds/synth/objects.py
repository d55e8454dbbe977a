"""Things that are struck, whistled, dripped or rubbed."""

import numpy as np
from numpy.random import Generator

from synth.waves import RATE, Curve, Wave, clock, cycles, gain, mix, noise, samples, shape, trace

# Each mode is a frequency ratio, a strength and a share of the ringing time.
Material = list[tuple[float, float, float]]

WOOD: Material = [(1, 1, 1), (1.58, 0.45, 0.7), (2.43, 0.25, 0.45), (3.9, 0.08, 0.3)]
BAR: Material = [(1, 1, 1), (3, 0.28, 0.35), (6.1, 0.07, 0.12)]
BELL: Material = [(1, 1, 1), (1.004, 0.3, 0.9), (2, 0.25, 0.6), (2.76, 0.18, 0.4), (5.4, 0.04, 0.2)]
TINE: Material = [(1, 1, 1), (2, 0.1, 0.5), (3, 0.03, 0.3), (6.27, 0.07, 0.1)]
FELT: Material = [(1, 1, 1), (2, 0.3, 0.6), (3, 0.09, 0.4), (4, 0.04, 0.2)]
SKIN: Material = [(1, 1, 1), (1.59, 0.8, 0.8), (2.14, 0.7, 0.7), (2.65, 0.5, 0.5), (3.5, 0.3, 0.4)]

ARCH: Curve = {0: 0, 0.15: 0.7, 0.4: 1, 0.75: 0.6, 1: 0}
BURST: Curve = {0: 0, 0.05: 1, 0.4: 0.3, 1: 0}

# C major pentatonic upward from C5, as MIDI notes: any two sound well together.
SCALE = [72, 74, 76, 79, 81, 84, 86, 88]


def hertz_of(note: float) -> float:
    return 440 * 2 ** ((note - 69) / 12)


def strike(material: Material, hertz: float, seconds: float, attack: float = 0.002) -> Wave:
    time = clock(seconds)
    ring = sum(
        strength * np.sin(2 * np.pi * hertz * ratio * time) * gain(-55 * time / (seconds * share))
        for ratio, strength, share in material
        if hertz * ratio < RATE * 0.45
    )
    return ring * (time / attack).clip(0, 1)


def whistle(seconds: float, pitch: Curve, level: Curve = ARCH, overtone: float = 0.05) -> Wave:
    phase = cycles(trace(pitch, samples(seconds)))
    return shape(np.sin(phase) + overtone * np.sin(2 * phase), level)


def drip(hertz: float, seconds: float, rise: float = 1.8) -> Wave:
    """A bubble rings higher as it nears the surface."""
    return whistle(seconds, [hertz, hertz * rise], BURST, overtone=0)


def drips(rng: Generator, seconds: float, count: int, centre: Curve) -> Wave:
    """Moving water is a crowd of bubbles, with sizes spread round `centre` hertz."""
    centres = trace(centre, count) * np.exp(0.6 * rng.standard_normal(count).clip(-2, 2))
    starts = np.sort(rng.uniform(0, seconds, count))
    bubbles = (
        drip(hertz, 0.006 + 12 / hertz, rng.uniform(1.05, 1.3)) * rng.uniform(0.3, 1) ** 4
        for hertz in centres
    )
    return mix(*zip(starts - starts[0], bubbles))


def crackle(rng: Generator, seconds: float, per_second: float, low: float, high: float) -> Wave:
    """Tiny random snaps: crumbs, grit, fat in a pan."""
    starts = [0, *rng.uniform(0, seconds, int(seconds * per_second))]
    snaps = (shape(noise(rng, 0.008, low, high), BURST) * rng.uniform(0.4, 1) for _ in starts)
    return mix(*zip(starts, snaps))
