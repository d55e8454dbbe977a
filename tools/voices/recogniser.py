"""Whisper, which is told the language and nothing else. It hears words in lists, with pauses."""

import math
import re
from dataclasses import dataclass
from functools import cache

import ctranslate2
import numpy as np
from faster_whisper.feature_extractor import FeatureExtractor
from scipy.signal import resample_poly
from tokenizers import Tokenizer

import whisper_model
from clips import MS, RATE
from paths import CACHE, SYLLABIC

CHOOSER = "openai/whisper-small"  # Fits the speakers and chooses takes.
JUDGE = "openai/whisper-large-v3-turbo"  # Only reports.

WHISPER_RATE = 16_000
OWN_WINDOW = 30  # Seconds.
PAUSE_MS = 500
MOST_TOKENS_A_WORD = 12
LONGEST_TEXT = 448
WHISPERS_OWN_BANS = -1


@cache
def _load(name: str) -> tuple[ctranslate2.models.Whisper, Tokenizer]:
    folder = CACHE / name
    if not folder.exists():
        whisper_model.convert(name, folder)
    model = ctranslate2.models.Whisper(str(folder), compute_type="int8", intra_threads=1)
    return model, whisper_model.tokenizer(name)


@cache
def _banned_tokens(name: str, language: str) -> list[int]:
    """Given lone words Whisper often writes English whatever it was told, unless it cannot."""
    if language not in SYLLABIC:
        return [WHISPERS_OWN_BANS]
    tokenizer = _load(name)[1]
    words = range(tokenizer.token_to_id("<|endoftext|>"))
    return [WHISPERS_OWN_BANS, *(t for t in words if re.search("[A-Za-z]", tokenizer.decode([t])))]


@dataclass
class Hearing:
    """One list of clips, as one recogniser took it in."""

    name: str
    language: str
    count: int
    seconds: int
    encoded: ctranslate2.StorageView

    def _task(self) -> list[int]:
        names = ["<|startoftranscript|>", f"<|{self.language}|>", "<|transcribe|>"]
        return [_load(self.name)[1].token_to_id(name) for name in names]

    def transcript(self) -> str:
        model, tokenizer = _load(self.name)
        (result,) = model.generate(
            self.encoded,
            [[*self._task(), tokenizer.token_to_id("<|notimestamps|>")]],
            beam_size=1,
            # Whisper keeps half of the length for a prompt.
            max_length=min(LONGEST_TEXT, 2 * MOST_TOKENS_A_WORD * self.count),
            suppress_tokens=_banned_tokens(self.name, self.language),
        )
        return tokenizer.decode(result.sequences_ids[0]).strip()

    def taken_for_language(self) -> float:
        (chances,) = _load(self.name)[0].detect_language(self.encoded)
        return dict(chances)[f"<|{self.language}|>"]

    def likelihoods(self, texts: list[str]) -> list[float]:
        """For each word, the log of the chance that it is written after those before it."""
        model, tokenizer = _load(self.name)
        words = [tokenizer.encode(f" {text},", add_special_tokens=False).ids for text in texts]
        tokens = [token for word in words for token in word]
        (aligned,) = model.align(self.encoded, self._task(), [tokens], 100 * self.seconds)
        chances = iter(np.log(np.maximum(aligned.text_token_probs, 1e-9)))
        return [float(sum([next(chances) for _ in word][:-1])) for word in words]


def listen(name: str, clips: list[np.ndarray], language: str, seconds: int = 0) -> Hearing:
    """Unless `seconds` is given the window is cut to the list, which costs less than half."""
    pause = np.zeros(PAUSE_MS * MS, np.float32)
    joined = np.concatenate([part for clip in clips for part in (pause, clip)])
    audio = resample_poly(joined, WHISPER_RATE, RATE)
    seconds = seconds or math.ceil(len(audio) / WHISPER_RATE) + 2
    padded = np.pad(audio, (0, seconds * WHISPER_RATE - len(audio)))
    model = _load(name)[0]
    features = FeatureExtractor(feature_size=model.n_mels)(padded, padding=0)[None]
    encoded = model.encode(ctranslate2.StorageView.from_array(np.ascontiguousarray(features)))
    return Hearing(name, language, len(clips), seconds, encoded)
