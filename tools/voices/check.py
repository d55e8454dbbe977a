"""Measures the committed clips, and plays a sample of the words to a recogniser that chose nothing."""

import argparse
import sys
import zlib
from collections.abc import Iterable

import numpy as np

from choosing import heard_in
from clips import committed, decode, faults_of
from comparison import Comparison
from paths import LANGUAGES, SYLLABIC, letter_sounds, play_words
from recogniser import JUDGE, OWN_WINDOW, listen
from records import Record, read_records
from words import take_of

LIST_LENGTH = 20  # As many as the window holds.
LEAST_HEARD = 0.9
LEAST_TAKEN_FOR = 0.8


def check_clips(language: str, records: dict[str, Record]) -> bool:
    faults = [f"{key} {fault}" for key in records for fault in faults_of(committed(language, key))]
    print(f"{language}: {len(records)} clips. Faults: {', '.join(faults) or 'none'}")
    passed = [records[key].take for key in play_words(language) if records[key].passed]
    print(f"  The chooser heard {passed.count(1)} of {len(play_words(language))} words", end=" ")
    print(f"at the first take, and {len(passed)} in the end")
    return not faults


def check_sounds(language: str, records: dict[str, Record]) -> bool:
    words = [(committed(language, key), records[key].phonemes) for key in play_words(language)]
    comparison = Comparison(language, words)
    verdicts = {
        key: comparison.verdict(committed(language, key), records[key].phonemes)
        for key in letter_sounds(language)
    }
    unjudged = [key for key, verdict in verdicts.items() if not verdict]
    wrong = [f"{key} ({v.note})" for key, v in verdicts.items() if v and v.margin <= 0]
    print(f"  {len(verdicts) - len(wrong) - len(unjudged)} of {len(verdicts)} letter sounds pass")
    if language in SYLLABIC:
        unheard = [records[key].text for key in verdicts if not records[key].passed]
        print(f"    not heard by the chooser: {', '.join(unheard) or 'none'}")
    print(f"    wrong: {', '.join(wrong) or 'none'}")
    print(f"    with no neighbour to compare: {', '.join(unjudged) or 'none'}", flush=True)
    return not wrong


def shuffled(keys: Iterable[str]) -> list[str]:
    """In an order that means nothing, and that a new word hardly disturbs."""
    return sorted(keys, key=lambda key: zlib.crc32(key.encode()))


def judge(
    clips: dict[str, np.ndarray], records: dict[str, Record], language: str
) -> tuple[int, float]:
    """How many clips are heard, and how surely they are taken for the language."""
    missed, taken_for = [], []
    for start in range(0, len(clips), LIST_LENGTH):
        keys = list(clips)[start : start + LIST_LENGTH]
        hearing = listen(JUDGE, [clips[key] for key in keys], language, OWN_WINDOW)
        transcript = hearing.transcript()
        heard = heard_in(transcript, {key: records[key] for key in keys}, language)
        misses = [records[key].text for key, found in zip(keys, heard, strict=True) if not found]
        if misses:
            print(f"    missed {', '.join(misses)} in: {transcript}", flush=True)
        missed += misses
        taken_for.append(hearing.taken_for_language())
    return len(clips) - len(missed), float(np.mean(taken_for))


def check_words(language: str, records: dict[str, Record], count: int, first_takes: bool) -> bool:
    def clip_of(key: str) -> np.ndarray:
        if first_takes and records[key].take > 1:
            return decode(take_of(records[key], language, 1))
        return committed(language, key)

    clips = {key: clip_of(key) for key in shuffled(play_words(language))[:count]}
    heard, taken_for = judge(clips, records, language)
    print(f"  {heard} of {len(clips)} words heard, taken for {language} at {taken_for:.2f}")
    return heard / len(clips) >= LEAST_HEARD and taken_for >= LEAST_TAKEN_FOR


def report_syllables(language: str, records: dict[str, Record]) -> None:
    """There is no bar, since nobody knows how many of a native speaker's would be heard."""
    clips = {key: committed(language, key) for key in shuffled(letter_sounds(language))}
    print(f"  {judge(clips, records, language)[0]} of {len(clips)} syllables heard")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("languages", nargs="*", default=LANGUAGES)
    parser.add_argument("--words", type=int, default=100, help="how many to play; 0 needs no model")
    parser.add_argument("--first-takes", action="store_true", help="play each word's first take")
    parser.add_argument("--syllables", action="store_true", help="also play the syllables")
    arguments = parser.parse_args()
    passed = []
    for language in arguments.languages:
        records = read_records(language)
        passed += [check_clips(language, records), check_sounds(language, records)]
        if arguments.words:
            passed.append(check_words(language, records, arguments.words, arguments.first_takes))
        if arguments.syllables and language in SYLLABIC:
            report_syllables(language, records)
    sys.exit(0 if all(passed) else 1)


if __name__ == "__main__":
    main()
