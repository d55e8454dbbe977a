from dataclasses import replace

import pytest

from accents import respell
from paths import LANGUAGES
from records import Record, read_records
from speakers import SPEAKERS


def test_a_clip_is_stale_when_what_it_was_made_from_changes() -> None:
    wanted = Record("pig", "pˈɪɡ", "pˈɪɡ", "af_heart")
    assert replace(wanted, take=3, passed=True) == wanted
    assert replace(wanted, speaker="af_bella") != wanted
    assert replace(wanted, symbols="pˈiɡ") != wanted


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_clip_is_by_the_speaker_of_its_language(language: str) -> None:
    speakers = {record.speaker for record in read_records(language).values()}
    assert speakers == {SPEAKERS[language].name}


@pytest.mark.parametrize("language", sorted(set(LANGUAGES) - {"zh"}))  # Pinyin has no rules.
def test_no_clip_has_sounds_of_its_own(language: str) -> None:
    for record in read_records(language).values():
        assert record.symbols == respell(record.phonemes, language)


@pytest.mark.parametrize(
    ("text", "written"),
    [("车 che1", "车"), ("你好！", "你好"), ("잘 자요.", "잘 자요"), ("a b1", "a b1")],
)
def test_a_record_is_written_without_its_pinyin_or_closing_mark(text: str, written: str) -> None:
    assert Record(text, "", "", "").written == written
