from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import Lower
from django.shortcuts import get_object_or_404

from accounts.models import User
from campuses.models import Batch, CampusEntry, College, Membership, Section
from campuses.names import build_search_text, rank_match
from core.errors import ApiError, ErrorCode

SECTION_LOOKUP_BY_MODEL: dict[type[CampusEntry], str] = {College: "batch__college_id", Batch: "batch_id", Section: "id"}


@dataclass(frozen=True)
class Page:
    count: int
    results: list[Any]


@dataclass(frozen=True)
class EntrySummary:
    id: UUID
    name: str
    member_count: int


def list_colleges(limit: int, offset: int, search: str = "") -> Page:
    return list_entries(College.objects.all(), limit, offset, search)


def list_batches(college_id: UUID, limit: int, offset: int, search: str = "") -> Page:
    return list_entries(get_object_or_404(College, id=college_id).batches.all(), limit, offset, search)


def list_sections(batch_id: UUID, limit: int, offset: int, search: str = "") -> Page:
    return list_entries(get_object_or_404(Batch, id=batch_id).sections.all(), limit, offset, search)


def list_entries(entries: QuerySet[Any], limit: int, offset: int, search: str) -> Page:
    """Orders by name, or by closeness to `search` and then by name."""
    rows = entries.order_by("normalized_name").values_list("id", "name", "search_text")
    if query_text := build_search_text(search):
        ranked_rows = [(rank, row) for row in rows if (rank := rank_match(query_text, row[2])) is not None]
        matches = [row for _, row in sorted(ranked_rows, key=lambda ranked_row: ranked_row[0])]
        count, page_rows = len(matches), matches[offset : offset + limit]
    else:
        count, page_rows = rows.count(), list(rows[offset : offset + limit])
    member_counts = count_members(entries.model, [entry_id for entry_id, _, _ in page_rows])
    return Page(
        count, [EntrySummary(entry_id, name, member_counts.get(entry_id, 0)) for entry_id, name, _ in page_rows]
    )


def summarize_entry(entry: CampusEntry) -> EntrySummary:
    return EntrySummary(entry.id, entry.name, count_members(type(entry), [entry.id]).get(entry.id, 0))


def count_members(model: type[CampusEntry], entry_ids: list[UUID]) -> dict[UUID, int]:
    lookup = SECTION_LOOKUP_BY_MODEL[model]
    # A count for each section reads only the index, whereas a join would hash every membership of the colleges.
    memberships = Membership.objects.filter(section=OuterRef("id")).values("section")
    section_size = Subquery(memberships.annotate(member_count=Count("*")).values("member_count"))
    sections = Section.objects.filter(**{f"{lookup}__in": entry_ids})
    return dict(sections.values_list(lookup).annotate(member_count=Sum(section_size, default=0)))


def list_members(user: User, section_id: UUID, limit: int, offset: int, search: str = "") -> Page:
    memberships = Membership.objects.filter(section_id=section_id)
    if not memberships.filter(user=user).exists():
        raise ApiError(ErrorCode.FORBIDDEN, "The caller is not a member of the section.")
    for word in search.split():
        memberships = memberships.filter(user__display_name__icontains=word)
    ordered_memberships = memberships.select_related("user").order_by(
        "-is_maintainer", Lower("user__display_name"), "user_id"
    )
    return Page(memberships.count(), list(ordered_memberships[offset : offset + limit]))
