"""Listens to every committed clip and prints, for each language, the share heard as intended."""

import argparse
import sys

import numpy as np

from clips import MS, decode, faults_of
from matching import closeness
from paths import LANGUAGES, TOOL, clip_path, letter_sounds, play_words, read_table
from phonics import RELEASES, VOICED_HELD, VOICELESS_HELD, phonemes_of
from recogniser import SHORT_WINDOW, hear

BAR = 0.95
LONGEST_BURST_MS = 320


def voicing(audio: np.ndarray) -> float:
    """From 0 for noise to 1 for a steady pitch, in the middle of the clip."""
    middle = audio[len(audio) // 2 - 20 * MS : len(audio) // 2 + 20 * MS]
    lags = range(2 * MS, 10 * MS)
    return max(np.corrcoef(middle[:-lag], middle[lag:])[0, 1] for lag in lags)


def sound_faults(audio: np.ndarray, phonemes: str) -> list[str]:
    checks = {
        "has a voice": phonemes in VOICELESS_HELD and voicing(audio) > 0.6,
        "has no voice": phonemes in VOICED_HELD and voicing(audio) < 0.4,
        "long enough to hold a vowel": phonemes in RELEASES and len(audio) > LONGEST_BURST_MS * MS,
    }
    return [fault for fault, found in checks.items() if found]


def check(language: str, window: int, every: int) -> bool:
    words = dict(list(play_words(language).items())[::every])
    sounds = letter_sounds(language)
    table = read_table(TOOL / "phonemes" / f"{language}.json")
    missed, faulty = [], []
    for key, text in (words | sounds).items():
        mp3 = clip_path(language, key).read_bytes()
        faults = faults_of(decode(mp3))
        if key in sounds:
            faults += sound_faults(decode(mp3), phonemes_of(text, language))
        elif closeness(heard := hear(mp3, language, window), key, text, table[key], language) < 1:
            missed.append(f"{text} as {heard!r}")
        faulty += [f"{key} {fault}" for fault in faults]

    share = 1 - len(missed) / len(words)
    print(f"{language}: {len(words) - len(missed)} of {len(words)} words heard, {share:.1%}")
    print(f"  missed: {', '.join(missed) or 'none'}\n  faults: {', '.join(faulty) or 'none'}")
    return share >= BAR and not faulty


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("languages", nargs="*", default=LANGUAGES)
    parser.add_argument("--window", type=int, default=SHORT_WINDOW, help="seconds, up to 30")
    parser.add_argument("--every", type=int, default=1, help="check only every nth word")
    arguments = parser.parse_args()
    passed = [
        check(language, arguments.window, arguments.every) for language in arguments.languages
    ]
    sys.exit(0 if all(passed) else 1)


if __name__ == "__main__":
    main()
