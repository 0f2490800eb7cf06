"""Intervals and rectangles in page pixels."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import Enum
from typing import TypeVar

Item = TypeVar("Item")


class Axis(Enum):
    X = "x"
    Y = "y"

    @property
    def perpendicular(self) -> "Axis":
        return Axis.Y if self is Axis.X else Axis.X


@dataclass(frozen=True)
class Span:
    start: float
    end: float

    @property
    def length(self) -> float:
        return self.end - self.start

    @property
    def center(self) -> float:
        return (self.start + self.end) / 2

    def contains(self, position: float) -> bool:
        return self.start <= position < self.end

    def measure_overlap(self, other: "Span") -> float:
        """Return the shared length, or the distance between disjoint spans as a negative number."""
        return min(self.end, other.end) - max(self.start, other.start)

    def is_aligned_with(self, other: "Span") -> bool:
        """Return whether the spans share more than half of the shorter one."""
        return self.measure_overlap(other) > min(self.length, other.length) / 2

    def intersect(self, other: "Span") -> "Span":
        return Span(max(self.start, other.start), min(self.end, other.end))

    def expand(self, margin: float) -> "Span":
        return Span(self.start - margin, self.end + margin)

    def to_slice(self) -> slice:
        return slice(max(0, round(self.start)), max(0, round(self.end)))


@dataclass(frozen=True)
class Box:
    x: Span
    y: Span

    @staticmethod
    def from_spans(axis: Axis, span: Span, perpendicular_span: Span) -> "Box":
        return Box(span, perpendicular_span) if axis is Axis.X else Box(perpendicular_span, span)

    def get_span(self, axis: Axis) -> Span:
        return self.x if axis is Axis.X else self.y

    def overlaps(self, other: "Box") -> bool:
        return self.x.measure_overlap(other.x) > 0 and self.y.measure_overlap(other.y) > 0

    def contains_center(self, other: "Box") -> bool:
        return self.x.contains(other.x.center) and self.y.contains(other.y.center)


def enclose_spans(spans: Iterable[Span]) -> Span:
    starts, ends = zip(*((span.start, span.end) for span in spans), strict=True)
    return Span(min(starts), max(ends))


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    x_spans, y_spans = zip(*((box.x, box.y) for box in boxes), strict=True)
    return Box(enclose_spans(x_spans), enclose_spans(y_spans))


def group_aligned(items: Iterable[Item], get_span: Callable[[Item], Span]) -> list[list[Item]]:
    """Return `items` in order of position, grouped into rows or columns whose spans are aligned."""
    groups: list[list[Item]] = []
    for item in sorted(items, key=lambda item: get_span(item).center):
        if groups and get_span(item).is_aligned_with(get_span(groups[-1][-1])):
            groups[-1].append(item)
        else:
            groups.append([item])
    return groups
