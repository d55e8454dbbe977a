"""Speaks words until the choosing recogniser hears them, or their deliveries run out."""

import math
from collections.abc import Iterator
from dataclasses import replace
from random import Random

from clips import committed, decode, encode, faults_of, levelled
from matching import is_word
from recogniser import CHOOSER, Hearing, listen
from records import Record
from speech import SilentTake, speak
from takes import deliveries_for
from transcripts import words_heard

LIST_LENGTH = 10


def take_of(record: Record, language: str, number: int) -> bytes:
    return encode(levelled(speak(record.phonemes, language, deliveries_for(language)[number - 1])))


def heard_in(transcript: str, words: dict[str, Record], language: str) -> list[bool]:
    keys = list(words)

    def is_nth(text: str, place: int) -> bool:
        word = words[keys[place]]
        return is_word(text, keys[place], word.text, word.phonemes, language)

    return words_heard(transcript, len(keys), language, is_nth)


def _merits(hearing: Hearing, words: dict[str, Record]) -> Iterator[tuple[bool, float]]:
    heard = heard_in(hearing.transcript(), words, hearing.language)
    texts = [word.text.strip(" .!¡。！") for word in words.values()]
    return zip(heard, hearing.likelihoods(texts), strict=True)


def choose_takes(
    wanted: dict[str, Record], finished: dict[str, Record], language: str
) -> Iterator[tuple[str, Record, bytes]]:
    """Finished words fill out a short list, since a lone word is often misheard."""
    chance = Random(0)
    # Shuffled, so that no number or colour is guessed from the one before it.
    queue = chance.sample(sorted(wanted), len(wanted))
    tried = dict.fromkeys(wanted, 0)
    merit = dict.fromkeys(wanted, (False, -math.inf))
    best: dict[str, tuple[Record, bytes]] = {}
    while queue:
        keys, queue = queue[:LIST_LENGTH], queue[LIST_LENGTH:]
        takes = {}
        for key in keys:
            tried[key] += 1
            try:
                mp3 = take_of(wanted[key], language, tried[key])
            except SilentTake:
                continue
            if not faults_of(decode(mp3)):
                takes[key] = mp3

        fillers = chance.sample(sorted(finished), min(len(finished), LIST_LENGTH - len(keys)))
        listed = {key: finished[key] for key in fillers} | {key: wanted[key] for key in takes}
        clips = [decode(takes[key]) if key in takes else committed(language, key) for key in listed]
        merits = _merits(listen(CHOOSER, clips, language), listed) if takes else []
        for key, (heard, likelihood) in zip(listed, merits, strict=False):
            if key in takes and (heard, likelihood) > merit[key]:
                merit[key] = heard, likelihood
                best[key] = replace(wanted[key], take=tried[key], passed=heard), takes[key]

        for key in keys:
            if merit[key][0] or tried[key] == len(deliveries_for(language)):
                yield key, *best[key]
            else:
                queue.append(key)
