import numpy as np

from examples import Examples

WORDS = ["ki", "ke", "kil", "ku", "ko", "kul", "aka", "ika", "oka", "ti"]


def words_like(phone: str, syllable: str, place: int) -> list[str] | None:
    examples = Examples()
    for number, word in enumerate(WORDS):
        examples.add(list(word), [np.array([number])] * len(word))
    found = examples.like(phone, list(syllable), place)
    return None if found is None else [WORDS[number] for (number,) in found]


def test_a_consonant_is_compared_with_those_before_a_like_vowel() -> None:
    assert words_like("k", "ke", 0) == ["ki", "ke", "kil"]
    assert words_like("k", "kɔ", 0) == ["ku", "ko", "kul"]


def test_a_like_vowel_counts_for_more_than_starting_a_word() -> None:
    assert words_like("k", "ka", 0) == ["aka", "ika", "oka"]


def test_a_lone_consonant_is_compared_with_all_that_start_a_word() -> None:
    assert words_like("k", "k", 0) == WORDS[:6]


def test_a_vowel_is_compared_with_all_of_its_kind() -> None:
    assert words_like("i", "i", 0) == ["ki", "kil", "ika", "ti"]


def test_a_rare_or_unknown_sound_has_no_examples() -> None:
    assert words_like("t", "ti", 0) is None
    assert words_like("z", "zi", 0) is None
