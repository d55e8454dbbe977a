import numpy as np

from alignment import Aligner, Utterance
from margins import margin_of
from phones import are_neighbours, ends_in_release, has_burst, phones_of


def test_marks_stay_with_their_sound() -> None:
    assert phones_of("tsvˈaɪ", "de") == ["ts", "v", "aɪ"]
    assert phones_of("tɕʰik͈i", "ko") == ["tɕʰ", "i", "k͈", "i"]
    assert phones_of("pˈɛ̃", "fr") == ["p", "ɛ̃"]


def test_neighbours_are_what_a_child_could_confuse() -> None:
    assert are_neighbours("ɪ", "i") and are_neighbours("p", "b") and are_neighbours("s", "ʃ")
    assert not (are_neighbours("m", "s") or are_neighbours("a", "a") or are_neighbours("a", "k"))


def test_only_a_lone_stop_keeps_a_release() -> None:
    assert ends_in_release(["b"]) and ends_in_release(["k", "w"])
    assert not any(map(ends_in_release, (["b", "a"], ["k", "s"], ["m"])))


def test_short_i_said_as_ee_falls_on_the_wrong_side() -> None:
    chance = np.random.default_rng(0)
    pig, sheep = (chance.normal(hertz, (40, 120), (12, 2)) for hertz in ((620, 2330), (310, 2980)))
    wrong, right = (margin_of(np.array(said), pig, sheep) for said in ((380, 3060), (600, 2350)))
    assert wrong and right and wrong < 0 < right


def test_a_pair_that_the_words_do_not_part_gives_no_verdict() -> None:
    one, other = np.random.default_rng(0).normal(size=(2, 60, 2))
    assert margin_of(one[0], one, other) is None


def test_the_aligner_finds_edges_that_it_was_never_told() -> None:
    chance = np.random.default_rng(0)
    sounds = dict(zip("_aimst", 4 * np.eye(6), strict=True))

    def say(word: str, lengths: list[int]) -> Utterance:
        frames = np.repeat([sounds[phone] for phone in f"_{word}_"], [5, *lengths, 5], axis=0)
        return frames + chance.normal(0, 0.3, frames.shape), list(word)

    words = ["".join(chance.permutation(list("aimst"))[:3]) for _ in range(80)]
    aligner = Aligner([say(word, list(chance.integers(8, 20, 3))) for word in words])
    edges = [span.stop for span in aligner.spans(*say("sam", [25, 8, 16]))]
    assert np.abs(np.subtract(edges, [30, 38, 54])).max() <= 2


def test_a_stop_and_an_affricate_have_a_burst() -> None:
    assert all(map(has_burst, ["k͈", "b", "tʃ", "ꭧʰ"]))
    assert not any(map(has_burst, ["s", "m", "a"]))


def test_mandarin_keeps_the_vowel_of_men_apart_from_that_of_meng() -> None:
    assert phones_of("mə↗n", "zh") == ["m", "ə", "n"]
    assert phones_of("mə↗ŋ", "zh") == ["m", "ɤ", "ŋ"]
