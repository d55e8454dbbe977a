"""Respells a language's phonemes in the symbols that Kokoro was trained on.

A rule is a pattern and the ways of writing what it matches, `&` standing for the match itself.
The first way is in use, and fit.py weighs the others. At each place in a word the first rule that
matches applies. A mark changes the symbol before it: `+` holds it for longer, each `~` gives it
25 ms of breath, `|` ends the word while its stop is still shut, and `/` takes it halfway to the
symbol after.
"""

import re
from collections.abc import Iterator, Mapping

Rules = dict[str, str]

VOWEL = "[aeiouyæɑɐɛɪɔʊʌəøœɯʏɨ]"
TENSE = "\u0348"
START = "(?<![^ ])"
END = "(?![^ ])"
MARK = "(?:[+~|]|/.)"

JOINED: Rules = {"aɪ": "I", "aʊ": "W", "eɪ": "A", "oʊ": "O", "ɔɪ": "Y"}
AFFRICATES: Rules = {"tʃ": "ʧ", "dʒ": "ʤ"}
RULES: dict[str, Rules] = {
    "en": {
        **JOINED,
        **AFFRICATES,
        "ʔ.?n\u0329": "tᵊn",
        "ɚ": "əɹ",
        "ɜːɹ?": "ɜɹ",
        "əl\\b": "ᵊl",
        "ɐ": "ə",
        "ː": "",
        "o": "ɔ",
        "ɾ": "T",
    },
    # Kokoro learnt Portuguese from espeak-ng, which writes the reduced a and e as æ and y.
    "pt": {**JOINED, **AFFRICATES, "ɐ(?!\u0303)": "æ", "ɪ": "y"},
    "es": {**JOINED, **AFFRICATES},
    "fr": AFFRICATES,
    "ja": {"ᵝ": "w"},
    "zh": {"(?<=^[ptk])ʰ": "ʰ~~~", "(?<=^[ꭧʦʨ])ʰ": "ʰ~~~~~"},
    # Kokoro knows neither German nor Korean, so their sounds are borrowed from its languages.
    "de": {
        **AFFRICATES,
        f"{START}ˈ(?={VOWEL})": "& ʔ&",
        "aɪ": "I aɪ ai",
        "aʊ": "au W",
        "ɔʏ": "Y ɔɪ oi",
        "ts": "ʦ ts ʦs",
        "(?<![ʃs])[ptk](?=ˈ)": "& &ʰ",
        f"[ptk]{END}": "& &ʰ",
        f"[nml]{END}": "& &&",
        f"ʁ(?=[ˈˌ]?{VOWEL})": "ʁ ɾ r",
        "ʁ": "ʁ ɾ ɐ",
        "(?<=ː)ɐ": "ɐʁ ɐ ʁ",
        "ɐ": "ʌ ɐ a",
        f"ə{END}": "ø ə e ɛ",
        "ə": "ᵊ ə e",
        "[eo]ː(?!ɐ)": "&ː &+ &",
        "ː": "& &+ &&",
        "ʏ": "y ɨ ø",
        "ç": "ç ɕ çç",
        "x": "x χ",
        "h": "h hh",
    },
    "ko": {
        f"{START}tɕʰ": "ʨʰ~~~~~ ʨʰ~~~~ ʨʰ",
        "tɕʰ": "ʨʰ ʧʰ ʨʰ+ ʧ",
        f"{START}tɕ(?=ɯ)": "ʦ ʨ ʥ ʨʰ",
        f"{START}tɕ(?!{TENSE})": "ʨʰ ʨ ʥ ʧ",
        f"{START}tɕ{TENSE}": "ʨ ʔʨ",
        f"tɕ{TENSE}": "tʨ ʨ ʔʨ",
        "tɕ": "ʨ",
        "dʑ": "ʥ ʤ ʨ",
        "(?<=[sɕ])ʰ": "_ h",
        f"{START}[kpt](?![ʰxç{TENSE}])": "&ʰ~ &ʰ &ʰ~~ &",
        f"{START}[kpts]{TENSE}": "& && ʔ&",
        f"(?<={VOWEL})[kptsɕ]{TENSE}": "&& ʔ& &",
        f"(?<={START}[kpt])[ʰxç]": "ʰ~~~~ ʰ~~~ ʰ",
        "(?<=[kpt])[ʰxç]": "ʰ~~ ʰ ʰ+ˈ",
        f"[kpt]{END}": "&&| && &",
        "[ɭʎ]{2}": "ll l lɾ",
        "[ɭʎ]": "l ll ɻ",
        "[ɦʝɣβɸxç]": "h",
        "ŋ": "ŋ ŋŋ ŋ+",
        f"[nm]{END}": "& &&",
        f"[ʷ{TENSE}]": "",
        "ɥ": "ɥ w",
        "ɰ": "ɯ",
        f"(?<=[mp])ʌ{END}": "ɔ/ɑ ɔ/ʌ ɔ ʌ",
        "ʌ": "ɔ ʌ ɤ ə",
        "o": "oː o ʊ",
        "u": "u uː",
        "ɯ": "ɯ ɨ",
        "[eɛ]": "e ɛ",
        "a": "a ɑ",
    },
}


def ways_of(language: str, pattern: str) -> list[str]:
    """`_` is the way that writes nothing."""
    return RULES[language][pattern].split() or ["_"]


def matches(phonemes: str, language: str) -> Iterator[tuple[str | None, str]]:
    """The word in pieces, each with the pattern that claims it, if any."""
    place = 0
    while place < len(phonemes):
        found = (re.compile(pattern).match(phonemes, place) for pattern in RULES[language])
        match = next(filter(None, found), None)
        piece = match[0] if match else phonemes[place]
        yield (match.re.pattern if match else None), piece
        place += len(piece)


def respell(phonemes: str, language: str, ways: Mapping[str, str] | None = None) -> str:
    """`ways` puts other ways on trial, by their patterns."""

    def written(pattern: str | None, piece: str) -> str:
        if pattern is None:
            return piece
        way = (ways or {}).get(pattern, ways_of(language, pattern)[0])
        return way.replace("_", "").replace("&", piece.replace(TENSE, ""))

    return "".join(written(*match) for match in matches(phonemes, language))


def marked_symbols(spelling: str) -> list[tuple[str, str]]:
    """Each symbol with the marks that follow it."""
    return re.findall(f"(.)({MARK}*)", spelling)
