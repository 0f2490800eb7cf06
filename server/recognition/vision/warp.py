"""A smooth mapping under which a page's rules and text lines become horizontal and vertical.

It is a rotation followed by a polynomial displacement, which covers perspective and curled paper alike.
"""

from dataclasses import dataclass

import numpy as np

from recognition.vision.arrays import FloatArray

# Exponents of the coordinate along a line and of the coordinate across it.
_EXPONENTS = np.array([(1, 0), (1, 1), (2, 0), (1, 2), (2, 1), (3, 0), (2, 2), (3, 1), (1, 3), (4, 0)])
_RIDGE_WEIGHTS = np.diag(0.002 * _EXPONENTS.sum(axis=1) ** 2)
# Each round of the robust fit ignores slopes further than this from the previous round's result.
_SLOPE_TOLERANCES = (0.15, 0.08, 0.04, 0.02, 0.012)
_MAX_SLOPE = 0.4
_ALIGNED_SLOPE = 0.004
_MIN_ALIGNED_RATIO = 0.85
_MAX_EXTRAPOLATION = 1.2
_INVERSION_STEP_COUNT = 12


@dataclass(frozen=True)
class Warp:
    """Maps points of shape (..., 2). The coefficients apply to offsets from `center`, divided by `radius`."""

    center: FloatArray
    radius: float
    rotation: FloatArray
    x_coefficients: FloatArray
    y_coefficients: FloatArray

    def apply(self, points: FloatArray) -> FloatArray:
        normalized_points = (points - self.center) @ self.rotation / self.radius
        return (normalized_points + self._calculate_displacement(normalized_points)) * self.radius + self.center

    def invert(self, points: FloatArray) -> FloatArray:
        target = (points - self.center) / self.radius
        estimate = target
        for _ in range(_INVERSION_STEP_COUNT):
            estimate = target - self._calculate_displacement(estimate)
        return estimate @ self.rotation.T * self.radius + self.center

    def _calculate_displacement(self, points: FloatArray) -> FloatArray:
        x_displacement = _calculate_terms(points[..., ::-1]) @ self.x_coefficients
        return np.stack([x_displacement, _calculate_terms(points) @ self.y_coefficients], axis=-1)


def fit_warp(segments: FloatArray, angle: float, center: FloatArray, radius: float) -> Warp:
    """Fit a warp to `segments` of shape (count, 2, 2), on a page whose text runs at about `angle` radians."""
    if _is_axis_aligned(segments):
        return Warp(center, radius, np.eye(2), np.zeros(len(_EXPONENTS)), np.zeros(len(_EXPONENTS)))
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    normalized_segments = (segments - center) @ rotation / radius
    x_coefficients = _fit_horizontal_segments(normalized_segments[..., ::-1])
    return Warp(center, radius, rotation, x_coefficients, _fit_horizontal_segments(normalized_segments))


def _is_axis_aligned(segments: FloatArray) -> bool:
    """Return whether `segments` come from a screenshot, which a fit to their noise would only bend."""
    deviations, lengths = np.sort(np.abs(segments[:, 1] - segments[:, 0]), axis=1).T
    weights = lengths**2
    return bool(weights[deviations <= _ALIGNED_SLOPE * lengths].sum() >= _MIN_ALIGNED_RATIO * weights.sum())


def _calculate_terms(points: FloatArray) -> FloatArray:
    clipped_points = np.clip(points, -_MAX_EXTRAPOLATION, _MAX_EXTRAPOLATION)
    powers = np.cumprod(np.stack([np.ones_like(points), *[clipped_points] * _EXPONENTS.max()], axis=-1), axis=-1)
    return np.asarray(powers[..., 0, _EXPONENTS[:, 0]] * powers[..., 1, _EXPONENTS[:, 1]])


def _fit_horizontal_segments(segments: FloatArray) -> FloatArray:
    """Solve for the vertical displacement that levels the near-horizontal segments, by reweighted least squares."""
    runs, rises = (segments[:, 1] - segments[:, 0]).T
    is_horizontal = np.abs(rises) < _MAX_SLOPE * np.abs(runs)
    segments, runs, rises = segments[is_horizontal], runs[is_horizontal], rises[is_horizontal]
    design_matrix = (_calculate_terms(segments[:, 1]) - _calculate_terms(segments[:, 0])) / runs[:, np.newaxis]
    slopes = rises / runs
    coefficients = np.zeros(len(_EXPONENTS))
    for tolerance in _SLOPE_TOLERANCES:
        residuals = design_matrix @ coefficients + slopes
        weighted_matrix = design_matrix.T * np.abs(runs) / (1 + (residuals / tolerance) ** 2) ** 2
        coefficients = np.linalg.solve(weighted_matrix @ design_matrix + _RIDGE_WEIGHTS, -weighted_matrix @ slopes)
    return coefficients
