"""Doors, blocks, vehicles and visitors from space."""

from numpy.random import Generator

from synth.objects import ARCH, BELL, BURST, SKIN, WOOD, strike, whistle
from synth.throat import voice, whoosh
from synth.waves import Curve, Wave, echo, mix, noise, shape

STEADY: Curve = {0: 0, 0.06: 1, 0.85: 0.9, 1: 0}


def door(rng: Generator) -> Wave:
    """The latch, a short creak and a wooden bump."""
    formants = [(620, 120, 0), (1150, 160, -3), (1900, 250, -12)]
    creak = voice(rng, 0.3, [55, 110, 150], formants, ARCH, rough=0.04)
    latch, bump = strike(WOOD, 1000, 0.06), strike(WOOD, 340, 0.22)
    return echo(rng, mix((0, 0.5 * latch), (0.05, 0.13 * creak), (0.37, bump)))


def stomp(rng: Generator) -> Wave:
    earth = shape(noise(rng, 0.2, 300, 900), BURST)
    return echo(rng, mix((0, strike(SKIN, 170, 0.35, attack=0.006)), (0, 0.55 * earth)), 0.35)


def tumble(rng: Generator) -> Wave:
    starts = (0, 0.12, 0.2, 0.31, 0.37, 0.48, 0.55, 0.6, 0.68)
    blocks = [(at, strike(WOOD, rng.uniform(420, 950), 0.13) * (1 - at)) for at in starts]
    return echo(rng, mix(*blocks))


def horn(rng: Generator) -> Wave:
    def toot(seconds: float) -> Wave:
        formants = [(750, 700, 0), (1900, 800, -12)]
        low, high = (
            voice(rng, seconds, hz, formants, STEADY, breath=0, rough=0, tremor=0)
            for hz in (392, 494)
        )
        return low + high

    return echo(rng, mix((0, toot(0.15)), (0.22, toot(0.28))))


def siren(rng: Generator) -> Wave:
    tones = [whistle(0.36, hertz, STEADY, overtone=0.3) for hertz in (784, 587, 784, 587)]
    return echo(rng, mix(*((0.33 * step, tone) for step, tone in enumerate(tones))))


def bike_bell(rng: Generator) -> Wave:
    starts = (0, 0.04, 0.08, 0.3, 0.34, 0.38, 0.42)
    return mix(*((at, strike(BELL, 2100, 0.7) * rng.uniform(0.6, 1)) for at in starts))


def engine(rng: Generator) -> Wave:
    formants = [([350, 590, 400], 310, 0), (960, 710, -11), (1950, 900, -18)]
    pitch = [28, 36, 59, 86, 48, 30]
    level = {0: 0, 0.01: 0.76, 0.5: 1, 0.85: 0.69, 1: 0}
    return voice(rng, 1.3, pitch, formants, level, breath=0.48, rough=0.024, growl=0.22)


def launch(rng: Generator) -> Wave:
    level = {0: 0, 0.01: 0.3, 0.35: 1, 0.7: 0.6, 1: 0}
    thrust = whoosh(rng, 2.2, [([300, 550, 1400], 600, 0), ([900, 2600], 1200, -14)], level)
    return mix((0, thrust), (0.3, 0.3 * whistle(1.8, [330, 600, 1400])))


def alien(rng: Generator) -> Wave:
    def word(seconds: float, pitch: Curve) -> Wave:
        formants = [([700, 1500, 800], 700, 0)]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0, quaver=(17, 0.1, 0.2))

    words = (
        (0, word(0.16, [500, 850])),
        (0.2, word(0.14, [900, 600])),
        (0.4, word(0.35, [480, 1100])),
    )
    return echo(rng, mix(*words))
