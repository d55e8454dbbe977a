"""Poultry and wild birds."""

from numpy.random import Generator

from synth.objects import ARCH, hertz_of, whistle
from synth.throat import voice
from synth.waves import Curve, Wave, echo, mix

HELD: Curve = {0: 0, 0.04: 0.8, 0.3: 1, 0.85: 0.85, 1: 0}


def hen(rng: Generator) -> Wave:
    """Four low clucks, then the voice breaks upward: "buk buk buk buk ba-gawk"."""

    def cluck() -> Wave:
        formants = [([690, 850, 650], 230, 0), (1000, 250, -9), (1980, 200, -24), (2850, 450, -26)]
        level = {0: 0, 0.12: 0.51, 0.4: 1, 1: 0}
        return voice(rng, 0.073, [240, 320, 220], formants, level, breath=0.2, rough=0.016)

    formants = [(650, 480, -10), (1080, 260, 0), (2370, 590, -21), (3440, 740, -20)]
    pitch = {0: 410, 0.08: 600, 0.5: 490, 0.85: 580, 1: 480}
    gawk = voice(rng, 0.29, pitch, formants, HELD, breath=0.23, rough=0.026, shimmer=0.14)
    clucks = [(start, 0.61 * cluck()) for start in (0, 0.19, 0.4, 0.6, 1.1)]
    return echo(rng, mix(*clucks, (0.73, gawk)))


def rooster(rng: Generator) -> Wave:
    """Three short syllables and a long one that drops at its end."""
    formants = [
        (680, 320, -6),
        (1380, 330, 0),
        (2210, 510, -18),
        (4740, 780, -20),
        (5250, 500, -21),
    ]

    def crow(seconds: float, pitch: Curve) -> Wave:
        rough = [0.042, 0.0045, 0.0035, 0.0029, 0.0025, 0.014]
        return voice(rng, seconds, pitch, formants, HELD, breath=0.053, rough=rough, growl=0.11)

    syllables = mix(
        (0, 0.59 * crow(0.15, [570, 640, 730, 570])),
        (0.26, crow(0.15, [670, 720, 750, 670])),
        (0.43, 0.89 * crow(0.21, [580, 690, 720, 670])),
        (0.64, crow(0.77, {0: 680, 0.1: 780, 0.5: 740, 0.88: 710, 1: 570})),
    )
    return echo(rng, syllables, 0.29, 0.2)


def duck(rng: Generator) -> Wave:
    """Nasal quacks, each a little lower than the last."""

    def quack(seconds: float, top: float) -> Wave:
        formants = [
            ([810, 1220, 1020, 960], 260, -5),
            ([1240, 1860, 1980, 1720], 560, 0),
            (2070, 330, 0),
            (3380, 930, -20),
        ]
        pitch = [top * 0.76, top, top * 0.98, top * 0.85]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0.14, rough=0.059, shimmer=0.19)

    quacks = mix((0, quack(0.17, 260)), (0.3, quack(0.19, 210)), (0.54, 0.72 * quack(0.18, 200)))
    return echo(rng, quacks)


def owl(rng: Generator) -> Wave:
    """Nearly pure hoots: one short and two long."""

    def hoot(seconds: float) -> Wave:
        pitch = {0: 300, 0.15: 410, 0.4: 490, 0.8: 450, 1: 340}
        formants = [(410, 98, 0), (800, 130, -32)]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0.13, rough=0.0028)

    return echo(
        rng, mix((0, 0.69 * hoot(0.12)), (0.24, hoot(0.39)), (0.85, hoot(0.42))), 0.35, 0.22
    )


def bird(rng: Generator) -> Wave:
    """Two rising tweets, a trill and a last slur."""

    def call(seconds: float, pitch: list[float]) -> Wave:
        return whistle(seconds, [hertz * rng.uniform(0.95, 1.05) for hertz in pitch], overtone=0.02)

    tweets = [(start, call(0.12, [2200, 2700, 3900, 3200])) for start in (0, 0.22)]
    trill = [(0.5 + 0.095 * step, 0.7 * call(0.06, [3600, 4300, 3400, 2700])) for step in range(4)]
    slur = call(0.15, [2800, 3900, 3500, 2500])
    return echo(rng, mix(*tweets, *trill, (1.02, slur)), 0.3, 0.15)


def chick(rng: Generator) -> Wave:
    peeps = [(start, whistle(0.12, [2900, 3600, 3300, 2400])) for start in (0, 0.24, 0.46)]
    return echo(rng, mix(*peeps))


def chirp(note: int, rng: Generator) -> Wave:
    """A bird scoops up to a note of the scale, an octave above the xylophone."""
    hertz = hertz_of(note + 12)
    flick = whistle(0.05, [hertz * 0.8, hertz * 1.25])
    held = whistle(0.26, {0: hertz * 0.85, 0.15: hertz, 0.85: hertz, 1: hertz * 1.06})
    return echo(rng, mix((0, 0.6 * flick), (0.07, held)))
