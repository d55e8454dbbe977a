"""Farm mammals and pets."""

from numpy.random import Generator

from synth.objects import ARCH
from synth.throat import voice, whoosh
from synth.waves import Wave, echo, mix


def cow(rng: Generator) -> Wave:
    """A rising hum with the mouth shut, which opens into "oo" and sags."""
    formants = [
        ({0: 210, 0.25: 240, 0.45: 410, 0.8: 410, 1: 260}, 300, 0),
        (
            {0: 860, 0.25: 810, 0.5: 1090, 0.8: 1070, 1: 740},
            220,
            {0.2: -13, 0.42: 3.5, 0.8: 3.4, 1: -10},
        ),
        ([1670, 1820, 1880, 1700], 170, {0.2: -19, 0.45: -6, 0.8: -4, 1: -19}),
        (3010, 310, {0.2: -31, 0.45: -28, 0.8: -22, 1: -35}),
    ]
    pitch = {0: 77, 0.15: 94, 0.4: 110, 0.7: 130, 0.88: 110, 1: 88}
    level = {0: 0, 0.02: 0.26, 0.25: 0.65, 0.5: 1, 0.85: 0.61, 1: 0}
    return echo(rng, voice(rng, 1.4, pitch, formants, level, breath=0.069, rough=0.0051))


def pig(rng: Generator) -> Wave:
    """Three nasal grunts, slow enough that single pulses rattle, each with a snuffle of air."""

    def oink(seconds: float, top: float) -> Wave:
        formants = [
            ([260, 420, 280], 200, 0),
            ([610, 690, 630], 150, -2),
            ([1020, 1280, 1370], 140, -9),
            ([1660, 2070, 1880], 180, -11),
            (3450, 460, -13),
            (5230, 910, -20),
        ]
        pitch = [top * 0.77, top, top * 0.81, top * 0.49]
        level = {0: 0, 0.1: 0.25, 0.35: 1, 0.7: 1, 1: 0}
        breath = [0.84, 0.35, 0.55]
        return voice(rng, seconds, pitch, formants, level, breath=breath, rough=0.092, shimmer=0.63)

    grunts = mix((0, oink(0.18, 66)), (0.36, 0.77 * oink(0.18, 83)), (0.65, oink(0.28, 67)))
    return echo(rng, grunts, 0.17, 0.25)


def sheep(rng: Generator) -> Wave:
    """A "b", then an open "eh" that shakes about ten times a second."""
    formants = [
        ({0: 320, 0.08: 800, 1: 660}, 190, 0),
        ({0: 1220, 0.1: 1490, 1: 1510}, 340, {0: -17, 0.08: -1}),
        (2580, 770, {0: -22, 0.08: 0}),
        (3430, 700, {0: -32, 0.08: -10}),
        (4330, 720, {0: -35, 0.08: -18}),
    ]
    pitch = {0: 180, 0.1: 280, 0.6: 260, 0.9: 220, 1: 220}
    level = {0: 0, 0.015: 0.62, 0.12: 1, 0.8: 0.65, 1: 0}
    quaver = (9.9, [0.0094, 0.051, 0.049], [0.098, 0.53, 0.57])
    bleat = voice(rng, 1, pitch, formants, level, breath=0.26, rough=0.012, quaver=quaver)
    return echo(rng, bleat)


def horse(rng: Generator) -> Wave:
    """A whinny has two pitches at once: a squeal, and a lower voice that shakes as both fall."""
    formants = [(580, 270, -5), ([1380, 1370, 1140], 580, 0), (2310, 330, -1), (4080, 1700, -15)]
    quaver = ([12, 9.6, 8.7, 7.8], [0.017, 0.13, 0.17, 0.14], [0.056, 0.42, 0.61, 0.64])
    squeal = voice(
        rng,
        1.2,
        {0: 1020, 0.12: 1370, 0.3: 1180, 0.6: 1000, 1: 690},
        formants,
        {0: 0, 0.02: 0.54, 0.2: 1, 0.6: 0.49, 1: 0},
        breath=0.31,
        rough=0.011,
        quaver=quaver,
    )
    shake = voice(
        rng,
        1.1,
        {0: 530, 0.3: 540, 0.75: 400, 1: 190},
        formants,
        {0: 0, 0.25: 1, 0.5: 1, 0.85: 0.67, 1: 0},
        breath=0.36,
        rough=0.028,
        quaver=quaver,
    )
    sigh = whoosh(rng, 0.3, [(640, 1010, 0), (1810, 670, -9)], ARCH)
    return echo(rng, mix((0, squeal), (0.092, 0.77 * shake), (1, 0.16 * sigh)))


def dog(rng: Generator) -> Wave:
    """Each bark is a quick arch of pitch while the jaw opens and shuts."""

    def bark(top: float) -> Wave:
        formants = [
            ([410, 590, 570, 340], 190, 0),
            ([790, 1130, 1020, 810], 240, -9),
            (1600, 440, [-19, -11, -18, -21]),
            (2550, 1250, -33),
            (4960, 1260, -33),
        ]
        pitch = {0: top * 0.53, 0.35: top, 0.6: top * 0.93, 1: top * 0.5}
        level = {0: 0, 0.12: 0.27, 0.35: 1, 0.55: 0.69, 0.78: 0.23, 1: 0}
        return voice(rng, 0.19, pitch, formants, level, breath=0.25, rough=0.052, growl=0.56)

    return echo(rng, mix((0, bark(600)), (0.33, 0.84 * bark(580)), (0.83, bark(600))), 0.52, 0.16)


def cat(rng: Generator) -> Wave:
    """The mouth goes through "m-ee-a-oo" over one arch of pitch."""
    formants = [
        ({0: 670, 0.15: 1220, 0.4: 1990, 0.7: 1620, 1: 1020}, 400, 0),
        ({0: 2560, 0.2: 2740, 0.5: 2470, 1: 1550}, 460, {0: -13, 0.3: -2, 0.6: -3, 1: -17}),
        ([3920, 4290, 4230], 470, [-32, -24, -26, -36]),
        (5700, 1750, [-32, -20, -26, -40]),
    ]
    pitch = {0: 550, 0.15: 720, 0.45: 620, 0.8: 630, 1: 580}
    level = {0: 0, 0.02: 0.14, 0.3: 1, 0.55: 0.51, 0.8: 0.38, 1: 0}
    meow = voice(rng, 0.85, pitch, formants, level, breath=0.048, rough=0.0039)
    return echo(rng, meow, 0.35, 0.11)
