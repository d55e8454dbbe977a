"""Plays takes to the choosing recogniser until it hears one, or they run out."""

import math
from collections.abc import Iterator
from dataclasses import replace
from random import Random

from clips import committed, decode
from matching import is_word
from recogniser import CHOOSER, Hearing, listen
from records import Record
from transcripts import words_heard

LIST_LENGTH = 10

Take = tuple[int, bytes]  # Its number, and the MP3.


def heard_in(transcript: str, words: dict[str, Record], language: str) -> list[bool]:
    keys = list(words)

    def is_nth(text: str, place: int) -> bool:
        word = words[keys[place]]
        return is_word(text, keys[place], word.written, word.phonemes, language)

    return words_heard(transcript, len(keys), language, is_nth)


def _merits(hearing: Hearing, words: dict[str, Record]) -> Iterator[tuple[bool, float]]:
    heard = heard_in(hearing.transcript(), words, hearing.language)
    texts = [word.written for word in words.values()]
    return zip(heard, hearing.likelihoods(texts), strict=True)


def choose_takes(
    wanted: dict[str, Record],
    takes: dict[str, Iterator[Take]],
    finished: dict[str, Record],
    language: str,
) -> Iterator[tuple[str, Record, bytes]]:
    """Finished clips fill out a short list, since a lone word is often misheard."""
    chance = Random(0)
    # Shuffled, so that no number or colour is guessed from the one before it.
    queue = chance.sample(sorted(wanted), len(wanted))
    merit = dict.fromkeys(wanted, (False, -math.inf))
    best: dict[str, tuple[Record, bytes]] = {}
    while queue:
        keys, queue = queue[:LIST_LENGTH], queue[LIST_LENGTH:]
        tried = {key: take for key in keys if (take := next(takes[key], None))}
        fillers = chance.sample(sorted(finished), min(len(finished), LIST_LENGTH - len(tried)))
        listed = {key: finished[key] for key in fillers} | {key: wanted[key] for key in tried}
        clips = [decode(tried[k][1]) if k in tried else committed(language, k) for k in listed]
        merits = _merits(listen(CHOOSER, clips, language), listed) if tried else []
        for key, (heard, likelihood) in zip(listed, merits, strict=False):
            if key in tried and (heard, likelihood) > merit[key]:
                number, mp3 = tried[key]
                merit[key] = heard, likelihood
                best[key] = replace(wanted[key], take=number, passed=heard), mp3

        for key in keys:
            if merit[key][0] or key not in tried:
                yield key, *best[key]
                finished = finished | {key: wanted[key]}
            else:
                queue.append(key)
