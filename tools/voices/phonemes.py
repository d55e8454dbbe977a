"""Spelling to phonemes: IPA for most languages, numbered pinyin for Chinese."""

import re
from functools import cache

from ko_pron import romanise
from misaki.cutlet import Cutlet
from misaki.espeak import EspeakG2P
from pypinyin import Style, lazy_pinyin

ESPEAK_VOICES = {"en": "en-us", "pt": "pt-br", "es": "es-419", "fr": "fr-fr", "de": "de"}


@cache
def _espeak(language: str) -> EspeakG2P:
    return EspeakG2P(ESPEAK_VOICES[language])


@cache
def japanese() -> Cutlet:
    return Cutlet()


def _korean(word: str) -> str:
    first_variant = romanise(word, "ipa").split("]")[0]
    # The marks for fine vowel height, unreleased stops and ties only hinder reading.
    return re.sub("[\u031e\u0320\u0339\u031a\u0361]", "", first_variant)


def to_phonemes(text: str, language: str) -> str:
    words = re.sub(r"[^\w'’]+", " ", text).strip()
    if not words:
        return ""
    if language == "zh":
        return " ".join(
            lazy_pinyin(words.split(), Style.TONE3, neutral_tone_with_five=True, tone_sandhi=True)
        )
    if language == "ko":
        return " ".join(_korean(w) if re.fullmatch("[가-힣]+", w) else w for w in words.split())
    if language == "ja":
        return " ".join(japanese()(word)[0].replace(" ", "") for word in words.split())
    spoken = " ".join(_espeak(language).backend.phonemize([words]))
    # espeak-ng has no symbol for the German vowel in "Turm".
    return re.sub(r"[\^-]", "", spoken).replace("??", "ʊɐ").strip()
