import numpy as np
import pytest

from catalogue import ASSETS, CLIPS, Clip
from master import PEAK_DBFS, limit, loudness, render, trim
from synth.waves import RATE, clock, gain, mix, samples, trace

BY_NAME = {clip.name: clip for clip in CLIPS}


def test_a_curve_passes_through_its_points_without_overshoot() -> None:
    drawn = trace({0: 0, 0.5: 1, 1: 0.2}, 101)
    assert drawn[[0, 50, 100]] == pytest.approx([0, 1, 0.2])
    assert drawn.min() >= 0 and drawn.max() <= 1


def test_mixing_adds_each_wave_at_its_own_time() -> None:
    mixed = mix((0, np.ones(samples(0.2))), (0.1, np.ones(samples(0.2))))
    assert list(mixed[[0, samples(0.15), -1]]) == [1, 2, 1]
    assert len(mixed) == samples(0.3)


def test_trimming_drops_the_silence_at_both_ends() -> None:
    tone = np.sin(2 * np.pi * 440 * clock(0.3))
    assert len(trim(np.pad(tone, RATE), 2)) / RATE == pytest.approx(0.3, abs=0.005)


def test_the_limiter_holds_a_peak_and_leaves_the_rest() -> None:
    wave = np.full(RATE, 0.1)
    wave[RATE // 2] = 1
    limited = limit(wave)
    assert limited.max() <= gain(PEAK_DBFS + 0.01)
    assert limited[0] == pytest.approx(0.1)


@pytest.mark.parametrize("clip", [BY_NAME[name] for name in ("cow", "croak_5", "bell")])
def test_a_clip_is_the_same_each_time_and_as_loud_as_asked(clip: Clip) -> None:
    wave = render(clip)
    assert np.array_equal(wave, render(clip))
    assert loudness(wave) == pytest.approx(clip.lufs, abs=1)


def test_the_catalogue_lists_exactly_the_committed_files() -> None:
    files = [path for folder in ("sounds", "music") for path in (ASSETS / folder).glob("*.mp3")]
    assert sorted(clip.path for clip in CLIPS) == sorted(files)
