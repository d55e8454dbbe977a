"""Transcribes a clip with whisper-small, which is told the language and nothing else."""

import hashlib
import re
from functools import cache, lru_cache
from itertools import takewhile

import ctranslate2
import numpy as np
from faster_whisper.feature_extractor import FeatureExtractor
from scipy.signal import resample_poly
from tokenizers import Tokenizer

import whisper_model
from clips import decode
from kokoro import RATE
from paths import CACHE

WHISPER_RATE = 16_000
LEAD_SAMPLES = WHISPER_RATE // 5
SHORT_WINDOW = 6  # Seconds. Whisper's own 30 cost seven times as much.
MOST_TOKENS = 40
WHISPERS_OWN_BANS = -1


@cache
def _load() -> tuple[ctranslate2.models.Whisper, Tokenizer]:
    folder = CACHE / "whisper_float32"
    if not folder.exists():
        whisper_model.convert(folder)
    # In 8 bits, one processor hears one word in twenty differently from another.
    model = ctranslate2.models.Whisper(str(folder), compute_type="float32", intra_threads=1)
    return model, whisper_model.tokenizer()


@cache
def _banned_tokens(language: str) -> list[int]:
    """On one short word Whisper often writes English whatever it was told, unless it cannot."""
    if language not in ("zh", "ko", "ja"):
        return [WHISPERS_OWN_BANS]
    tokenizer = _load()[1]
    words = range(tokenizer.token_to_id("<|endoftext|>"))
    return [WHISPERS_OWN_BANS, *(t for t in words if re.search("[A-Za-z]", tokenizer.decode([t])))]


@lru_cache(maxsize=1)
def _encode(mp3: bytes, window: int) -> ctranslate2.StorageView:
    audio = resample_poly(decode(mp3), WHISPER_RATE, RATE)
    padded = np.pad(audio, (LEAD_SAMPLES, window * WHISPER_RATE))[: window * WHISPER_RATE]
    features = np.ascontiguousarray(FeatureExtractor()(padded, padding=0)[None])
    return _load()[0].encode(ctranslate2.StorageView.from_array(features))


def _task(language: str) -> list[int]:
    names = ["<|startoftranscript|>", f"<|{language}|>", "<|transcribe|>"]
    return [_load()[1].token_to_id(name) for name in names]


def _transcribe(mp3: bytes, language: str, window: int) -> str:
    model, tokenizer = _load()
    (result,) = model.generate(
        _encode(mp3, window),
        [_task(language)],
        beam_size=1,
        max_length=MOST_TOKENS,
        suppress_tokens=_banned_tokens(language),
    )
    # The silence after a word tempts Whisper to repeat it, so only the first timed segment counts.
    end_of_text = tokenizer.token_to_id("<|endoftext|>")
    segment = takewhile(lambda token: token < end_of_text, result.sequences_ids[0][1:])
    return tokenizer.decode(list(segment)).strip()


def hear(mp3: bytes, language: str, window: int = SHORT_WINDOW) -> str:
    saved = CACHE / "transcripts" / f"{language}_{window}_{hashlib.sha256(mp3).hexdigest()}"
    if not saved.exists():
        saved.parent.mkdir(parents=True, exist_ok=True)
        saved.write_text(_transcribe(mp3, language, window), "utf-8")
    return saved.read_text("utf-8")


def likelihood(mp3: bytes, text: str, language: str) -> float:
    """The log of the chance that Whisper writes `text`. It ranks misses, and never passes one."""
    model, tokenizer = _load()
    chance = 0.0
    for spelling in {text, text[0].upper() + text[1:]}:
        tokens = tokenizer.encode(f" {spelling}", add_special_tokens=False).ids
        encoded = _encode(mp3, SHORT_WINDOW)
        (aligned,) = model.align(encoded, _task(language), [tokens], 100 * SHORT_WINDOW)
        chance += np.prod(aligned.text_token_probs)
    return float(np.log(chance))
