"""Finds where each sound lies in a clip, having learnt the sounds from one speaker's own words.

It is a small hidden Markov model. It starts from even spacing, learns broad kinds of sound, and
then each sound. It knows nothing of how Kokoro timed the word.
"""

from collections import defaultdict
from collections.abc import Callable
from itertools import pairwise

import numpy as np

from phones import SILENCE, kind_of

STATES = 3  # For a sound's start, middle and end.
ROUNDS_BY_KIND = 4
ROUNDS_BY_PHONE = 4
PRIOR_FRAMES = 8  # A rare sound leans on its kind.

Utterance = tuple[np.ndarray, list[str]]  # A row of features a frame, and the sounds in order.
State = tuple[str, int]


def _states(phones: list[str]) -> list[State]:
    inner = [(phone, part) for phone in phones for part in range(STATES)]
    return [(SILENCE, 0), *inner, (SILENCE, 0)]


def best_path(costs: np.ndarray) -> np.ndarray:
    """Each frame's state on the cheapest way through every state in order."""
    frames, states = costs.shape
    total = np.r_[np.inf, costs[0, 0], np.full(states - 1, np.inf)]
    advanced = np.zeros((frames, states), bool)
    for frame in range(1, frames):
        advanced[frame] = total[:-1] < total[1:]
        total[1:] = np.minimum(total[:-1], total[1:]) + costs[frame]
    path = np.full(frames, states - 1)
    for frame in range(frames - 1, 0, -1):
        path[frame - 1] = path[frame] - advanced[frame, path[frame]]
    return path


class Aligner:
    def __init__(self, words: list[Utterance]) -> None:
        paths = [
            np.arange(len(frames)) * len(_states(phones)) // len(frames) for frames, phones in words
        ]
        for done in range(ROUNDS_BY_KIND + ROUNDS_BY_PHONE):
            self._kinds = self._sums(words, paths, lambda state: (kind_of(state[0]), state[1]))
            by_phone = done >= ROUNDS_BY_KIND
            self._phones = self._sums(words, paths, lambda state: state) if by_phone else {}
            misses = [
                frames - self._means(phones)[path]
                for (frames, phones), path in zip(words, paths, strict=True)
            ]
            self._whiten = np.linalg.cholesky(np.linalg.inv(np.cov(np.vstack(misses).T)))
            paths = [self._path(*word) for word in words]

    @staticmethod
    def _sums(
        words: list[Utterance], paths: list[np.ndarray], name: Callable[[State], State]
    ) -> dict[State, tuple[np.ndarray, int]]:
        rows = defaultdict(list)
        for (frames, phones), path in zip(words, paths, strict=True):
            for index, state in enumerate(_states(phones)):
                rows[name(state)].append(frames[path == index])
        stacked = {state: np.vstack(parts) for state, parts in rows.items()}
        return {state: (frames.sum(0), len(frames)) for state, frames in stacked.items()}

    def _means(self, phones: list[str]) -> np.ndarray:
        def mean(phone: str, part: int) -> np.ndarray:
            kind, kind_count = self._kinds[kind_of(phone), part]
            own, count = self._phones.get((phone, part), (0, 0))
            return (own + PRIOR_FRAMES * kind / kind_count) / (count + PRIOR_FRAMES)

        return np.array([mean(*state) for state in _states(phones)])

    def _path(self, frames: np.ndarray, phones: list[str]) -> np.ndarray:
        gaps = (frames @ self._whiten)[:, None] - (self._means(phones) @ self._whiten)[None]
        return best_path((gaps**2).sum(2))

    def spans(self, frames: np.ndarray, phones: list[str]) -> list[slice]:
        """The frames of each sound."""
        edges = np.searchsorted(self._path(frames, phones), 1 + STATES * np.arange(len(phones) + 1))
        return [slice(start, stop) for start, stop in pairwise(edges)]
