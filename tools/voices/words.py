"""Speaks words until the choosing recogniser hears them, or their deliveries run out."""

from collections.abc import Iterator

from choosing import Take, choose_takes
from clips import decode, encode, faults_of, levelled
from records import Record
from speech import SilentTake, speak
from takes import deliveries_for


def take_of(record: Record, language: str, number: int) -> bytes:
    return encode(levelled(speak(record.phonemes, language, deliveries_for(language)[number - 1])))


def _takes(record: Record, language: str) -> Iterator[Take]:
    for number in range(1, len(deliveries_for(language)) + 1):
        try:
            mp3 = take_of(record, language, number)
        except SilentTake:
            continue
        if not faults_of(decode(mp3)):
            yield number, mp3


def choose_words(
    wanted: dict[str, Record], finished: dict[str, Record], language: str
) -> Iterator[tuple[str, Record, bytes]]:
    takes = {key: _takes(record, language) for key, record in wanted.items()}
    return choose_takes(wanted, takes, finished, language)
