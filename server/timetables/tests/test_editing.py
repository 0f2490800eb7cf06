from uuid import uuid4

import pytest

from campuses.models import Membership
from tests import api
from tests.api import build_slot, build_subject, save_timetable
from tests.client import ApiClient, get_error
from tests.concurrency import run_concurrently
from tests.factories import create_personal_timetable


@pytest.fixture
def save(campus, maintainer_client):
    return lambda **fields: save_timetable(maintainer_client, campus.timetable, **fields)


def test_first_save_makes_version_one(campus, sibling_client):
    subject = build_subject()
    slot = build_slot(subject["id"], room="LH-1", group="B2", weekParity="odd")

    saved = save_timetable(sibling_client, campus.sibling_section.timetables.get(), subjects=[subject], slots=[slot])

    assert (saved.json()["version"], saved.json()["subjects"], saved.json()["slots"]) == (1, [subject], [slot])


def test_rows_absent_from_a_save_are_kept(campus, save):
    assert len(save(slots=[build_slot(campus.subject.id, weekday=2)]).json()["slots"]) == 2


def test_slot_keeps_its_id_when_its_time_changes(campus, save):
    slot = build_slot(campus.subject.id, id=str(campus.slot.id), start="11:00", end="12:00")

    assert save(slots=[slot]).json()["slots"] == [slot]


def test_blank_optional_text_becomes_null(campus, save):
    slot = build_slot(campus.subject.id, id=str(campus.slot.id), room="  ", teacher="AK")

    assert save(slots=[slot]).json()["slots"][0]["room"] is None


def test_stale_base_version_conflicts(save):
    save(subjects=[build_subject()])

    assert get_error(save(subjects=[build_subject()])) == (409, "version_conflict")


def test_repeated_save_makes_no_new_version(save):
    subject = build_subject()
    save(subjects=[subject])

    assert save(subjects=[subject]).json()["version"] == 1


