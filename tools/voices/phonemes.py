"""Spelling to phonemes: IPA for most languages, numbered pinyin for Chinese."""

import re
from functools import cache

import jaconv
from ko_pron import romanise
from misaki.cutlet import Cutlet
from misaki.espeak import EspeakG2P
from misaki.zh import ZHG2P
from pypinyin import Style, lazy_pinyin

from corrections import corrected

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
        # In katakana a first は or へ is read as a beat, not as a particle.
        words = re.sub(r"\b[はへ]", lambda kana: jaconv.hira2kata(kana[0]), words)
        return " ".join(japanese()(word)[0].replace(" ", "") for word in words.split())
    return corrected(" ".join(_espeak(language).backend.phonemize([words])), language)


def pinyin_to_ipa(pinyin: str) -> str:
    return "".join(map(ZHG2P.py2ipa, pinyin.split())).replace("\u032f", "")


def sound_phonemes(sound: str, language: str) -> str:
    """src/i18n/phonics holds IPA, or a syllable as it is written."""
    if language == "zh":
        return sound.split()[1]
    if language == "ja":
        return "ɴ" if sound == "ん" else to_phonemes(jaconv.hira2kata(sound), language)
    return to_phonemes(sound, language) if language == "ko" else sound
