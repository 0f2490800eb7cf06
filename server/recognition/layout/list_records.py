"""Finds the records of a list. Each is anchored on a time range."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from recognition.geometry import Span, group_aligned
from recognition.page import Page, TextLine, enclose_lines
from recognition.syntax.patterns import COURSE_TITLE_PATTERN
from recognition.syntax.times import TimeRange, extract_time_range, find_times

_MEETING_SEPARATOR_PATTERN = re.compile(r"(?<=[\d)Mm]) ?[,;] ?")


@dataclass(frozen=True)
class Anchor:
    """A time range. `line` covers its `source_lines` and holds the rest of their text."""

    time: TimeRange
    line: TextLine
    source_lines: tuple[TextLine, ...]


def find_anchors(page: Page) -> list[Anchor]:
    rows = group_aligned((line for line in page.lines if find_times(line.text)), lambda line: line.box.y)
    remaining_lines = [line for row in rows for line in sorted(row, key=lambda line: line.box.x.start)]
    anchors = []
    while remaining_lines:
        line = remaining_lines.pop(0)
        pairs = [(line, other) for other in remaining_lines if _can_continue(line, other, page.text_height)]
        if anchor := next(filter(None, map(_create_anchor, [(line,), *pairs])), None):
            anchors.append(anchor)
            remaining_lines = [other for other in remaining_lines if other not in anchor.source_lines]
    return anchors


def split_meetings(anchor: Anchor) -> list[Anchor]:
    """Return an anchor for each item of a line such as "Mon 9:00-10:00, Wed 11:00-12:00", or else `anchor`."""
    items = _MEETING_SEPARATOR_PATTERN.split(" ".join(line.text for line in anchor.source_lines))
    meetings = [meeting for item in items if (meeting := _create_anchor((replace(anchor.line, text=item),)))]
    return meetings if len(meetings) > 1 else [anchor]


def _create_anchor(lines: tuple[TextLine, ...]) -> Anchor | None:
    time, text = extract_time_range(" ".join(line.text for line in lines), allows_bare_hours=True)
    return Anchor(time, replace(lines[0], text=text.strip(), box=enclose_lines(lines)), lines) if time else None


def _can_continue(line: TextLine, other: TextLine, text_height: float) -> bool:
    """Return whether `other` may hold the end of a range that starts in `line`: to its right, or just below."""
    is_beside = line.box.y.is_aligned_with(other.box.y) and other.box.x.start > line.box.x.start
    is_below = (
        line.box.x.is_aligned_with(other.box.x) and 0.5 < (other.box.y.center - line.box.y.center) / text_height < 2.5
    )
    return len(find_times(other.text)) == 1 and (is_beside or is_below)


def find_record_spans(page: Page, anchors: Sequence[Anchor]) -> list[Span]:
    """Return the vertical extent of each anchor's record: between rules, or else between the widest gaps."""
    spans = [anchor.line.box.y for anchor in anchors]
    boundaries = [_find_boundary(page, Span(earlier.center, later.center)) for earlier, later in pairwise(spans)]
    reach_above = min(span.start - boundary for span, boundary in zip(spans[1:], boundaries, strict=True))
    reach_below = max(boundary - span.end for span, boundary in zip(spans, boundaries, strict=False))
    edges = [spans[0].start - reach_above, *boundaries, spans[-1].end + reach_below]
    records = []
    for anchor, (start, end) in zip(anchors, pairwise(edges), strict=True):
        cell = anchor.line.cell.y
        is_own_cell = sum(cell.contains(span.center) for span in spans) == 1 and cell.length < 10 * page.text_height
        records.append(cell if is_own_cell else Span(start, end).intersect(cell))
    return records


def exclude_titles(page: Page, anchors: Sequence[Anchor], spans: Sequence[Span]) -> list[Span]:
    """Cut each of `spans` at the course titles that stand on rows of their own above and below its anchor."""
    rows = group_aligned(page.lines, lambda line: line.box.y)
    titles = [line.box.y for line, *others in rows if not others and COURSE_TITLE_PATTERN.match(line.text)]
    records = []
    for anchor, span in zip(anchors, spans, strict=True):
        starts = [title.end for title in titles if title.center < anchor.line.box.y.start]
        ends = [title.start for title in titles if title.center > anchor.line.box.y.end]
        records.append(Span(max([span.start, *starts]), min([span.end, *ends])))
    return records


def _find_boundary(page: Page, span: Span) -> float:
    """Return the widest gap in `span`. Among evenly spaced rows, a gap above a course title wins."""
    lines = [line for line in page.lines if span.expand(page.text_height).contains(line.box.y.center)]
    widths_by_position = {}
    for upper, lower in pairwise(group_aligned(lines, lambda line: line.box.y)):
        gap = Span(enclose_lines(upper).y.end, enclose_lines(lower).y.start)
        is_above_title = any(COURSE_TITLE_PATTERN.match(line.text) for line in lower)
        if span.contains(gap.center):
            widths_by_position[gap.center] = gap.length + is_above_title * page.text_height / 4
    return max(widths_by_position, key=lambda position: widths_by_position[position], default=span.center)
