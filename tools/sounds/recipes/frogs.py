"""Frogs, which the balance toy needs in five sizes and in chorus."""

from numpy.random import Generator

from synth.objects import ARCH, hertz_of
from synth.throat import voice
from synth.waves import Curve, Wave, echo, mix

# By a frog's weight: the pitch of its throat sac, and how much it drawls.
CROAKS = {1: (2000, 0.85), 2: (1500, 1.2), 3: (1100, 1.6), 4: (850, 1.9), 5: (680, 2.2)}


def ribbit(rng: Generator, hertz: float, stretch: float = 1) -> Wave:
    """A rising rattle and a short blip, both ringing in a throat sac tuned to `hertz`."""

    def rattle(seconds: float, rate: float, sac: list[float], level: Curve) -> Wave:
        formants = [
            ([hertz * step / 2.1 for step in sac], 120, -14),
            ([hertz * step for step in sac], 210, 0),
            (hertz * 1.7, 600, -25),
            (4020, 920, -39),
        ]
        return voice(
            rng, seconds * stretch, rate / stretch, formants, level, breath=0.038, rough=0.023
        )

    rib = rattle(0.15, 74, [0.97, 1], {0: 0, 0.05: 0.54, 0.6: 1, 1: 0})
    bit = rattle(0.091, 63, [1.1, 1.2], {0: 0, 0.05: 1, 0.6: 0.6, 1: 0})
    return mix((0, rib), (0.16 * stretch, 1.2 * bit))


def frog(rng: Generator) -> Wave:
    return echo(rng, mix((0, ribbit(rng, 1890)), (0.61, ribbit(rng, 1680))), 0.49, 0.26)


def croak(weight: int, rng: Generator) -> Wave:
    hertz, stretch = CROAKS[weight]
    return echo(rng, ribbit(rng, hertz, stretch), 0.4, 0.3)


def frog_chord(rng: Generator) -> Wave:
    """Four frogs join one by one on a C major chord."""

    def sing(note: int, seconds: float) -> Wave:
        hertz = hertz_of(note)
        formants = [(hertz * 2, 400, 0), (hertz * 4, 400, -9)]
        pitch = {0: hertz * 0.9, 0.08: hertz}
        return voice(
            rng, seconds, pitch, formants, ARCH, rough=0, tremor=0.003, quaver=(28, 0, 0.7)
        )

    entries = zip((0, 0.15, 0.3, 0.45), (60, 64, 67, 72))
    return echo(rng, mix(*((start, sing(note, 1.15 - start)) for start, note in entries)))
