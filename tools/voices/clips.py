"""Trims, levels and encodes speech, and reads it back."""

import subprocess
import tempfile
from io import BytesIO

import numpy as np
import soundfile
from scipy.ndimage import uniform_filter1d
from scipy.signal import butter, sosfiltfilt

from paths import clip_path

RATE = 24_000
MS = RATE // 1000
LOUDNESS_DB = -19.0  # RMS of the sounding part.
PEAK_DB = -4.0  # The encoder overshoots a little, and the limit is -3.
ONSET_DB = -36.0  # Relative to the loudest 5 ms, as is the next.
TAIL_DB = -42.0
LATEST_START_MS = 30


def gain(decibels: float) -> float:
    return 10 ** (decibels / 20)


def envelope(audio: np.ndarray, ms: int = 5) -> np.ndarray:
    return np.sqrt(np.abs(uniform_filter1d(audio.astype(float) ** 2, ms * MS)))


def sounding(audio: np.ndarray, decibels: float) -> np.ndarray:
    """The indices of the samples within `decibels` of the loudest moment."""
    level = envelope(audio)
    return np.flatnonzero(level >= level.max() * gain(decibels))


def fade(audio: np.ndarray, in_ms: int, out_ms: int) -> np.ndarray:
    position = np.arange(len(audio))
    rise = np.minimum(1, position / (in_ms * MS))
    return audio * rise * np.minimum(1, position[::-1] / (out_ms * MS))


def levelled(audio: np.ndarray, loudness: float = LOUDNESS_DB) -> np.ndarray:
    audio = sosfiltfilt(butter(2, 70, "highpass", fs=RATE, output="sos"), audio)
    # The encoder can lose a faint start, so the cut is made a little above the checked level.
    start = max(0, sounding(audio, ONSET_DB + 3)[0] - 12 * MS)
    audio = fade(audio[start : sounding(audio, TAIL_DB)[-1] + 30 * MS], 6, 25)
    rms = np.sqrt(np.mean(audio[sounding(audio, -20)] ** 2))
    return audio * min(gain(loudness) / rms, gain(PEAK_DB) / np.abs(audio).max())


def encode(audio: np.ndarray) -> bytes:
    # Only in a file does ffmpeg note the encoder's delay, which lets players skip it.
    with tempfile.NamedTemporaryFile(suffix=".mp3") as mp3:
        command = f"ffmpeg -v error -y -f f32le -ar {RATE} -i - -b:a 48k -id3v2_version 0"
        samples = audio.astype("<f4").tobytes()
        subprocess.run([*command.split(), mp3.name], input=samples, check=True)
        return mp3.read()


def decode(mp3: bytes) -> np.ndarray:
    return soundfile.read(BytesIO(mp3), dtype="float32")[0]


def committed(language: str, key: str) -> np.ndarray:
    return decode(clip_path(language, key).read_bytes())


def faults_of(audio: np.ndarray) -> list[str]:
    peak = np.abs(audio).max()
    checks = {
        "silent": peak < gain(-30),
        "over -3 dBFS": peak > gain(-3),
        "late": sounding(audio, ONSET_DB)[0] > LATEST_START_MS * MS,
    }
    return [fault for fault, found in checks.items() if found]
