"""Takes of a vowel or a syllable: said alone, said among other sounds, or cut from a word."""

import re
from collections.abc import Iterator
from itertools import zip_longest

import numpy as np

from accents import VOWEL
from clips import MS, fade, levelled
from cutting import ANYWHERE, Cut, Cutter
from holding import stretched
from paths import SYLLABIC
from phones import kind_of
from takes import Delivery, deliveries_for

SHORT_VOWELS = {"en": "æɛɪɑʌʊə", "de": "aeiouɛɪɔʊœʏəɐ", "pt": "ɐ"}
# How long a vowel or syllable lasts once cut out.
SHORT_MS = {"en": 260, "de": 190, "pt": 260}
LONG_MS = 420
SHORTEST_CUT_MS = 70
DRAWN_OUT = Delivery("{word}.", 1.45)
CLOSED_FRAMES = ["{}p", "{}t", "{}pa", "{}ta", "{}k"]
# Kokoro slurs the first consonant of an utterance, so these put a syllable before it.
OPEN_FRAMES = ["a{}", "a {}", "i{}", "o {}"]
# The first syllable of a longer word has the pitch that tells ㄱ from ㅋ and ㄲ.
KOREAN_FRAMES = [
    "{}ɡa",
    "{}ha",
    "{}ba",
    "a{}ɡa",
    "{}ɡʌ",
    "{}dɯ",
    "{}ɡɯɾo",
    "ʌ{}ba",
    "{}kʰa",
    "{}hʌ",
]
MANDARIN_FRAMES = [
    *("ta1 {}", "shuo1 {}", "yi1 {}", "kan4 {}", "du2 {}", "zhe4 ge5 {}"),
    *("{} ba1", "{} da4", "ta1 {} ba1", "{} gua1", "kan4 {} da4", "{} se4", "hong2 {}"),
]


def _lengthened(cutter: Cutter, sound: str, cuts: Iterator[Cut], ms: int) -> Iterator[np.ndarray]:
    """Only the vowel grows: a longer burst would be heard as another consonant."""
    kinds = [kind_of(phone) for phone in cutter.comparison.phones(sound)]
    for audio, span in cuts:
        piece = audio[span]
        if len(piece) >= SHORTEST_CUT_MS * MS:
            onset = kinds.index("vowel")
            start = cutter.comparison.cut(piece, sound, onset, 1).start if onset else 0
            longer = stretched(piece, ms, min(start, len(piece) * 2 // 3))
            yield levelled(fade(longer, 2 if onset else 8, ms // 4))


def _in_turn(*sources: Iterator[np.ndarray]) -> Iterator[np.ndarray]:
    return (take for takes in zip_longest(*sources) for take in takes if take is not None)


def syllable_takes(cutter: Cutter, sound: str) -> Iterator[np.ndarray]:
    language = cutter.language
    if language not in SYLLABIC:
        sound = re.sub(f"({VOWEL})", r"ˈ\1", sound, count=1)
    # Said alone or last, a short vowel turns into the long one.
    is_short = re.fullmatch(f"ˈ[{SHORT_VOWELS.get(language, ' ')}]", sound)
    alone = (
        levelled(stretched(audio, LONG_MS + 60)) if sound.endswith("ː") else audio
        for delivery in ([] if is_short else [DRAWN_OUT, *deliveries_for(language)])
        for audio in cutter.spoken(sound, delivery)
    )
    if language == "zh":
        cuts = cutter.from_endings(sound), cutter.from_frames(sound, MANDARIN_FRAMES)
    elif language == "ko":
        framed = cutter.from_frames(sound, KOREAN_FRAMES, deliveries_for(language)[0])
        cuts = cutter.from_words(sound, ANYWHERE), framed
    else:
        frames = CLOSED_FRAMES if is_short else OPEN_FRAMES + CLOSED_FRAMES
        cuts = cutter.from_words(sound, ANYWHERE), cutter.from_frames(sound, frames)
    ms = SHORT_MS[language] if is_short else LONG_MS
    return _in_turn(alone, *(_lengthened(cutter, sound, found, ms) for found in cuts))
