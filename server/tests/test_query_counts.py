from datetime import date, timedelta

from django.db import connection
from django.test.utils import CaptureQueriesContext

from attendance.models import AttendanceRecord, SubjectPreference
from campuses.models import College
from campuses.services import create_section
from tests.factories import JOIN_DATE, HolidayFactory, SlotFactory, SubjectFactory, UserFactory, create_member
from tests.operations import create_permitted_client, list_operation_ids, prepare_requests, send_and_roll_back


def add_data(campus, indexes):
    """Adds a row of each kind that a reply can list or a write can touch, for each index."""
    for index in indexes:
        day = date(2026, 1, 1) + timedelta(days=index)
        College.objects.create(name=f"Institute {index}")
        campus.college.batches.create(name=f"Batch {index}")
        announcer = UserFactory()
        section = create_section(announcer, campus.batch.id, f"Section {index}", JOIN_DATE)
        HolidayFactory(announcing_section=section, announced_by=announcer).exempt_sections.add(campus.section)
        HolidayFactory(announcing_section=campus.section, announced_by=campus.maintainer)
        campus.maintainer.enrollments.create(timetable=section.timetables.get(), followed_from=day)
        slot = SlotFactory(subject=SubjectFactory(timetable=campus.timetable))
        campus.timetable.slot_overrides.create(slot=slot, date=day, is_cancelled=True)
        campus.timetable.day_overrides.create(date=day, weekday=1)
        for user in [campus.maintainer, create_member(campus.section)]:
            SubjectPreference.objects.create(user=user, subject=slot.subject)
            times = {"start": slot.start, "end": slot.end, "logged_at": "2026-01-01T00:00Z"}
            AttendanceRecord.objects.create(user=user, slot=slot, subject=slot.subject, date=day, revision=0, **times)


def count_queries(campus, requests):
    query_counts = {}
    # In reverse order, so that the scan's image is read before cancelScan deletes it.
    for operation_id, send_request in reversed(requests.items()):
        client = create_permitted_client(campus, operation_id)
        with CaptureQueriesContext(connection) as queries:
            response = send_and_roll_back(send_request, client)
        assert response.status_code < 300, operation_id
        query_counts[operation_id] = len(queries)
    return query_counts


def test_no_query_count_grows_with_the_data(campus):
    add_data(campus, range(1))
    counts_with_little_data = count_queries(campus, prepare_requests(campus))

    add_data(campus, range(1, 10))

    assert set(counts_with_little_data) == list_operation_ids()
    assert count_queries(campus, prepare_requests(campus)) == counts_with_little_data
