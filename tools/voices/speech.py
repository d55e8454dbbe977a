"""Speaks one take of a word."""

import re
from collections.abc import Mapping
from functools import cache

import numpy as np

import kokoro
from accents import MARK, marked_symbols, respell
from aspiration import aspirated
from clips import MS, fade, sounding
from melody import MELODIES
from phonemes import pinyin_to_ipa, to_phonemes
from speakers import SPEAKERS, Speaker
from takes import Delivery

AUDIBLE_ENERGY = -1.0
VOWEL_ENERGY = 5.0
HELD = 1.6
FRAME_MS = 25
BURST_DB = -30
# Everyday sentences with a good spread of each language's sounds.
SENTENCES = {
    "en": "Today the little children found a big yellow box. Please show me what you have.",
    "pt": "Hoje as crianças acharam uma caixa bonita no jardim. Por favor diga o que você tem.",
    "es": "Hoy los niños encontraron una caja bonita en el jardín. Dime qué tienes tú.",
    "fr": "Ce matin les enfants ont trouvé une jolie boîte. Dis-moi ce que tu as vu au parc.",
    "de": "Heute haben die Kinder eine schöne Kiste gefunden. Sag mir doch was du da hast.",
    "zh": "今天孩子们在花园里找到一个盒子. 请告诉我你有什么.",
    # Words are voiced against its average, so its open vowels keep ㅗ, ㅜ and ㅡ close.
    "ko": "엄마가 아까 마당에서 커다란 상자 하나 찾았어. 뭐가 있나 어서 가서 말해 봐.",
    "ja": "今日子供たちは庭できれいな箱を見つけました. 何があるか教えてね.",
}


class SilentTake(ValueError):
    """In some carriers a very short word gets no pitch, and so no sound."""


def symbols_of(phonemes: str, language: str, ways: Mapping[str, str] | None = None) -> str:
    return respell(pinyin_to_ipa(phonemes) if language == "zh" else phonemes, language, ways)


@cache
def _clauses(language: str) -> dict[str, str]:
    texts = SENTENCES[language].split(". ")
    said = (symbols_of(to_phonemes(text, language), language) for text in texts)
    first, second = (re.sub(MARK, "", clause) for clause in said)
    return {"first": first, "second": second}


def sentence(language: str) -> str:
    return "{first}. {second}.".format(**_clauses(language))


def speak(
    phonemes: str,
    language: str,
    delivery: Delivery,
    speaker: Speaker | None = None,
    ways: Mapping[str, str] | None = None,
) -> np.ndarray:
    """Only fit.py names a speaker or ways of its own."""
    speaker = speaker or SPEAKERS[language]
    symbols = marked_symbols(symbols_of(phonemes, language, ways))
    word = "".join(symbol for symbol, _ in symbols)
    before, after = (part.format(**_clauses(language)) for part in delivery.carrier.split("{word}"))
    line = before + word + after
    reading = kokoro.read(line, speaker, len(line) - 1)
    other = "".join(marks.partition("/")[2][:1] or symbol for symbol, marks in symbols)
    if other != word:
        reading.sounds += kokoro.read(before + other + after, speaker, len(line) - 1).sounds
        reading.sounds /= 2

    first = len(before) + 1
    last = first + len(word) - 1
    frames = reading.frames.copy()
    frames[first:last] *= delivery.stretch
    frames[first : last + 1] *= [HELD ** marks.count("+") for _, marks in symbols]
    frames = np.maximum(1, frames.round()).astype(int)
    breaths = {at: marks.count("~") for at, (_, marks) in enumerate(symbols, first) if "~" in marks}
    for at, length in breaths.items():  # The breath must not eat the vowel.
        frames[at] = max(frames[at], length + 1 - frames[at - 1])
    starts = 2 * (np.cumsum(frames) - frames)
    pitch, energy = kokoro.intone(reading, frames)

    def quietest(start: int, stop: int) -> int:
        return start + int(np.argmin(energy[start:stop]))

    start = quietest(starts[max(0, first - 3)], starts[first]) if before else 0
    stop = quietest(starts[last] + 2, starts[last + 3]) if len(after) > 2 else len(energy)
    audible = start + np.flatnonzero(energy[start:stop] > AUDIBLE_ENERGY)
    start, stop = max(start, audible[0] - 6) // 2, min(stop, audible[-1] + 8) // 2
    is_shut = "|" in symbols[-1][1]
    if is_shut:
        stop = quietest(starts[max(first, last - 2)] + 2, starts[last] + 1) // 2 + 1
    pitch, energy = pitch[2 * start : 2 * stop], energy[2 * start : 2 * stop]
    if language in MELODIES:
        end = np.flatnonzero(energy > min(VOWEL_ENERGY, energy.max() - 2))[-1]
        pitch = MELODIES[language](pitch, phonemes, starts[first:] - 2 * start, end)
    sounds = reading.sounds.repeat(frames, axis=2)[:, :, start:stop]
    audio = kokoro.voice(sounds, pitch, energy, sentence(language), speaker)
    if not np.isfinite(audio).all():
        raise SilentTake(phonemes)
    for at, length in breaths.items():
        burst = ((starts[at - 1] - 1) / 2 - start) * FRAME_MS * MS
        burst = sounding(audio, BURST_DB)[0] if at == first + 1 else int(burst)
        audio = aspirated(audio, burst, length * FRAME_MS)
    return fade(audio, 1, FRAME_MS) if is_shut else audio
