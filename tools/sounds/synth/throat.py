"""A voice: vocal-fold pulses and breath, passed through moving formants."""

from collections.abc import Sequence

import numpy as np
from numpy.random import Generator

from synth.waves import RATE, Curve, Wave, cycles, gain, samples, shape, trace, unit, wander

# Centre in hertz, width in hertz, height in decibels.
Formant = tuple[Curve, float, Curve]

HOP = 96
FRAME = 2048
HIGHEST_HARMONIC = 10_500
RIPPLE_DB = 7
RIPPLE_HERTZ = 160
# How unsteady a voice is in strength.
FLUTTER = 0.14
# How steeply a formant falls away on each side.
SKIRT = 1.6
# A voice dulls as it quietens, by up to this many decibels an octave.
DULLING = 8


def cavities(formants: Sequence[Formant], hertz: Wave, count: int) -> Wave:
    """The small peaks and notches of a nose and windpipe, which shift a little with the jaw.

    Without them a voice sounds like a synthesiser.
    """
    steps = np.arange(0, RATE, RIPPLE_HERTZ)
    ripple = RIPPLE_DB * np.random.default_rng(1).standard_normal(len(steps)).clip(-2, 1.5)
    jaw = trace(formants[0][0], count)
    return gain(np.interp(hertz / (jaw[:, None] / jaw.mean()) ** 0.2, steps, ripple))


def resonate(source: Wave, formants: Sequence[Formant], effort: Curve, ragged: float) -> Wave:
    """Filters through moving formants. Minimum phase makes each pulse ring after it, not before."""
    count = len(source) // HOP + 2
    hertz = np.fft.rfftfreq(FRAME, 1 / RATE)
    response = np.zeros((count, len(hertz)))
    for centre, width, height in formants:
        distance = (hertz - trace(centre, count)[:, None]) / (width * 0.78)
        response += gain(trace(height, count))[:, None] / (1 + distance**2) ** SKIRT
    response *= gain(DULLING * np.outer(trace(effort, count) - 1, np.log2(1 + hertz / 1000)))
    cepstrum = np.fft.irfft(np.log(response * cavities(formants, hertz, count) ** ragged))
    cepstrum[:, 1 : FRAME // 2] *= 2
    cepstrum[:, FRAME // 2 + 1 :] = 0

    padded = np.pad(source, (HOP, 2 * HOP))
    pieces = np.lib.stride_tricks.sliding_window_view(padded, 2 * HOP)[::HOP][:count]
    spectra = np.fft.rfft(pieces * np.hanning(2 * HOP + 1)[:-1], FRAME)
    result = np.zeros(count * HOP + FRAME)
    for index, piece in enumerate(np.fft.irfft(spectra * np.exp(np.fft.rfft(cepstrum)))):
        result[index * HOP : index * HOP + FRAME] += piece
    return result[HOP : HOP + len(source)]


def pulses(hertz: Wave, phase: Wave) -> Wave:
    """A pulse train of constant power, with no harmonic high enough to alias."""
    total = np.zeros(len(hertz))
    for harmonic in range(1, int(HIGHEST_HARMONIC / hertz.min()) + 1):
        total += np.cos(harmonic * phase) * ((HIGHEST_HARMONIC - harmonic * hertz) / 500).clip(0, 1)
    return total * np.sqrt(2 * hertz / HIGHEST_HARMONIC)


def voice(
    rng: Generator,
    seconds: float,
    pitch: Curve,
    formants: Sequence[Formant],
    level: Curve,
    *,
    breath: Curve = 0.08,
    rough: Curve = 0.005,
    shimmer: Curve = 0.08,
    growl: Curve = 0,
    tremor: float = 0.012,
    quaver: tuple[Curve, Curve, Curve] = (0, 0, 0),
) -> Wave:
    """One syllable.

    `breath` is noise against the pulses, `rough` and `shimmer` are cycle-to-cycle changes of pitch
    and strength, `growl` weakens every other pulse, `tremor` is a slower drift of pitch, and
    `quaver` is a bleat or trill: its rate in hertz, then its depth in pitch and in strength.
    """
    count = samples(seconds)
    rate, pitch_depth, level_depth = (trace(curve, count) for curve in quaver)
    swing = np.sin(cycles(rate * (1 + 0.08 * wander(rng, count, 10))))
    hertz = trace(pitch, count)
    per_cycle = min(hertz.mean(), 400)
    hertz *= np.exp(
        pitch_depth * swing
        + tremor * wander(rng, count, 30)
        + trace(rough, count) * wander(rng, count, per_cycle)
    )
    phase = cycles(hertz) - 0.5
    folds = pulses(hertz, phase) * (1 + trace(growl, count) * np.cos(phase / 2))
    # Air escapes mostly while the folds are open, which fuses the breath with the voice.
    air = shape(rng.standard_normal(count), breath) * (1 + 0.7 * np.cos(phase))
    source = (folds + air) * np.exp(trace(shimmer, count) * wander(rng, count, per_cycle))
    strength = (1 + level_depth * swing) * np.exp(FLUTTER * wander(rng, count, 30))
    return unit(shape(resonate(source, formants, level, ragged=1) * strength, level))


def whoosh(rng: Generator, seconds: float, formants: Sequence[Formant], level: Curve) -> Wave:
    """Air alone through the formants."""
    return unit(
        shape(
            resonate(rng.standard_normal(samples(seconds)), formants, effort=1, ragged=0.4), level
        )
    )
