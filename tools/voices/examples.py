"""The measured sounds of a language's words, by where in a word each was said."""

from collections import defaultdict

import numpy as np

from phones import colour_of, kind_of

FEWEST_EXAMPLES = 3

Setting = tuple[bool, str | None]  # Whether it starts a word, and the colour of what follows.


def _settings(phones: list[str], place: int) -> list[Setting]:
    """From the likest to the loosest. The k of "key" is not that of "coo", nor that of "baker"."""
    if kind_of(phones[place]) == "vowel":
        return [(False, None)]
    colour = colour_of(phones[place + 1]) if place + 1 < len(phones) else None
    starts = place == 0
    return list(dict.fromkeys([(starts, colour), (False, colour), (starts, None), (False, None)]))


class Examples:
    def __init__(self) -> None:
        self._values: dict[str, dict[Setting, list[np.ndarray]]] = {}

    @property
    def phones(self) -> list[str]:
        return list(self._values)

    def add(self, phones: list[str], values: list[np.ndarray]) -> None:
        """One word's sounds, and the measure of each."""
        for place, (phone, value) in enumerate(zip(phones, values, strict=True)):
            for setting in _settings(phones, place):
                self._values.setdefault(phone, defaultdict(list))[setting].append(value)

    def like(self, phone: str, phones: list[str], place: int) -> np.ndarray | None:
        """`phone` as it would be said at `place` among `phones`, if enough words have it."""
        said = self._values.get(phone, {})
        found = (said.get(setting, []) for setting in _settings(phones, place))
        return next((np.array(values) for values in found if len(values) >= FEWEST_EXAMPLES), None)
