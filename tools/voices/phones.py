"""Splits phonemes into single sounds, and knows which could be taken for which."""

import re

from accents import TENSE, VOWEL

SILENCE = "_"
KINDS = {
    "vowel": f"{VOWEL}|[ɜɚᵻɤɿʅ]",
    "hiss": "[sʃɕʂzʒ]|[td][sʃɕʒʑ]|[ʦʨʣʥꭧ]",
    "breath": "[fθxçhɸ]",
    "stop": "[ptkbdɡʔ]",
    "hum": "[mnɲŋɴ]",
    "glide": "[^_]",
    "silence": SILENCE,
}
# Consonants that differ in one way only: voicing, or place, or manner.
NEIGHBOURS = [
    *("p pʰ p͈ b", "t tʰ t͈ d", "k kʰ k͈ ɡ", "tʃ dʒ", "tɕ tɕʰ tɕ͈", "ʨ ʨʰ ʥ", "ʦ ʦʰ", "ꭧ ꭧʰ"),
    *("p t k", "pʰ tʰ kʰ", "b d ɡ", "ts tʃ", "ʦ ʨ ꭧ", "ʦʰ ʨʰ ꭧʰ"),
    *("s z", "ʃ ʒ", "f v", "s ʃ ɕ ʂ ç θ", "f θ s", "f ɸ x h", "x ç", "z ʒ", "v z", "x ʁ"),
    *("m n ɲ", "n l", "l ʎ ɹ ɾ ɻ", "r ɾ", "w l ɹ", "w j", "ʝ l j", "ʁ l", "ts s", "tʃ s", "n ŋ m"),
    "1 2 3 4",  # Mandarin's tones.
]
# What one language writes in two ways, or says in two ways without hearing a difference.
SAME_SOUND = {
    "en": [("ː", ""), ("ɚ", "əɹ"), ("[ɐᵻʌ]", "ə")],
    "es": [("jj", "ʝ"), ("ɪ", "i"), ("ʊ", "u"), ("ɛ", "e")],
    "pt": [("ɾə|r", "ɾ"), ("lj", "ʎ"), ("ɪ", "i"), ("ʊ", "u")],
    "ja": [("[ʲː]", ""), ("ɨ", "ɯ"), ("β", "w"), ("ɲ(?=i)", "n")],
    "ko": [("(?<=[sɕ])(?<!tɕ)ʰ|ʷ", ""), ("(?<=k)[xç]", "ʰ"), ("[ɦʝɣβɸç]", "h"), ("[ɭʎɾ]", "l")],
    "zh": [("[→↗↓↘]", ""), ("ʊ", "u"), ("o(?!u)|ə(?!n)", "ɤ"), ("ɛ", "e")],
}
# How a vowel or glide colours the consonant before it.
COLOURS = {"front": "[ieɪɛyjøɥʏ]", "round": "[uoɔʊw]", "open": VOWEL + "|ɤ"}
# Pairs of symbols that are one sound.
PAIRS = {"en": "[aeoɔ][ɪʊ]|", "de": "ts|a[ɪʊ]|ɔʏ|", "zh": "[ae]i|[ao]u|"}


def phones_of(ipa: str, language: str) -> list[str]:
    for pattern, replacement in SAME_SOUND.get(language, []):
        ipa = re.sub(pattern, replacement, ipa)
    pairs = PAIRS.get(language, "")
    return re.findall(f"(?:{pairs}t[ʃɕ]|d[ʒʑ]|[^ˈˌ +])[ʰː\u0303{TENSE}]*", ipa)


def kind_of(phone: str) -> str:
    return next(kind for kind, pattern in KINDS.items() if re.match(pattern, phone))


def colour_of(phone: str) -> str | None:
    return next((colour for colour, vowels in COLOURS.items() if re.match(vowels, phone)), None)


def has_burst(phone: str) -> bool:
    """Whether it is a stop, or a hiss that begins with one."""
    return phone[0] in "ptkbdɡʦʨʥꭧ"


def ends_in_release(phones: list[str]) -> bool:
    """A stop cannot be heard without a trace of the vowel after it."""
    is_stop = has_burst(phones[0]) and phones[-1] != "s"
    return is_stop and all(kind_of(phone) != "vowel" for phone in phones)


def are_neighbours(one: str, other: str) -> bool:
    if one.rstrip("ː") == other.rstrip("ː"):  # Length is checked by the clock.
        return False
    if kind_of(one) == kind_of(other) == "vowel":
        return True
    return any({one, other} <= set(group.split()) for group in NEIGHBOURS)
