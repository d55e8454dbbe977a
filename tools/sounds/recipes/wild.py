"""Safari animals, small creatures and dinosaurs."""

from numpy.random import Generator

from synth.objects import ARCH, whistle
from synth.throat import Formant, voice
from synth.waves import Curve, Wave, echo, mix

SWELL: Curve = {0: 0, 0.02: 0.2, 0.35: 1, 0.6: 0.9, 0.85: 0.4, 1: 0}


def jaws(opening: float) -> list[Formant]:
    """A big mouth that opens until its first formant reaches `opening` hertz, then shuts."""
    arc = [0.8, 1, 0.9, 0.65]
    series = [(1, 230, 0), (2, 300, -6), (3.2, 450, -14), (5.5, 900, -26)]
    return [([opening * ratio * step for step in arc], width, db) for ratio, width, db in series]


def lion(rng: Generator) -> Wave:
    """A moan that breaks into a rough, falling roar."""
    formants = [
        ([320, 350, 340, 220], 130, 0),
        ([480, 640, 630, 420], 120, -1),
        ([1150, 1170, 1240, 1100], 280, -17),
        (2360, 960, -27),
        (4740, 4420, -45),
    ]
    roar = voice(
        rng,
        1.3,
        {0: 230, 0.18: 300, 0.4: 200, 0.7: 150, 1: 100},
        formants,
        {0: 0, 0.02: 0.26, 0.25: 0.47, 0.5: 1, 0.7: 1, 0.85: 0.21, 1: 0},
        breath={0.1: 0.55, 0.35: 2.3},
        rough={0.1: 0.022, 0.35: 0.1},
        shimmer={0.1: 0.23, 0.35: 0.99},
        growl=0.27,
    )
    return echo(rng, roar, 0.59, 0.22)


def elephant(rng: Generator) -> Wave:
    """A brassy blast that scoops up, holds and drops."""
    formants = [(520, 300, -8), (1050, 400, 0), (1600, 500, -6), (2600, 800, -4), (4800, 2200, -19)]
    pitch = {0: 350, 0.12: 470, 0.3: 530, 0.65: 545, 0.88: 470, 1: 380}
    level = {0: 0, 0.02: 0.3, 0.15: 0.85, 0.6: 1, 0.82: 0.7, 1: 0}
    rough = [0.035, 0.016, 0.014, 0.03]
    blast = voice(rng, 1.2, pitch, formants, level, breath=0.2, rough=rough, shimmer=0.25)
    return echo(rng, blast, 0.6, 0.45)


def monkey(rng: Generator) -> Wave:
    """A pant-hoot: "ooh ooh ooh" climbing into "aah aah aah"."""

    def ooh(top: float) -> Wave:
        formants = [(top, 250, 0), (1050, 300, -14), (2600, 600, -34)]
        return voice(rng, 0.14, [top * 0.7, top, top * 0.85], formants, ARCH, breath=0.25)

    def aah(top: float) -> Wave:
        formants = [(1000, 450, 0), (1700, 500, -1), (2800, 900, -9)]
        pitch = [top * 0.65, top, top * 0.98, top * 0.75]
        return voice(rng, 0.18, pitch, formants, ARCH, breath=0.25, rough=0.022, growl=0.2)

    hoots = [(0.2 * step, 0.8 * ooh(top)) for step, top in enumerate((450, 500, 570))]
    screams = [(0.63 + 0.25 * step, aah(top)) for step, top in enumerate((880, 980, 920))]
    return echo(rng, mix(*hoots, *screams))


def bear(rng: Generator) -> Wave:
    pitch = [130, 190, 160, 110]
    growl = voice(rng, 1.1, pitch, jaws(380), SWELL, breath=0.9, rough=0.09, growl=0.4)
    return echo(rng, growl, 0.6, 0.45)


def hippo(rng: Generator) -> Wave:
    """A wheeze and a row of deep, laughing honks."""

    def honk(seconds: float, top: float) -> Wave:
        pitch = [top * 0.8, top, top * 0.7]
        return voice(rng, seconds, pitch, jaws(500), ARCH, breath=0.25, rough=0.04, growl=0.4)

    laughs = [(0.44 + 0.23 * step, honk(0.17, 110 - 7 * step)) for step in range(4)]
    return echo(rng, mix((0, 0.8 * honk(0.36, 190)), *laughs))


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
    formants = [(450, 600, 0), (1300, 1200, -8), (3000, 2000, -17)]
    level = {0: 0, 0.02: 0.5, 0.3: 1, 0.5: 0.6, 0.75: 1, 1: 0}
    wings = voice(
        rng, 1.2, [215, 240, 220, 245, 230, 205], formants, level, breath=0.05, shimmer=0.04
    )
    return echo(rng, wings, 0.2, 0.3)


def dino_roar(rng: Generator) -> Wave:
    pitch = [130, 260, 230, 170, 100]
    roar = voice(rng, 1.25, pitch, jaws(640), SWELL, breath=0.8, rough=0.07, growl=0.5)
    return echo(rng, roar, 0.5, 0.35)


def dino_rumble(rng: Generator) -> Wave:
    rumble = voice(rng, 1.2, [60, 90, 80, 55], jaws(380), SWELL, breath=0.8, rough=0.08)
    return echo(rng, rumble, 0.5, 0.35)


def dino_squeak(rng: Generator) -> Wave:
    def peep(seconds: float, pitch: Curve) -> Wave:
        return voice(rng, seconds, pitch, jaws(1200), ARCH, growl=0.25, quaver=(26, 0.03, 0.3))

    return echo(rng, mix((0, peep(0.17, [600, 900, 800])), (0.24, peep(0.32, [650, 1100, 850]))))
