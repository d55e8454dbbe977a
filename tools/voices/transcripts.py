"""Finds which words of a list a transcript holds, in order, whatever it did with their pauses."""

import re
from collections.abc import Callable
from functools import cache

MOST_PIECES = 5  # Of a transcript, in one phrase.
MOST_CHARACTERS = 14


def words_heard(
    transcript: str, count: int, language: str, is_word: Callable[[str, int], bool]
) -> list[bool]:
    """`is_word` says whether some text is the list's nth word. No text counts for two words."""
    pieces = re.findall(r"[\w'’]+", transcript)
    joint, longest = " ", MOST_PIECES
    if language in ("zh", "ja") and len(pieces) <= count / 2:  # It wrote them with no breaks.
        pieces, joint, longest = re.findall(r"\d+|\w", transcript), "", MOST_CHARACTERS

    @cache
    def best(word: int, piece: int) -> frozenset[int]:
        if word == count or piece == len(pieces):
            return frozenset()
        found = [
            best(word + 1, end) | {word}
            for end in range(piece + 1, min(piece + longest, len(pieces)) + 1)
            if is_word(joint.join(pieces[piece:end]), word)
        ]
        return max([*found, best(word + 1, piece), best(word, piece + 1)], key=len)

    return [word in best(0, 0) for word in range(count)]
