import pytest

from accents import RULES, marked_symbols, matches, respell, ways_of
from corrections import corrected
from paths import LANGUAGES, TOOL, play_words, read_table


def test_english_diphthongs_and_affricates_become_single_symbols() -> None:
    assert respell("tʃˈaɪld", "en") == "ʧˈIld"


def test_a_rule_never_rewrites_what_another_wrote() -> None:
    assert respell("ɐ", "de", {"ɐ": "ə", "ə": "e"}) == "ə"


def test_a_way_can_repeat_its_match_or_write_nothing() -> None:
    assert respell("ko", "ko", {"o": "&&"}).endswith("oo")
    assert respell("ko", "ko", {"o": "_"}) == respell("k", "ko", {"[kpt](?![^ ])": "&"})


def test_portuguese_keeps_a_nasal_a_apart_from_a_reduced_one() -> None:
    assert respell("kˈɐ̃mɐ", "pt") == "kˈɐ̃mæ"


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_word_is_the_sum_of_its_pieces(language: str) -> None:
    for word in read_table(TOOL / "phonemes" / f"{language}.json").values():
        assert "".join(piece for _, piece in matches(word, language)) == word


@pytest.mark.parametrize("language", LANGUAGES)
def test_no_rule_lists_a_way_twice(language: str) -> None:
    for pattern in RULES[language]:
        ways = ways_of(language, pattern)
        assert len(set(ways)) == len(ways)


@pytest.mark.parametrize(
    ("espeak", "dictionary"),
    [("ˈaʊtoː", "ˈaʊto"), ("kˈuː", "kˈuː"), ("tˈyːɾ", "tˈyːɐ"), ("ʃvˈeːrɜ", "ʃvˈeːʁɐ")],
)
def test_german_is_put_as_the_dictionaries_have_it(espeak: str, dictionary: str) -> None:
    assert corrected(espeak, "de") == dictionary


@pytest.mark.parametrize(
    ("language", "text", "phonemes"),
    [
        ("ja", "けいと", "keito"),
        ("ja", "はね", "hane"),
        ("fr", "pieuvre", "pjˈœvʁ"),
        ("pt", "cama", "kˈɐ̃mɐ"),
        ("de", "Auto", "ˈaʊto"),
        ("de", "Elefant", "elefˈant"),
    ],
)
def test_corrected_words_stay_corrected(language: str, text: str, phonemes: str) -> None:
    table = read_table(TOOL / "phonemes" / f"{language}.json")
    said = {table[key] for key, word in play_words(language).items() if word == text}
    assert said <= {phonemes}


def test_marks_belong_to_the_symbol_before_them() -> None:
    assert marked_symbols("kʰ~~a+p|") == [("k", ""), ("ʰ", "~~"), ("a", "+"), ("p", "|")]


def test_only_a_mandarin_words_first_aspirate_is_given_breath() -> None:
    symbols = marked_symbols(respell("pʰau↘pʰau", "zh"))
    assert [place for place, (_, marks) in enumerate(symbols) if marks] == [1]


def test_korean_stops_have_three_lengths_of_breath() -> None:
    tense, lax, aspirated = (respell(word, "ko").count("~") for word in ("t͈aɭ", "taɭ", "tʰaɭ"))
    assert 0 == tense < lax < aspirated
