"""Small changes to a take, for a word that none of the usual takes got across."""

from dataclasses import replace
from random import Random

from speech import Take
from takes import DELIVERIES, VOICES

# Other ways in which Kokoro can spell a sound. Each is a way that speakers of the language say it.
COMMON = {"a": "aː ɑ", "e": "eː", "i": "iː", "o": "oː", "u": "uː", "m": "mm", "n": "nn", "s": "ss"}
COMMON["\u0303"] = "\u0303ŋ \u0303ː"  # The mark of a nasal vowel.
ALTERNATIVES = {
    "pt": {"x": "h ʁ χ r", "ɾ": "r ɹ", "r": "ɾ ɹ x", "ʊ": "u w", "y": "i ɪ", "æ": "ɐ a", "ŋ": "ɲ"},
    "fr": {"ʁ": "χ ʁʁ", "y": "yː", "ø": "øː œ", "ɛ": "ɛː æ", "ɔ": "o", "j": "jə", "l": "ll lə"},
    "de": {
        "ʁ": "r ɾ χ",
        "ɐ": "a ʌ ʁ ɐʁ",
        "ə": "ɛ e ɪ",
        "ɛ": "e",
        "I": "aɪ aj ai",
        "W": "aʊ aw au",
        "Y": "ɔɪ ɔj oi",
        "ʦ": "ts tss",
        "ç": "ɕ",
        "h": "hh",
        "p": "pʰ",
        "t": "tʰ",
        "k": "kʰ",
        "ː": "ːː",
    },
    "ko": {
        "k": "ɡ kk",
        "t": "d tt",
        "p": "b pp",
        "ɡ": "k ɣ",
        "d": "t",
        "b": "p",
        "ʨ": "ʥ ʧ ʤ",
        "ʥ": "ʤ ʨ",
        "ɔ": "ʌ ɤ ə ɔː",
        "o": "oː ʊ O",
        "ɯ": "ɨ ə ɯː",
        "e": "ɛ ɛː",
        "l": "ll ɾ ɻ",
        "ɾ": "l",
        "h": "hh x",
        "ʰ": "h",
        "ŋ": "ŋŋ ɴ",
    },
}
LENGTHS = [0.6, 1.0, 1.4, 1.9]
SEMITONES = [-3, -1.5, 0, 1.5, 3]


def vary(take: Take, word: str, language: str, chance: Random) -> Take:
    """`word` is in Kokoro's alphabet. Up to three things about the take change."""
    alternatives = COMMON | ALTERNATIVES.get(language, {})
    symbols = list(take.symbols or [(symbol, 1.0) for symbol in word])
    changeable = [index for index, symbol in enumerate(word) if symbol in alternatives]
    for _ in range(chance.choice([1, 2, 2, 3])):
        kind = chance.choice(["voice", "delivery", "pitch", "length", "length", "sound", "sound"])
        if kind == "voice":
            take = replace(take, voice=chance.choice(VOICES[language]))
        elif kind == "delivery":
            carrier, stretch = chance.choice(DELIVERIES)
            take = replace(take, carrier=carrier, stretch=stretch)
        elif kind == "pitch":
            take = replace(take, semitones=chance.choice(SEMITONES))
        elif kind == "sound" and changeable:
            index = chance.choice(changeable)
            spellings = [word[index], *alternatives[word[index]].split()]
            spellings.remove(symbols[index][0])
            symbols[index] = (chance.choice(spellings), symbols[index][1])
        else:
            index = chance.randrange(len(word))
            symbols[index] = (symbols[index][0], chance.choice(LENGTHS))
    return replace(take, symbols=tuple(symbols))
