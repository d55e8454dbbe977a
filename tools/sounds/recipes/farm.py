"""Farm mammals and pets."""

from numpy.random import Generator

from synth.objects import ARCH
from synth.throat import voice, whoosh
from synth.waves import Wave, echo, mix


def cow(rng: Generator) -> Wave:
    """A rising hum with the mouth shut, which opens into "oo" and sags."""
    formants = [
        ({0: 220, 0.25: 260, 0.45: 420, 0.8: 430, 1: 280}, 260, 0),
        ({0: 750, 0.25: 800, 0.5: 980, 0.8: 950, 1: 750}, 200, {0.2: -12, 0.42: 4, 0.8: 3, 1: -8}),
        ([1750, 1850, 1950, 1800], 220, {0.2: -22, 0.45: -8, 0.8: -9, 1: -24}),
        (2800, 400, {0.2: -36, 0.45: -22, 0.8: -22, 1: -38}),
    ]
    pitch = {0: 78, 0.15: 98, 0.4: 124, 0.7: 128, 0.88: 114, 1: 84}
    level = {0: 0, 0.02: 0.35, 0.25: 0.7, 0.5: 1, 0.85: 0.9, 1: 0}
    return echo(rng, voice(rng, 1.4, pitch, formants, level, breath=0.12, rough=0.006))


def pig(rng: Generator) -> Wave:
    """Three nasal grunts, slow enough that single pulses rattle."""

    def oink(seconds: float, top: float) -> Wave:
        formants = [
            ([330, 520, 380], 260, 0),
            ([850, 1150, 1700], 300, -4),
            ([1800, 1900, 2200], 300, -13),
            (2900, 500, -15),
        ]
        pitch = [top * 0.6, top, top * 0.8, top * 0.45]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0.4, rough=0.14, shimmer=0.3)

    return echo(rng, mix((0, oink(0.22, 95)), (0.36, oink(0.2, 105)), (0.7, oink(0.34, 90))))


def sheep(rng: Generator) -> Wave:
    """A "b", then an open "eh" that shakes about ten times a second."""
    formants = [
        ({0: 350, 0.08: 700, 1: 650}, 280, 0),
        ({0: 1100, 0.1: 1600, 1: 1500}, 320, {0: -15, 0.08: -1}),
        (2500, 450, {0: -22, 0.08: -4}),
        (3600, 600, {0: -30, 0.08: -12}),
        (4900, 700, {0: -36, 0.08: -17}),
    ]
    pitch = {0: 200, 0.1: 255, 0.6: 250, 0.9: 228, 1: 195}
    level = {0: 0, 0.015: 0.5, 0.12: 1, 0.8: 0.8, 1: 0}
    quaver = (10, [0.01, 0.05, 0.05], [0.1, 0.55, 0.6])
    bleat = voice(rng, 1.05, pitch, formants, level, breath=0.25, rough=0.018, quaver=quaver)
    return echo(rng, bleat)


def horse(rng: Generator) -> Wave:
    """A whinny has two pitches at once: a squeal, and a lower voice that shakes as both fall."""
    formants = [(550, 400, -2), ([1500, 1300, 1000], 700, 0), (2100, 500, -5), (3800, 1200, -17)]
    quaver = ([12, 11, 9, 8], [0.02, 0.13, 0.16, 0.14], [0.05, 0.45, 0.6, 0.7])
    squeal = voice(
        rng,
        1.1,
        {0: 900, 0.12: 1300, 0.3: 1200, 0.6: 900, 1: 650},
        formants,
        {0: 0, 0.02: 0.5, 0.2: 1, 0.6: 0.6, 1: 0},
        breath=0.25,
        rough=0.015,
        quaver=quaver,
    )
    shake = voice(
        rng,
        1.2,
        {0: 520, 0.3: 490, 0.75: 400, 1: 210},
        formants,
        {0: 0, 0.25: 0.8, 0.5: 1, 0.85: 0.7, 1: 0},
        breath=0.45,
        rough=0.025,
        quaver=quaver,
    )
    sigh = whoosh(rng, 0.3, [(700, 700, 0), (1900, 900, -8)], ARCH)
    return echo(rng, mix((0, squeal), (0.1, 0.8 * shake), (1.1, 0.15 * sigh)))


def dog(rng: Generator) -> Wave:
    """Each bark is a quick arch of pitch while the jaw opens and shuts."""

    def bark(top: float) -> Wave:
        formants = [
            ([450, 680, 620, 400], 260, 0),
            ([900, 1150, 1050, 800], 350, -4),
            (1650, 400, [-18, -9, -12, -24]),
            (2900, 1200, -27),
        ]
        pitch = {0: top * 0.6, 0.3: top, 0.6: top * 0.9, 1: top * 0.5}
        level = {0: 0, 0.06: 0.5, 0.25: 1, 0.55: 0.75, 1: 0}
        return voice(rng, 0.18, pitch, formants, level, breath=0.5, rough=0.04, growl=0.4)

    return echo(rng, mix((0, bark(520)), (0.33, bark(500)), (0.85, bark(530))), 0.4, 0.3)


def cat(rng: Generator) -> Wave:
    """The mouth goes through "m-ee-a-oo" over one arch of pitch."""
    formants = [
        ({0: 600, 0.15: 800, 0.45: 1450, 0.7: 1200, 1: 700}, 500, 0),
        ({0: 2500, 0.2: 2600, 0.5: 2100, 1: 1300}, 600, {0: -14, 0.2: 1, 0.6: 0, 1: -10}),
        ([4200, 3900, 3300], 900, [-28, -13, -17, -34]),
        (6000, 1400, [-42, -24, -28, -48]),
    ]
    pitch = {0: 540, 0.22: 720, 0.5: 690, 0.8: 600, 1: 470}
    level = {0: 0, 0.02: 0.3, 0.3: 1, 0.65: 0.8, 1: 0}
    return echo(rng, voice(rng, 0.9, pitch, formants, level, breath=0.04, rough=0.004), wet=0.12)
