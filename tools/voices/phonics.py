"""Speaks a letter's sound or a syllable from its phonemes: /m/, never "em" or "muh".

A consonant cannot be voiced alone, and a short vowel said alone turns into the long one. So each
is spoken among other sounds, which are then cut away.
"""

import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import chain, islice

import numpy as np
from scipy.signal import butter, sosfiltfilt

from accents import VOWEL
from clips import LOUDNESS_DB, MS, RATE, committed, decode, encode, fade, faults_of, levelled
from comparison import Comparison
from holding import GRAIN_MS, hold_breath, hold_voice, stretched
from phones import ends_in_release, kind_of
from records import Record
from speech import SilentTake, speak
from takes import DELIVERIES, Delivery

CLEAR_MARGIN = 0.3  # A take this far on its own side ends the search.
MOST_WORDS_CUT = 20
# Each with the lowest pitch of its noise, in hertz.
VOICELESS = {"s": 2000, "f": 1500, "ʃ": 1500, "θ": 1500, "ç": 1500, "x": 250, "h": 400}
OPEN_VOWEL = "[aæɑɐɛə]"  # These colour a consonant least.
BUZZES = {"z": 2000, "ʒ": 1500}
SHORT_VOWELS = {"en": "æɛɪɑʌʊə", "de": "aeiouɛɪɔʊœʏəɐ", "pt": "ɐ"}
POOLED_BREATHS = 8
HISS_QUIETER_DB = 6
STEADY_MS = 70
TRILL_MS = 260
# How long a vowel or syllable lasts once cut out.
SHORT_MS = {"en": 260, "de": 190, "pt": 260}
LONG_MS = 420
# How much of its vowel a stop keeps. An aspirated one is heard by its breath.
ASPIRATED_RELEASE_MS, RELEASE_MS = 15, 45
ALONE = [Delivery("{word}.", 1.45), *DELIVERIES]
SLOWLY = Delivery("{word}.", 1.3)
FIRST, ANYWHERE = range(1), range(8)

Cut = tuple[np.ndarray, slice]  # A clip, and where the sound is in it.


