"""Says on which side of two sounds a third one lies."""

import numpy as np

TOLD_APART = 0.8  # The share of examples in words that a measure must put on their own side.


def margin_of(value: np.ndarray, own: np.ndarray, other: np.ndarray) -> float | None:
    """Where `value` lies on the line that best parts two sets of examples, if any does."""
    centres = np.median(own, 0), np.median(other, 0)
    spread = np.cov(np.vstack([own - centres[0], other - centres[1]]).T)
    # With few examples, how the measures vary together is mostly chance.
    axis = np.linalg.solve(spread + np.diag(np.diag(spread) + 1e-6), centres[0] - centres[1])

    def place(values: np.ndarray) -> np.ndarray:
        return (2 * values - centres[0] - centres[1]) @ axis / ((centres[0] - centres[1]) @ axis)

    told_apart = (np.mean(place(own) > 0) + np.mean(place(other) < 0)) / 2
    return float(place(value)) if told_apart >= TOLD_APART else None
