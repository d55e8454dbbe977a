"""Respells a language's phonemes in the alphabet that Kokoro was trained on."""

import re

from misaki.zh import ZHG2P

from kokoro import alphabet

Rules = list[tuple[str, str]]

JOINED: Rules = [("aɪ", "I"), ("aʊ", "W"), ("eɪ", "A"), ("oʊ", "O"), ("ɔɪ", "Y")]
AFFRICATES: Rules = [("tʃ", "ʧ"), ("dʒ", "ʤ")]
RULES: dict[str, Rules] = {
    "en": [
        *JOINED,
        *AFFRICATES,
        ("ʔ.?n\u0329", "tᵊn"),
        ("ɚ", "əɹ"),
        ("ɜːɹ?", "ɜɹ"),
        ("əl\\b", "ᵊl"),
        ("ɐ", "ə"),
        ("ː", ""),
        ("o", "ɔ"),
        ("ɾ", "T"),
    ],
    "pt": [*JOINED, *AFFRICATES],
    "es": [*JOINED, *AFFRICATES],
    "fr": AFFRICATES,
    # Kokoro knows neither German nor Korean, so their sounds are borrowed from its languages.
    "de": [
        *JOINED[:2],
        *AFFRICATES,
        ("ɔø", "Y"),
        ("ts", "ʦ"),
        ("ʏ", "y"),
        ("ɑ", "a"),
        ("ɜ", "ɐ"),
        ("(?<=ː)[ɾr](?![ˈˌaeiouɛɪɔʊəɐyIWY])", "ɐ"),
        ("[ɾr]", "ʁ"),
    ],
    "ko": [
        ("t\u0348?ɕ", "ʨ"),
        ("dʑ", "ʥ"),
        ("(?<=[sɕ])ʰ", ""),
        ("(?:^|(?<= ))([kptʨ])(?![ʰ\u0348])", "\\1"),
        ("(?<=[aeiouɛʌɯ])([kptʨsɕ])\u0348", "ʔ\\1"),
        ("\u0348", ""),
        ("ʷ", ""),
        ("ɥ", "w"),
        ("[ɭʎ]", "l"),
        ("[ɦʝɣβɸxç]", "h"),
        ("ɰ", "ɯ"),
        ("ʌ", "ɔ"),
        ("[ɛ]", "e"),
    ],
    "ja": [("ᵝ", "w")],
}


def respell(phonemes: str, language: str) -> str:
    if language == "zh":
        phonemes = "".join(map(ZHG2P.py2ipa, phonemes.split())).replace("\u032f", "")
    for pattern, replacement in RULES.get(language, []):
        phonemes = re.sub(pattern, replacement, phonemes)
    unknown = set(phonemes) - set(alphabet())
    if unknown:
        raise ValueError(f"Kokoro cannot say {unknown} in {phonemes!r} ({language})")
    return phonemes