class SoundMaker:
    def __init__(self, language: str, words: dict[str, Record]) -> None:
        self.language = language
        self.words = [(committed(language, key), word.phonemes) for key, word in words.items()]
        self.comparison = Comparison(language, self.words)

    def _spoken(self, line: str, delivery: Delivery) -> Iterator[np.ndarray]:
        try:
            yield levelled(speak(line, self.language, delivery))
        except SilentTake:
            return

    def _from_frames(self, sound: str, frames: list[str]) -> Iterator[Cut]:
        """The sound spoken in each frame, such as "a{}a"."""
        count = len(self.comparison.phones(sound))
        for frame in frames:
            line, first = frame.format(sound), len(self.comparison.phones(frame.split("{")[0]))
            for audio in self._spoken(line, SLOWLY):
                yield audio, self.comparison.cut(audio, line, first, count)

    def _from_words(self, sound: str, places: range, before: str = "") -> Iterator[Cut]:
        """The sound at one of `places` in the app's words, with `before` matching what follows."""
        wanted = self.comparison.phones(sound)
        words = [(audio, line, self.comparison.phones(line)) for audio, line in self.words]
        found = (
            (audio, self.comparison.cut(audio, line, first, len(wanted)))
            for first in places
            for audio, line, phones in words
            if phones[first : first + len(wanted)] == wanted
            and re.match(before, "".join(phones[first + len(wanted) :]))
        )
        return islice(found, MOST_WORDS_CUT)

    def _steady(self, consonant: str) -> Iterator[np.ndarray]:
        # A voiced consonant changes its sound before anything but a vowel.
        in_words = self._from_words(consonant, ANYWHERE, "" if consonant in VOICELESS else VOWEL)
        longest_first = sorted(in_words, key=lambda cut: cut[1].start - cut[1].stop)
        frames = ["ˈa{}+ˈa", "{}ˈa", "ˈe{}+ˈe", "ˈo{}+ˈo", "ˈi{}+ˈi"]
        for audio, span in chain(longest_first, self._from_frames(consonant, frames)):
            middle, reach = (span.start + span.stop) // 2, STEADY_MS * MS // 2
            steady = audio[max(span.start, middle - reach) : min(span.stop, middle + reach)]
            if len(steady) >= (GRAIN_MS + 8) * MS:
                yield steady

    def _held(self, consonant: str) -> Iterator[np.ndarray]:
        if consonant in VOICELESS:
            # One breath is too short to show its spectrum, so several are pooled first.
            pooled = np.concatenate(list(islice(self._steady(consonant), POOLED_BREATHS)))
            for steady in chain([pooled], self._steady(consonant)):
                held = hold_breath(steady, VOICELESS[consonant])
                yield levelled(fade(held, 12, 140), LOUDNESS_DB - HISS_QUIETER_DB)
        elif (
            consonant in BUZZES
        ):  # Held long, Kokoro's own loses its voice, so a hum goes under it.
            low = butter(4, 450, fs=RATE, output="sos")
            hum = sosfiltfilt(low, hold_voice(next(self._steady("m"))))
            for steady in self._steady(consonant):
                yield levelled(fade(hum + 0.7 * hold_breath(steady, BUZZES[consonant]), 12, 140))
        else:
            for steady in self._steady(consonant):
                yield levelled(fade(hold_voice(steady), 12, 140))

    def _released(self, stop: str) -> Iterator[np.ndarray]:
        is_aspirated = stop in ("tʃ", "ts") or (self.language == "en" and stop in "ptk")
        release = (ASPIRATED_RELEASE_MS if is_aspirated else RELEASE_MS) * MS
        cuts = chain(
            self._from_words(stop, FIRST, OPEN_VOWEL),
            self._from_frames(stop, ["{}ˈa", "{}ˈɛ", "{}ˈapa", "{}ˈɔ"]),
            self._from_words(stop, FIRST, f"(?!{OPEN_VOWEL}){VOWEL}"),
        )
        for audio, span in cuts:
            burst = fade(audio[: span.stop + release], 1, 18)
            yield levelled(np.pad(burst, (0, 60 * MS)), LOUDNESS_DB - 2)

    def _sung(self, sound: str) -> Iterator[np.ndarray]:
        """A vowel, or a syllable."""
        if self.language not in ("zh", "ja", "ko"):
            sound = re.sub(f"({VOWEL})", r"ˈ\1", sound, count=1)
        is_short = re.fullmatch(f"ˈ[{SHORT_VOWELS.get(self.language, ' ')}]", sound)
        is_timed = is_short or sound.endswith("ː")
        for delivery in [] if is_short else ALONE:
            for audio in self._spoken(sound, delivery):
                yield levelled(stretched(audio, LONG_MS + 60)) if is_timed else audio
        if self.language == "zh":  # A tone is only whole in a syllable said alone.
            return
        cuts = chain(
            self._from_frames(sound, ["{}p", "{}t", "{}pa", "{}ta", "{}k"]),
            self._from_words(sound, ANYWHERE),
        )
        for audio, span in cuts:
            if span.stop - span.start >= STEADY_MS * MS:
                ms = SHORT_MS[self.language] if is_short else LONG_MS
                yield levelled(fade(stretched(audio[span], ms), 8, ms // 4))

    def takes(self, sound: str) -> Iterator[np.ndarray]:
        phones = self.comparison.phones(sound)
        if any(kind_of(phone) == "vowel" for phone in phones):
            yield from self._sung(sound)
        elif ends_in_release(phones):
            yield from self._released(sound)
        elif sound == "r":  # A trill is its beats, so it is kept whole.
            frames = self._from_frames(sound, ["ˈa{}+++ˈa", "ˈa{}++ˈa", "ˈe{}++ˈe"])
            for audio, span in chain(frames, self._from_words(sound, ANYWHERE)):
                yield levelled(fade(audio[span][: TRILL_MS * MS], 15, 60))
        elif len(phones) > 1:
            frames = self._from_frames(sound, ["ˈa{}", "ˈɛ{}", "ˈɔ{}", "ˈa{}+ˈa"])
            for audio, span in chain(self._from_words(sound, ANYWHERE), frames):
                yield levelled(fade(audio[span], 10, 40), LOUDNESS_DB - HISS_QUIETER_DB)
        else:
            yield from self._held(sound)

    def choose(self, record: Record) -> tuple[Record, bytes]:
        """The first take that is clearly the right sound, or else the clearest."""
        tried = []
        for number, audio in enumerate(self.takes(record.phonemes), 1):
            mp3 = encode(audio)
            if not faults_of(decode(mp3)):
                verdict = self.comparison.verdict(decode(mp3), record.phonemes)
                margin = verdict.margin if verdict else 1
                tried.append((margin, number, mp3))
                if margin >= CLEAR_MARGIN:
                    break
        margin, number, mp3 = max(tried)
        return replace(record, take=number, passed=margin > 0), mp3

    def is_wrong(self, key: str, record: Record) -> bool:
        verdict = self.comparison.verdict(committed(self.language, key), record.phonemes)
        return verdict is not None and verdict.margin <= 0
