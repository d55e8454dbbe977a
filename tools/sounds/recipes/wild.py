"""Safari animals, small creatures and dinosaurs."""

from numpy.random import Generator

from synth.objects import ARCH, whistle
from synth.throat import Formant, voice, whoosh
from synth.waves import RATE, Curve, Wave, echo, mix

RASP: Curve = {0.1: 0.15, 0.35: 0.6}


def jaws(opening: float) -> list[Formant]:
    """A big mouth that opens until its first formant reaches `opening` hertz, then shuts."""
    arc = [0.8, 1, 0.9, 0.65]
    series = [(1, 230, 0), (2, 300, -6), (3.2, 450, -14), (5.5, 900, -26)]
    return [([opening * ratio * step for step in arc], width, db) for ratio, width, db in series]


def roar(rng: Generator, seconds: float, size: float, depth: float = 1) -> Wave:
    """A moan that breaks into a rough, falling roar. `size` and `depth` are against a lion's."""
    mouth = [
        ([300, 360, 340, 250], 130, 0),
        ([570, 620, 650, 440], 180, -1),
        ([1170, 1320, 1330, 990], 270, -21),
        ([2410, 2410], 1210, -27),
        ([4850, 4890], 4300, -48),
    ]
    formants = [([hertz / size for hertz in path], width, db) for path, width, db in mouth]
    fall = {0: 220, 0.18: 280, 0.4: 190, 0.7: 170, 1: 99}
    call = voice(
        rng,
        seconds,
        {at: hertz / depth for at, hertz in fall.items()},
        formants,
        {0: 0, 0.02: 0.22, 0.25: 0.51, 0.5: 1, 0.7: 1, 0.85: 0.24, 1: 0},
        breath={0.1: 0.2, 0.35: 1.5},
        rough={0.1: 0.021, 0.35: 0.084},
        shimmer=RASP,
        growl=0.47,
    )
    return echo(rng, call, 0.66, 0.24)


def lion(rng: Generator) -> Wave:
    return roar(rng, 1.3, size=1)


def elephant(rng: Generator) -> Wave:
    """A brassy blast that scoops up, holds and drops, with the trunk's flutter on it."""
    formants = [(520, 300, -8), (1050, 400, 0), (1600, 500, -6), (2600, 800, -3), (4800, 2600, -15)]
    pitch = {0: 360, 0.08: 470, 0.25: 520, 0.7: 540, 0.9: 490, 1: 420}
    level = {0: 0, 0.015: 0.4, 0.1: 0.9, 0.6: 1, 0.85: 0.8, 1: 0}
    quaver = ([38, 46, 36], [0.04, 0.015, 0.03], 0.4)
    blast = voice(rng, 1.2, pitch, formants, level, breath=0.25, rough=0.012, quaver=quaver)
    return echo(rng, blast, 0.7, 0.55)


def monkey(rng: Generator) -> Wave:
    """A pant-hoot: "ooh ooh ooh" climbing into "aah aah aah", with a gasp after each."""

    def pant(call: Wave) -> Wave:
        gasp = whoosh(rng, 0.07, [(850, 400, 0), (1700, 600, -8)], ARCH)
        return mix((0, call), (len(call) / RATE, 0.16 * gasp))

    def ooh(top: float) -> Wave:
        formants = [(top, 200, 0), (900, 250, -16), (2500, 600, -38)]
        return voice(rng, 0.13, [top * 0.7, top, top * 0.92], formants, ARCH, breath=0.3)

    def aah(top: float) -> Wave:
        formants = [(1150, 400, 0), (1900, 500, -3), (2900, 800, -4), (4500, 1200, -20)]
        pitch = [top * 0.6, top, top * 1.04, top * 0.8]
        return voice(rng, 0.16, pitch, formants, ARCH, breath=0.3, rough=0.022, growl=0.3)

    hoots = [(0.21 * step, 0.8 * pant(ooh(top))) for step, top in enumerate((400, 460, 540))]
    screams = [(0.65 + 0.24 * step, pant(aah(top))) for step, top in enumerate((1000, 1200, 1120))]
    return echo(rng, mix(*hoots, *screams), 0.3, 0.15)


def bear(rng: Generator) -> Wave:
    return roar(rng, 1, size=1.1, depth=1.7)


def hippo(rng: Generator) -> Wave:
    """A wheeze and a row of deep, laughing honks."""

    def honk(seconds: float, top: float) -> Wave:
        pitch = [top * 0.79, top, top * 0.69]
        return voice(rng, seconds, pitch, jaws(590), ARCH, breath=0.84, rough=0.055, shimmer=RASP)

    laughs = [(0.43 + 0.23 * step, honk(0.18, 110 - 7.7 * step)) for step in range(4)]
    return echo(rng, mix((0, 0.76 * honk(0.36, 180)), *laughs))


def zebra(rng: Generator) -> Wave:
    """A yelping "kwa-ha", out and in, three times."""

    def bray() -> Wave:
        out = voice(rng, 0.15, [480, 760, 560], jaws(900), ARCH, breath=0.3, rough=0.02)
        back = voice(rng, 0.12, [380, 300], jaws(750), ARCH, breath=0.8, rough=0.04)
        return mix((0, out), (0.16, 0.6 * back))

    return echo(rng, mix(*((0.36 * step, bray()) for step in range(3))))


def mouse(rng: Generator) -> Wave:
    squeak = whistle(0.08, [2700, 3700, 3300], overtone=0.2)
    last = whistle(0.16, [2800, 3900, 3800, 3000], overtone=0.2)
    return echo(rng, mix((0, squeak), (0.13, squeak), (0.32, last)))


def buzz(rng: Generator) -> Wave:
    formants = [(480, 480, 0), (1150, 1570, -13), (2890, 3840, -15)]
    level = {0: 0, 0.02: 0.58, 0.3: 1, 0.5: 0.61, 0.75: 1, 1: 0}
    pitch = [230, 220, 220, 260, 230, 180]
    wings = voice(rng, 1.1, pitch, formants, level, breath=0.059, rough=0.0033, tremor=0.0054)
    return echo(rng, wings, 0.19, 0.34)


def dino_roar(rng: Generator) -> Wave:
    return roar(rng, 1.35, size=0.75, depth=0.8)


def dino_rumble(rng: Generator) -> Wave:
    return roar(rng, 1.3, size=1.25, depth=3.5)


def dino_squeak(rng: Generator) -> Wave:
    def peep(seconds: float, pitch: Curve) -> Wave:
        return voice(rng, seconds, pitch, jaws(1200), ARCH, growl=0.25, quaver=(26, 0.03, 0.3))

    return echo(rng, mix((0, peep(0.17, [600, 900, 800])), (0.24, peep(0.32, [650, 1100, 850]))))
