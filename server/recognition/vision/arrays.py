"""Array types of the vision stages."""

from typing import TypeAlias

import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from recognition.geometry import Span

# An 8-bit image, indexed by row and column.
Pixels: TypeAlias = MatLike
FloatArray: TypeAlias = NDArray[np.float64]
# Text regions with shape (region count, 4, 2): corners as (x, y), clockwise from the top left.
Quads: TypeAlias = FloatArray


def measure_quads(quads: Quads) -> tuple[FloatArray, FloatArray]:
    """Return the widths and the heights of `quads`."""
    return np.linalg.norm(quads[:, 1] - quads[:, 0], axis=1), np.linalg.norm(quads[:, 3] - quads[:, 0], axis=1)


def measure_text_height(quads: Quads) -> float:
    return float(np.median(np.minimum(*measure_quads(quads))))


def find_runs(is_set: NDArray[np.bool_]) -> list[Span]:
    """Return the index ranges in which `is_set` is True."""
    padded = np.concatenate(([False], is_set, [False]))
    edges = np.flatnonzero(padded[1:] != padded[:-1])
    return [Span(start, end) for start, end in edges.reshape(-1, 2).tolist()]
