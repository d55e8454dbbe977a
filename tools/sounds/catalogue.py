"""Every clip the app ships. A recipe's name is its file's name."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from types import FunctionType

from numpy.random import Generator

from recipes import birds, farm, frogs, home, music, things, touch, wild
from synth.objects import SCALE
from synth.waves import Wave

Recipe = Callable[[Generator], Wave]

ASSETS = Path(__file__).resolve().parents[2] / "assets"


@dataclass(frozen=True)
class Clip:
    name: str
    recipe: Recipe
    lufs: float = -20
    longest_seconds: float = 2.5
    loops: bool = False
    folder: str = "sounds"

    @property
    def path(self) -> Path:
        return ASSETS / self.folder / f"{self.name}.mp3"


def clips(
    *recipes: FunctionType, lufs: float = Clip.lufs, longest_seconds: float = Clip.longest_seconds
) -> list[Clip]:
    return [Clip(recipe.__name__, recipe, lufs, longest_seconds) for recipe in recipes]


animals = partial(clips, longest_seconds=1.55)
# Sounds that come with every touch, and hisses, sit further under the voice.
quiet = partial(clips, lufs=-23)

CLIPS: list[Clip] = [
    *animals(farm.cow, farm.pig, farm.sheep, farm.horse, farm.dog, farm.cat),
    *animals(birds.hen, birds.rooster, birds.duck, birds.owl, birds.bird, birds.chick),
    *animals(wild.lion, wild.elephant, wild.monkey, wild.bear, wild.hippo, wild.zebra),
    *animals(wild.mouse, wild.buzz, wild.dino_roar, wild.dino_rumble, wild.dino_squeak),
    *animals(frogs.frog, frogs.frog_chord),
    *(Clip(f"croak_{weight}", partial(frogs.croak, weight)) for weight in frogs.CROAKS),
    *quiet(touch.tap, touch.pick, touch.drop, touch.pop, touch.click, touch.knock, touch.swish),
    *quiet(touch.rasp, touch.brush, touch.scribble, touch.paper),
    *clips(touch.boing, touch.sparkle, touch.lock_chime, touch.giggle, touch.snore),
    *clips(home.bubble, home.plop, home.splash, home.pour, home.slurp, home.stir, home.ding),
    *quiet(home.running_water, home.spray, home.munch, home.sizzle, home.sprinkle, home.crack),
    *clips(things.door, things.stomp, things.tumble, things.horn, things.siren),
    *clips(things.bike_bell, things.engine, things.launch, things.alien),
    *(Clip(f"note_{step}", partial(music.note, note)) for step, note in enumerate(SCALE)),
    *(Clip(f"chirp_{step}", partial(birds.chirp, note)) for step, note in enumerate(SCALE)),
    *clips(music.drum, music.bell),
    *quiet(music.shaker),
    *clips(music.lullaby, longest_seconds=10),
    Clip("room", music.room, lufs=-23, longest_seconds=52, loops=True, folder="music"),
]
