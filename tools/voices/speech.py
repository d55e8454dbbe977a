"""Speaks one take of a word."""

from dataclasses import dataclass
from functools import cache

import numpy as np

import kokoro
from accents import respell
from melody import MELODIES
from phonemes import to_phonemes

AUDIBLE_ENERGY = -1.0
VOWEL_ENERGY = 5.0
# Everyday sentences with a good spread of each language's sounds.
SENTENCES = {
    "en": "Today the little children found a big yellow box. Please show me what you have.",
    "pt": "Hoje as crianças acharam uma caixa bonita no jardim. Por favor diga o que você tem.",
    "es": "Hoy los niños encontraron una caja bonita en el jardín. Dime qué tienes tú.",
    "fr": "Ce matin les enfants ont trouvé une jolie boîte. Dis-moi ce que tu as vu au parc.",
    "de": "Heute haben die Kinder eine schöne Kiste gefunden. Sag mir doch was du da hast.",
    "zh": "今天孩子们在花园里找到一个盒子. 请告诉我你有什么.",
    "ko": "오늘 아이들이 마당에서 예쁜 상자를 찾았어요. 무엇이 있는지 말해 주세요.",
    "ja": "今日子供たちは庭できれいな箱を見つけました. 何があるか教えてね.",
}


class SilentTake(ValueError):
    """In some carriers a very short word gets no pitch, and so no sound."""


@dataclass(frozen=True)
class Take:
    voice: str
    carrier: str = "{word}."  # May also hold {first} and {second}, which are read but not voiced.
    stretch: float = 1.0
    semitones: float = 0
    # What is said for each symbol of the word, and for how long against its usual length.
    symbols: tuple[tuple[str, float], ...] = ()


@cache
def _clauses(language: str) -> dict[str, str]:
    texts = SENTENCES[language].split(". ")
    first, second = (respell(to_phonemes(text, language), language) for text in texts)
    return {"first": first, "second": second}


def sentence(language: str) -> str:
    return "{first}. {second}.".format(**_clauses(language))


def speak(phonemes: str, language: str, take: Take) -> np.ndarray:
    symbols = take.symbols or [(symbol, 1.0) for symbol in respell(phonemes, language)]
    word = "".join(said for said, _ in symbols)
    before, after = (part.format(**_clauses(language)) for part in take.carrier.split("{word}"))
    line = before + word + after
    reading = kokoro.read(line, take.voice, len(line) - 1)

    first = len(before) + 1
    last = first + len(word) - 1
    frames = reading.frames.copy()
    frames[first:last] *= take.stretch
    frames[first : last + 1] *= [length for said, length in symbols for _ in said]
    frames = np.maximum(1, frames.round()).astype(int)
    starts = 2 * (np.cumsum(frames) - frames)
    pitch, energy = kokoro.intone(reading, frames)

    def quietest(start: int, stop: int) -> int:
        return start + int(np.argmin(energy[start:stop]))

    start = quietest(starts[max(0, first - 3)], starts[first]) if before else 0
    stop = quietest(starts[last] + 2, starts[last + 3]) if len(after) > 2 else len(energy)
    audible = start + np.flatnonzero(energy[start:stop] > AUDIBLE_ENERGY)
    start, stop = max(start, audible[0] - 6) // 2, min(stop, audible[-1] + 8) // 2
    pitch, energy = pitch[2 * start : 2 * stop], energy[2 * start : 2 * stop]
    if language in MELODIES:
        end = np.flatnonzero(energy > min(VOWEL_ENERGY, energy.max() - 2))[-1]
        pitch = MELODIES[language](pitch, phonemes, starts[first:] - 2 * start, end)
    pitch = pitch * np.float32(2 ** (take.semitones / 12))
    sounds = reading.sounds.repeat(frames, axis=2)[:, :, start:stop]
    audio = kokoro.voice(sounds, pitch, energy, sentence(language), take.voice)
    if not np.isfinite(audio).all():
        raise SilentTake(phonemes)
    return audio
