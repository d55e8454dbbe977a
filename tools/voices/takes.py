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
# What fit.py found best for the blended speakers.
FITTED = {
    "de": [DELIVERIES[place] for place in (3, 1, 0, 4, 5, 2)],
    # Said slowly, a Korean syllable falls in two.
    "ko": [
        Delivery("{first}. {word}.", 1.0),
        Delivery("{first}. {word}.", 0.8),
        Delivery("{word}. {first}.", 0.9),
        Delivery("{first}: {word}, {second}.", 0.95),
        Delivery("{first}. {word}. {second}.", 1.15),
        Delivery("{word}. {first}.", 0.75),
        Delivery("{first}. {word}!", 1.2),
    ],
}


def deliveries_for(language: str) -> list[Delivery]:
    return FITTED.get(language, DELIVERIES)
