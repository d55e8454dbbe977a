"""The deliveries of a word, in the order they are tried. None changes its speaker or its sounds."""

from typing import NamedTuple


class Delivery(NamedTuple):
    carrier: str  # Around {word} it may hold {first} and {second}, which are read but not voiced.
    stretch: float


DELIVERIES = [
    Delivery("{word}.", 1.1),
    Delivery("{first}: {word}, {second}.", 1.3),
    Delivery("{word}!", 1.35),
    Delivery("{first}. {word}.", 1.15),
    Delivery("{word}. {first}.", 1.0),
    Delivery("{first} {word}.", 1.5),
]
FITTED_ORDER = {"de": [3, 1, 0, 4, 5, 2], "ko": [3, 4, 1, 0]}


def deliveries_for(language: str) -> list[Delivery]:
    order = FITTED_ORDER.get(language, range(len(DELIVERIES)))
    return [DELIVERIES[index] for index in order]