@pytest.mark.django_db(transaction=True)
def test_two_maintainers_saving_at_once_give_one_conflict(campus, maintainer_client, member_client):
    Membership.objects.filter(user=campus.member).update(is_maintainer=True)

    responses = run_concurrently(
        lambda: save_timetable(maintainer_client, campus.timetable, subjects=[build_subject()]),
        lambda: save_timetable(member_client, campus.timetable, subjects=[build_subject()]),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert campus.timetable.subjects.count() == 2


def test_section_save_needs_a_base_version(save):
    assert get_error(save(baseVersion=None, subjects=[build_subject()])) == (400, "invalid_input")


def test_personal_save_may_skip_the_version_check(campus, member_client):
    timetable = create_personal_timetable(campus.member)
    save_timetable(member_client, timetable, baseVersion=None, subjects=[build_subject()])

    assert save_timetable(member_client, timetable, baseVersion=None, subjects=[build_subject()]).json()["version"] == 2


def test_personal_timetable_is_closed_to_other_users(campus, save):
    timetable = create_personal_timetable(campus.outsider)

    assert get_error(save_timetable(ApiClient(campus.maintainer), timetable)) == (403, "forbidden")


def test_edits_in_mid_term_leave_every_record_unchanged(campus, member_client, save):
    for date in ["2026-12-14", "2026-12-21", "2026-12-28", "2027-01-04"]:
        api.put_record(member_client, campus.slot, date=date)
    records = api.get_sync(member_client)["records"]
    target = build_subject(name="Design of Algorithms")
    merged = build_subject(id=str(campus.subject.id), name="Renamed", mergedIntoId=target["id"])
    retired_monday = build_slot(target["id"], id=str(campus.slot.id), start="08:00", validUntil=api.TODAY)
    new_tuesday = build_slot(target["id"], weekday=2, validFrom=api.TODAY)

    assert save(subjects=[merged, target], slots=[retired_monday, new_tuesday]).status_code == 200

    assert len(records) == 4
    assert api.get_sync(member_client)["records"] == records


@pytest.mark.parametrize(
    ("fields", "expected_field_path"),
    [
        ({"end": "09:00"}, "slots.0.end"),
        ({"start": "25:00"}, "slots.0.start"),
        ({"weekday": 8}, "slots.0.weekday"),
        ({"validFrom": "2027-01-11", "validUntil": "2027-01-10"}, "slots.0.validUntil"),
        ({"isExtra": True}, "slots.0.validUntil"),
        ({"id": "00000000-0000-0000-0000-000000000001"}, "slots.0.id"),
        ({"subjectId": str(uuid4())}, "slots"),
    ],
    ids=["end", "start", "weekday", "validity", "extra", "id", "subject"],
)
def test_invalid_slot_names_its_field(campus, save, fields, expected_field_path):
    assert list(save(slots=[build_slot(campus.subject.id, **fields)]).json()["fields"]) == [expected_field_path]


def test_stored_weekday_cannot_change(campus, save):
    slot = build_slot(campus.subject.id, id=str(campus.slot.id), weekday=2)

    assert get_error(save(slots=[slot])) == (400, "invalid_input")


def test_id_of_another_timetable_is_refused(campus, sibling_client):
    subject = build_subject(id=str(campus.subject.id), name="Overwritten")

    response = save_timetable(sibling_client, campus.sibling_section.timetables.get(), subjects=[subject])

    assert get_error(response) == (400, "invalid_input")
    assert campus.timetable.subjects.get().name == "Algorithms"


def test_repeated_id_is_refused(save):
    subject = build_subject()

    assert get_error(save(subjects=[subject, subject])) == (400, "invalid_input")


def test_merge_cycle_is_refused(campus, save):
    first = build_subject(mergedIntoId=str(campus.subject.id))
    second = build_subject(id=str(campus.subject.id), mergedIntoId=first["id"])

    assert save(subjects=[first, second]).json()["fields"] == {"subjects": ["The mergedIntoId values form a cycle."]}


def test_merge_into_an_unknown_subject_is_refused(save):
    assert get_error(save(subjects=[build_subject(mergedIntoId=str(uuid4()))])) == (400, "invalid_input")


def test_absent_term_date_is_kept_and_null_clears(save):
    save(termStart="2027-01-04", termEnd="2027-04-30")

    timetable = save(baseVersion=1, termEnd=None).json()

    assert (timetable["termStart"], timetable["termEnd"]) == ("2027-01-04", None)


def test_term_cannot_end_before_its_stored_start(save):
    save(termStart="2027-01-04")

    assert get_error(save(baseVersion=1, termEnd="2027-01-03")) == (400, "invalid_input")


def test_three_hundred_active_slots_at_most(campus, save):
    assert save(slots=[build_slot(campus.subject.id) for _ in range(299)]).status_code == 200
    assert get_error(save(baseVersion=1, slots=[build_slot(campus.subject.id)])) == (400, "too_many_slots")


def test_retired_slots_do_not_count_as_active(campus, save):
    assert save(slots=[build_slot(campus.subject.id, validUntil=api.TODAY) for _ in range(301)]).status_code == 200


def test_one_hundred_subjects_at_most(save):
    assert save(subjects=[build_subject() for _ in range(99)]).status_code == 200
    assert get_error(save(baseVersion=1, subjects=[build_subject()])) == (400, "too_many_subjects")


def test_oversized_list_is_refused_before_its_items_are_validated(save):
    assert get_error(save(slots=[{}] * 3001)) == (400, "too_many_slots")


@pytest.mark.parametrize(("since", "expected_status"), [(0, 200), (1, 204)])
def test_section_timetable_is_sent_only_when_newer(campus, member_client, save, since, expected_status):
    save(subjects=[build_subject()])

    assert member_client.get(f"/sections/{campus.section.id}/timetable?since={since}").status_code == expected_status
