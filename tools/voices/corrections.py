"""Where espeak-ng regularly differs from the dictionaries. Single words are put right in phonemes/."""

import re

from accents import END, VOWEL

CORRECTIONS = {
    "de": [
        (r"\?\?", "ʊʁ"),  # It has no symbol for the vowel in "Turm".
        ("ɑ", "a"),
        ("ɜ", "ɐ"),
        ("ɔø", "ɔʏ"),
        (f"(?<=ː)[ɾr](?![ˈˌ]?{VOWEL})", "ɐ"),
        ("[ɾr]", "ʁ"),
        (f"(?<=[^ˈˌ][aiou])ː{END}", ""),  # An unstressed last vowel is short, as in "Auto".
    ],
    "pt": [("æ", "ɐ"), ("y", "ɪ")],
}


def corrected(phonemes: str, language: str) -> str:
    phonemes = re.sub(r"[\^-]", "", phonemes).strip()
    for pattern, replacement in CORRECTIONS.get(language, []):
        phonemes = re.sub(pattern, replacement, phonemes)
    return phonemes
