"""Decodes the committed MP3 files, prints their measures and fails on any out of bounds."""

import sys

import numpy as np
import soundfile

from catalogue import CLIPS, Clip
from master import ONSET_DB, louder_than, loudness
from synth.waves import RATE, Wave, band, samples


def decibels(wave: Wave) -> float:
    return 20 * np.log10(np.abs(wave).max())


def measure(clip: Clip) -> dict[str, tuple[float, float, float]]:
    """Each measure's value, with the lowest and highest allowed."""
    wave, _ = soundfile.read(clip.path)
    measures = {
        "seconds": (len(wave) / RATE, 0.05, clip.longest_seconds),
        "start ms": (louder_than(wave, ONSET_DB)[0] / RATE * 1000, 0, 10),
        "peak dBFS": (decibels(wave), -24, -3),
        "LUFS": (loudness(wave), clip.lufs - 2, clip.lufs + 1),
        # A phone speaker gives little outside this band.
        "phone LUFS": (loudness(band(wave, 400, 8000)), -28, -18),
    }
    if clip.loops:
        measures["seam dBFS"] = (decibels(np.r_[wave[-samples(0.1) :], wave[:1]]), -120, -45)
    return measures


def main() -> None:
    faults = []
    for clip in CLIPS:
        measures = measure(clip)
        figures = (f"{value:6.2f} {name}" for name, (value, _, _) in measures.items())
        print(f"{clip.name:14}", *figures, sep="  ")
        faults += [
            f"{clip.name}: {name} is {value:.2f}, outside {low} to {high}"
            for name, (value, low, high) in measures.items()
            if not low <= value <= high
        ]
    if faults:
        sys.exit("\n".join(faults))
    print(f"All {len(CLIPS)} clips are within bounds.")


if __name__ == "__main__":
    main()
