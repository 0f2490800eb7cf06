from dataclasses import dataclass, replace
from typing import Self
from uuid import UUID


@dataclass(frozen=True)
class Cursor:
    """The revisions that a client has seen.

    Each counter rises under a row lock in the transaction that makes the change. Unlike a timestamp, it therefore
    cannot be passed by a sync that runs while the change is still uncommitted.
    """

    epoch: UUID
    enrollment_count: int
    account_revision: int
    timetable_revision: int
    record_revision: int

    def encode(self) -> str:
        counters = (self.enrollment_count, self.account_revision, self.timetable_revision, self.record_revision)
        return ".".join([self.epoch.hex, *map(str, counters)])

    @classmethod
    def decode(cls, text: str) -> Self | None:
        try:
            epoch, enrollment_count, account_revision, timetable_revision, record_revision = text.split(".")
            return cls(
                UUID(epoch), int(enrollment_count), int(account_revision), int(timetable_revision), int(record_revision)
            )
        except ValueError:
            return None

    def can_advance_to(self, current: Self) -> bool:
        """False for another user's cursor, after a change of section or term, and for a cursor from the future."""
        return (
            self.epoch == current.epoch
            and self.enrollment_count == current.enrollment_count
            and 0 <= self.account_revision <= current.account_revision
            and 0 <= self.timetable_revision <= current.timetable_revision
            and 0 <= self.record_revision <= current.record_revision
        )

    def lacks_only_records(self, current: Self) -> bool:
        return self.can_advance_to(current) and replace(self, record_revision=current.record_revision) == current
