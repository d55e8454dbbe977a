"""Poultry and wild birds."""

from numpy.random import Generator

from synth.objects import ARCH, hertz_of, whistle
from synth.throat import voice
from synth.waves import Curve, Wave, echo, mix

HELD: Curve = {0: 0, 0.04: 0.8, 0.3: 1, 0.85: 0.85, 1: 0}


def hen(rng: Generator) -> Wave:
    """Four low clucks, then the voice breaks upward: "buk buk buk buk ba-gawk"."""

    def cluck() -> Wave:
        formants = [([600, 850, 650], 300, 0), (1150, 250, -6), (2200, 300, -26), (3200, 500, -24)]
        level = {0: 0, 0.12: 0.8, 0.4: 1, 1: 0}
        return voice(rng, 0.075, [220, 300, 210], formants, level, breath=0.2, rough=0.03)

    formants = [(600, 300, -5), (1080, 300, 0), (2200, 600, -18), (3200, 600, -18)]
    pitch = {0: 480, 0.08: 590, 0.5: 560, 0.85: 540, 1: 430}
    gawk = voice(rng, 0.32, pitch, formants, HELD, breath=0.12, rough=0.016, shimmer=0.2)
    clucks = [(start, 0.6 * cluck()) for start in (0, 0.21, 0.41, 0.62, 1.25)]
    return echo(rng, mix(*clucks, (0.75, gawk)))


def rooster(rng: Generator) -> Wave:
    """Three short syllables and a long one that drops at its end."""
    formants = [(720, 350, -3), (1450, 450, 0), (2300, 700, -9), (4200, 1200, -22)]

    def crow(seconds: float, pitch: Curve) -> Wave:
        rough = [0.025, 0.006, 0.004, 0.004, 0.006, 0.025]
        return voice(rng, seconds, pitch, formants, HELD, breath=0.07, rough=rough, growl=0.12)

    syllables = mix(
        (0, 0.7 * crow(0.15, [500, 620, 650, 580])),
        (0.22, crow(0.15, [600, 770, 780, 640])),
        (0.41, 0.9 * crow(0.2, [580, 700, 715, 650])),
        (0.61, crow(0.8, {0: 640, 0.1: 735, 0.5: 725, 0.85: 690, 1: 520})),
    )
    return echo(rng, syllables)


def duck(rng: Generator) -> Wave:
    """Nasal quacks, each a little lower than the last."""

    def quack(seconds: float, top: float) -> Wave:
        formants = [
            ([700, 1100, 1150, 950], 300, -4),
            ([1300, 1800, 1850, 1650], 350, 0),
            (2350, 400, -2),
            (4200, 1600, -18),
        ]
        pitch = [top * 0.85, top, top * 0.95, top * 0.75]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0.25, rough=0.03, shimmer=0.2)

    quacks = mix((0, quack(0.21, 235)), (0.33, quack(0.19, 225)), (0.63, 0.8 * quack(0.19, 210)))
    return echo(rng, quacks)


def owl(rng: Generator) -> Wave:
    """Nearly pure hoots: one short and two long."""

    def hoot(seconds: float) -> Wave:
        pitch = {0: 340, 0.15: 410, 0.4: 420, 0.8: 400, 1: 350}
        formants = [(410, 160, 0), (820, 200, -26)]
        return voice(rng, seconds, pitch, formants, ARCH, breath=0.15, rough=0.003)

    return echo(rng, mix((0, 0.7 * hoot(0.13)), (0.25, hoot(0.4)), (0.88, hoot(0.42))), 0.5, 0.3)


def bird(rng: Generator) -> Wave:
    """Two rising tweets, a trill and a last slur."""
    tweet = whistle(0.13, [2100, 2500, 3700, 3100])
    trill = [(0.48 + 0.075 * step, 0.7 * whistle(0.045, [4200, 3300, 2600])) for step in range(6)]
    slur = whistle(0.18, [2600, 3800, 3400, 2400])
    return echo(rng, mix((0, tweet), (0.22, tweet), *trill, (1.02, slur)), 0.35)


def chick(rng: Generator) -> Wave:
    peeps = [(start, whistle(0.12, [2900, 3600, 3300, 2400])) for start in (0, 0.24, 0.46)]
    return echo(rng, mix(*peeps))


def chirp(note: int, rng: Generator) -> Wave:
    """A bird scoops up to a note of the scale, an octave above the xylophone."""
    hertz = hertz_of(note + 12)
    flick = whistle(0.05, [hertz * 0.8, hertz * 1.25])
    held = whistle(0.26, {0: hertz * 0.85, 0.15: hertz, 0.85: hertz, 1: hertz * 1.06})
    return echo(rng, mix((0, 0.6 * flick), (0.07, held)))
