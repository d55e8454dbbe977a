"""Instruments, the lullaby and the room's loop. Both tunes are our own."""

from numpy.random import Generator

from synth.objects import BAR, BELL, BURST, FELT, SKIN, TINE, WOOD, hertz_of, strike
from synth.throat import whoosh
from synth.waves import Wave, echo, mix, noise, samples, shape

# A bar is its accompaniment, one MIDI note a beat, and its melody as {beat: MIDI note}.
Bar = tuple[tuple[int, ...], dict[float, int]]

C, A_MINOR, F, G = (60, 67, 64), (57, 64, 60), (53, 60, 69), (55, 62, 67)

LULLABY: list[Bar] = [
    (C, {0: 79, 1: 76, 2: 79}),
    (F, {0: 81, 1.5: 79, 2: 77}),
    (C, {0: 76, 1: 79, 2: 72}),
    (G, {0: 74, 1.5: 76, 2: 74}),
    ((60,), {0: 72}),
]

# The melody keeps to the toys' pentatonic scale, so a child's notes never clash with it.
ROOM: list[Bar] = [
    (C, {0: 76, 2: 79}),
    (A_MINOR, {0: 81, 1.5: 79, 2: 76}),
    (F, {0: 72, 2: 74}),
    (C, {0: 76}),
    (A_MINOR, {0: 76, 2: 72}),
    (F, {0: 69, 1: 72, 2: 76}),
    (G, {0: 74}),
    (G, {2: 79}),
    (F, {0: 81, 2: 84}),
    (C, {0: 79, 1.5: 76, 2: 79}),
    (A_MINOR, {0: 76, 2: 72}),
    (G, {0: 74}),
    (F, {0: 72, 1: 69, 2: 72}),
    (C, {0: 76, 2: 79}),
    (G, {0: 76, 1.5: 74}),
    ((60,), {0: 72}),
]


def note(pitch: int, rng: Generator) -> Wave:
    mallet = 0.2 * strike(WOOD, 1300, 0.03)
    return echo(rng, mix((0, strike(BAR, hertz_of(pitch), 0.8)), (0, mallet)), wet=0.12)


def drum(rng: Generator) -> Wave:
    palm = 0.3 * shape(noise(rng, 0.06, 400, 1800), BURST)
    return echo(rng, mix((0, strike(SKIN, 215, 0.5)), (0, palm)))


def bell(rng: Generator) -> Wave:
    return echo(rng, strike(BELL, hertz_of(84), 1.5))


def shaker(rng: Generator) -> Wave:
    def shake() -> Wave:
        return whoosh(rng, 0.13, [(3600, 2000, 0)], {0: 0, 0.06: 0.4, 0.25: 1, 0.55: 0.3, 1: 0})

    return mix((0, shake()), (0.15, 0.7 * shake()))


def perform(rng: Generator, bars: list[Bar], beat: float, attack: float) -> Wave:
    """Plays bars of three beats on tines over felt, each note a little different in strength."""
    notes = []
    for index, (chord, melody) in enumerate(bars):
        for at, pitch in enumerate(chord):
            notes.append((index * 3 + at, 0.45 * strike(FELT, hertz_of(pitch), 5 * beat, 0.02)))
        for at, pitch in melody.items():
            notes.append((index * 3 + at, strike(TINE, hertz_of(pitch), 4.5 * beat, attack)))
    played = mix(*((at * beat, wave * rng.uniform(0.8, 1)) for at, wave in notes))
    return echo(rng, played, 1.6, 0.3)


def lullaby(rng: Generator) -> Wave:
    return perform(rng, LULLABY, beat=0.64, attack=0.002)[: samples(10)]


def room(rng: Generator) -> Wave:
    """Ends on a rest, so that the pause some players leave between repeats is not heard."""
    beat = 1.05
    played = perform(rng, ROOM, beat, attack=0.012)
    loop = played[: samples(len(ROOM) * 3 * beat)]
    return shape(loop, {0.98: 1, 1: 0})
