"""Water and the kitchen."""

from numpy.random import Generator

from synth.objects import ARCH, BELL, BURST, WOOD, crackle, drip, drips, strike
from synth.throat import voice, whoosh
from synth.waves import Curve, Wave, echo, mix, noise, shape, unit

FLOW: Curve = {0: 0, 0.01: 0.7, 0.15: 1, 0.8: 0.9, 1: 0}


def bubble(rng: Generator) -> Wave:
    return echo(rng, mix((0, drip(480, 0.1)), (0.09, drip(640, 0.09)), (0.17, drip(850, 0.08))))


def plop(rng: Generator) -> Wave:
    return echo(rng, mix((0, 0.5 * drip(800, 0.025, 0.5)), (0.025, drip(400, 0.14, 2.4))))


def splash(rng: Generator) -> Wave:
    slap = whoosh(rng, 0.51, [([1020, 2060, 2330], 2760, 0)], BURST)
    droplets = shape(unit(drips(rng, 0.77, 140, [1310, 2340])), [0.57, 1, 0.43, 0.11])
    return echo(rng, mix((0, 0.7 * slap), (0, 2 * drip(340, 0.11)), (0.053, droplets)))


def pour(rng: Generator) -> Wave:
    """The note climbs as the cup fills."""
    cup = whoosh(rng, 1.2, [([460, 1110], 170, 0), (1900, 1420, -20)], FLOW)
    return echo(
        rng, mix((0, shape(unit(drips(rng, 1.2, 170, [1060, 1800])), FLOW)), (0, 0.44 * cup))
    )


def running_water(rng: Generator) -> Wave:
    stream = mix((0, unit(drips(rng, 1.6, 400, 1900))), (0, 0.2 * noise(rng, 1.6, 700, 4500)))
    return shape(stream, FLOW)


def spray(rng: Generator) -> Wave:
    return whoosh(rng, 0.55, [([2400, 3400, 3200], 2200, 0)], {0: 0, 0.04: 0.8, 0.4: 1, 1: 0})


def munch(rng: Generator) -> Wave:
    def bite(high: float) -> Wave:
        crunch = shape(unit(crackle(rng, 0.14, 280, 500, high)), BURST)
        return mix((0, crunch), (0, 0.8 * strike(WOOD, 260, 0.12, attack=0.008)))

    return mix((0, bite(3400)), (0.25, 0.8 * bite(2400)), (0.5, 0.65 * bite(1800)))


def slurp(rng: Generator) -> Wave:
    formants = [([600, 1000, 2000], 300, 0), ([1800, 3000], 600, -10)]
    suck = voice(rng, 0.45, [35, 60], formants, FLOW, breath=0.8, rough=0.2)
    return mix((0, suck), (0.53, 3 * drip(330, 0.11)))


def sizzle(rng: Generator) -> Wave:
    fat = unit(crackle(rng, 1.3, 240, 1800, 5500))
    return shape(mix((0, fat), (0, 0.8 * noise(rng, 1.3, 2200, 5500))), FLOW)


def stir(rng: Generator) -> Wave:
    swirl = whoosh(rng, 0.7, [([600, 1100, 600, 1000, 600], 400, 0)], [0.5, 1, 0.3, 1, 0])
    spoon = [(start, 3 * strike(WOOD, hertz, 0.1)) for start, hertz in ((0, 820), (0.35, 760))]
    return mix((0, swirl), (0.05, 0.5 * shape(unit(drips(rng, 0.55, 25, 650)), ARCH)), *spoon)


def sprinkle(rng: Generator) -> Wave:
    """Small grains patter onto a plate."""
    starts = [0, *rng.uniform(0, 0.5, 28)]
    grains = [(at, strike(WOOD, rng.uniform(1500, 3000), 0.035) * (1 - at)) for at in starts]
    return echo(rng, mix(*grains))


def crack(rng: Generator) -> Wave:
    shell = shape(unit(crackle(rng, 0.13, 170, 1000, 4000)), [1, 0.7, 0.2])
    return echo(rng, mix((0, strike(WOOD, 1150, 0.06)), (0.08, 0.3 * shell)))


def ding(rng: Generator) -> Wave:
    return echo(rng, strike(BELL, 1568, 1.2))
