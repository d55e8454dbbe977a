"""Frogs, which the balance toy needs in three sizes and in chorus."""

from numpy.random import Generator

from synth.objects import ARCH, hertz_of
from synth.throat import voice
from synth.waves import Wave, echo, mix


def ribbit(rng: Generator, hertz: float, stretch: float = 1) -> Wave:
    """A rising rattle and a short blip, both ringing in a throat sac tuned to `hertz`."""
    sac = [hertz * 0.88, hertz]
    formants = [([value / 2 for value in sac], 120, -9), (sac, 170, 0), (hertz * 1.5, 300, -26)]
    level = {0: 0, 0.03: 0.5, 0.7: 1, 1: 0}
    rib = voice(rng, 0.13 * stretch, 80 / stretch**1.5, formants, level, breath=0.05, rough=0.02)
    formants = [(hertz * 0.55, 120, -9), (hertz * 1.1, 170, 0), (hertz * 1.65, 300, -22)]
    bit = voice(rng, 0.08 * stretch, 100 / stretch**1.5, formants, ARCH, breath=0.05, rough=0.02)
    return mix((0, rib), (0.16 * stretch, 1.2 * bit))


def frog(rng: Generator) -> Wave:
    return echo(rng, mix((0, ribbit(rng, 1850)), (0.58, ribbit(rng, 1800))), 0.35)


def croak(weight: int, rng: Generator) -> Wave:
    hertz, stretch = {1: (2000, 0.85), 2: (1450, 1.15), 3: (1050, 1.5)}[weight]
    return echo(rng, ribbit(rng, hertz, stretch), 0.4, 0.3)


def frog_chord(rng: Generator) -> Wave:
    """Four frogs join one by one on a C major chord."""

    def sing(note: int, seconds: float) -> Wave:
        hertz = hertz_of(note)
        formants = [(hertz * 2, 400, 0), (hertz * 4, 400, -9)]
        pitch = {0: hertz * 0.9, 0.08: hertz}
        return voice(rng, seconds, pitch, formants, ARCH, quaver=(28, 0, 0.7))

    entries = zip((0, 0.15, 0.3, 0.45), (60, 64, 67, 72))
    return echo(rng, mix(*((start, sing(note, 1.15 - start)) for start, note in entries)))
