from transcripts import words_heard


def heard(transcript: str, words: list[str], language: str = "en") -> list[bool]:
    return words_heard(transcript, len(words), language, lambda text, n: text == words[n])


def test_a_miss_does_not_hide_the_words_after_it() -> None:
    assert heard("cat, dug up, fire truck.", ["cat", "dog", "fire truck"]) == [True, False, True]


def test_part_of_a_word_is_not_the_word() -> None:
    assert heard("carpet", ["car"]) == [False]
    assert heard("きつね、ねこ", ["き", "ねこ"], "ja") == [False, True]


def test_one_piece_counts_for_one_word() -> None:
    assert sum(heard("flower", ["flower", "flower"])) == 1


def test_words_out_of_order_do_not_all_count() -> None:
    assert sum(heard("dog cat", ["cat", "dog"])) == 1


def test_chinese_with_no_breaks_is_split_by_character() -> None:
    assert heard("苹果小毛火车", ["苹果", "小猫", "火车"], "zh") == [True, False, True]


def test_an_empty_transcript_holds_nothing() -> None:
    assert heard("", ["cat", "dog"]) == [False, False]
