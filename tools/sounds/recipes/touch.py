"""Answers to a finger, and the grains that repeat while it moves."""

from numpy.random import Generator

from synth.objects import ARCH, BAR, BELL, TINE, WOOD, crackle, drip, hertz_of, strike
from synth.throat import voice, whoosh
from synth.waves import Curve, Wave, echo, mix, noise, shape, unit

GRAIN_SECONDS = 0.3
GRAIN: Curve = {0: 0, 0.04: 0.7, 0.4: 1, 0.85: 0.7, 1: 0}


def tap(rng: Generator) -> Wave:
    return echo(rng, strike(WOOD, 700, 0.16))


def pick(rng: Generator) -> Wave:
    return echo(rng, mix((0, 0.7 * strike(BAR, 587, 0.15)), (0.055, strike(BAR, 880, 0.22))))


def drop(rng: Generator) -> Wave:
    return echo(rng, mix((0, strike(WOOD, 480, 0.2)), (0.09, 0.35 * strike(WOOD, 450, 0.15))))


def pop(rng: Generator) -> Wave:
    return echo(rng, drip(480, 0.07, 2.6))


def boing(rng: Generator) -> Wave:
    formants = [([450, 800, 1100], 400, 0), (1900, 600, -20)]
    level = {0: 0, 0.015: 1, 0.4: 0.5, 1: 0}
    pitch = {0: 170, 0.2: 290, 1: 340}
    return voice(rng, 0.55, pitch, formants, level, breath=0, quaver=(15, [0.16, 0.04], 0.2))


def click(rng: Generator) -> Wave:
    return echo(rng, mix((0, 0.6 * strike(WOOD, 1400, 0.05)), (0.03, strike(WOOD, 1050, 0.09))))


def knock(rng: Generator) -> Wave:
    return echo(rng, mix((0, strike(WOOD, 400, 0.15)), (0.17, strike(WOOD, 380, 0.17))), wet=0.35)


def swish(rng: Generator) -> Wave:
    return whoosh(rng, 0.32, [([700, 1900, 1200], 800, 0)], {0: 0, 0.03: 0.3, 0.4: 1, 1: 0})


def sparkle(rng: Generator) -> Wave:
    notes = enumerate((84, 88, 91, 93, 96))
    return echo(rng, mix(*((0.065 * i, strike(TINE, hertz_of(n), 0.6)) for i, n in notes)), 0.5)


def lock_chime(rng: Generator) -> Wave:
    """Two calm notes, neither a buzzer nor a prize."""
    first, second = (strike(BELL, hertz_of(note), 0.8, attack=0.006) for note in (79, 76))
    return echo(rng, mix((0, first), (0.17, 0.85 * second)))


def giggle(rng: Generator) -> Wave:
    def hee(top: float) -> Wave:
        formants = [(620, 290, 0), (2700, 530, -8), (3240, 410, -16)]
        pitch = [top * 0.85, top, top * 0.73]
        return voice(rng, 0.11, pitch, formants, ARCH, breath=[1.2, 0.16, 0.38], rough=0.019)

    tops = enumerate((550, 700, 670, 590, 490))
    return echo(rng, mix(*((0.13 * step, hee(top) * 0.79**step) for step, top in tops)))


def snore(rng: Generator) -> Wave:
    """A rattling breath in and a sigh out."""
    formants = [([370, 450], 150, 0), ([860, 1080], 220, -6), (2760, 1010, -15)]
    level = {0: 0, 0.02: 0.22, 0.6: 1, 0.85: 0.59, 1: 0}
    breath_in = voice(rng, 0.86, [31, 42, 34], formants, level, breath=0.66, rough=0.056)
    breath_out = whoosh(rng, 0.61, [([1210, 960], 360, 0), (2440, 760, -7)], ARCH)
    return echo(rng, mix((0, breath_in), (0.86, 0.3 * breath_out)), 0.31, 0.28)


def rasp(rng: Generator) -> Wave:
    grit = unit(crackle(rng, GRAIN_SECONDS - 0.008, 260, 600, 2600))
    return shape(mix((0, grit), (0, 0.5 * noise(rng, GRAIN_SECONDS, 500, 1800))), GRAIN)


def brush(rng: Generator) -> Wave:
    return whoosh(rng, GRAIN_SECONDS, [([1700, 2500, 1900], 1800, 0)], GRAIN)


def scribble(rng: Generator) -> Wave:
    formants = [([900, 1400, 900, 1300, 900], 600, 0), (2600, 1200, -7)]
    strokes = {0: 0, 0.04: 0.7, 0.25: 1, 0.5: 0.2, 0.72: 0.9, 1: 0}
    return whoosh(rng, GRAIN_SECONDS, formants, strokes)


def paper(rng: Generator) -> Wave:
    sweep = whoosh(rng, 0.4, [([1200, 2800, 1500], 1800, 0)], [0.3, 0.5, 1, 0.3, 0])
    creases = shape(unit(crackle(rng, 0.36, 70, 1200, 4500)), [1, 0.4, 0.8, 0.1])
    return mix((0, sweep), (0, 0.5 * creases), (0.33, 1.5 * strike(WOOD, 330, 0.08)))
