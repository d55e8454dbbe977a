"""Decides whether a transcript is the intended word. Homophones count; near misses do not."""

import re
import unicodedata
from functools import cache
from itertools import islice, product

import cn2an
import jaconv
from num2words import num2words
from pypinyin import Style, lazy_pinyin, pinyin

from phonemes import japanese, to_phonemes

MOST_READINGS = 64
KANA_VOWELS = {
    "ア": "アカガサザタダナハバパマヤャラワァ",
    "イ": "イキギシジチヂニヒビピミリィ",
    "ウ": "ウクグスズツヅヌフブプムユュルゥ",
    "エイ": "エケゲセゼテデネヘベペメレェ",
    "オウ": "オコゴソゾトドノホボポモヨョロォ",
}


def _letters(text: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def _beats(kana: str) -> str:
    """One spelling for each long vowel, and for the kana that sound alike."""
    kana = jaconv.hira2kata(kana).translate(str.maketrans("ヅヂヲ", "ズジオ"))
    for vowels, beats in KANA_VOWELS.items():
        kana = re.sub(f"(?<=[{beats}])[{vowels}]", "ー", kana)
    return kana


@cache
def _readings(text: str, language: str) -> set[str]:
    """Every way in which the written text can be said."""
    if language == "zh":
        characters = _letters(cn2an.transform(text, "an2cn"))
        options = pinyin(characters, Style.TONE3, heteronym=True, neutral_tone_with_five=True)
        return {" ".join(reading) for reading in islice(product(*options), MOST_READINGS)}
    if language in ("ja", "ko"):
        text = re.sub(r"\d+", lambda n: num2words(int(n[0][:9]), lang=language), _letters(text))
    if language == "ja":
        tagger = japanese().tagger
        parses = tagger.nbestToNodeList(text, 12) if re.search("[一-鿿]", text) else []
        kana = ["".join(word.feature.kana or word.surface for word in parse) for parse in parses]
        return {_beats(reading) for reading in [text, *kana]}
    sounds = re.sub("[ˈˌ ]", "", to_phonemes(text, language))
    if language == "ko":  # Today's Korean has merged ㅐ with ㅔ, and lost vowel length.
        sounds = sounds.replace("ɛ", "e").replace("ø", "we").replace("ː", "")
    return {sounds}


def is_word(heard: str, key: str, text: str, phonemes: str, language: str) -> bool:
    if _letters(heard) == _letters(text) or key == f"number_{_letters(heard)}":
        return True
    readings = _readings(heard, language)
    if language != "zh":
        return bool(readings & _readings(text, language))
    # Tones must agree, except on a syllable that has none. A transcript shows them as they are
    # before they change each other in speech.
    unchanged = " ".join(lazy_pinyin(_letters(text), Style.TONE3, neutral_tone_with_five=True))
    pattern = f"{phonemes}|{unchanged}".replace("5", r"\d")
    return any(re.fullmatch(pattern, reading) for reading in readings)
