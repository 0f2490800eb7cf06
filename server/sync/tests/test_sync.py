from dataclasses import replace
from io import StringIO

import pytest
from django.core.management import call_command
from django.db import connection

from sync.cursor import Cursor
from tests import api
from tests.api import get_sync
from tests.concurrency import hold_transaction_open, run_concurrently


@pytest.fixture
def cursor(member_client):
    return get_sync(member_client)["cursor"]


def test_idle_sync_is_empty(member_client, cursor):
    assert get_sync(member_client, cursor) == {
        "cursor": cursor,
        "isSnapshot": False,
        "account": None,
        "timetables": None,
        "records": [],
    }


def test_idle_sync_costs_one_query_beyond_authentication(member_client, cursor, django_assert_num_queries):
    with django_assert_num_queries(2):
        get_sync(member_client, cursor)


def test_sync_after_a_mark_costs_two_queries_beyond_authentication(
    campus, member_client, cursor, django_assert_num_queries
):
    api.put_record(member_client, campus.slot)

    with django_assert_num_queries(3):
        get_sync(member_client, cursor)


def test_mark_sends_only_that_record(campus, member_client):
    api.put_record(member_client, campus.slot, date="2027-01-04")
    cursor = get_sync(member_client)["cursor"]

    record = api.put_record(member_client, campus.slot, status=None).json()

    result = get_sync(member_client, cursor)
    assert (result["account"], result["timetables"], result["records"]) == (None, None, [record])


def test_settings_change_sends_the_account_without_timetables(member_client, cursor):
    member_client.patch("/settings", {"loggedAt": api.LOGGED_AT, "theme": "dark"})

    result = get_sync(member_client, cursor)

    assert (result["account"]["settings"]["theme"], result["timetables"]) == ("dark", None)


def test_published_version_reaches_a_member(campus, maintainer_client, member_client, cursor):
    api.save_timetable(maintainer_client, campus.timetable, subjects=[api.build_subject()])

    result = get_sync(member_client, cursor)

    assert (result["isSnapshot"], result["timetables"][0]["version"]) == (False, 1)


def test_classmate_joining_leaves_the_cursor_unchanged(campus, member_client, outsider_client, cursor):
    api.set_membership(outsider_client, campus.section)

    assert get_sync(member_client, cursor)["cursor"] == cursor


def test_change_of_section_gives_a_snapshot_with_older_holidays_and_all_records(campus, member_client, sibling_client):
    api.create_holiday(sibling_client)
    api.put_record(member_client, campus.slot)
    cursor = get_sync(member_client)["cursor"]

    api.set_membership(member_client, campus.sibling_section)

    result = get_sync(member_client, cursor)
    assert (result["isSnapshot"], len(result["records"])) == (True, 1)
    assert [len(timetable["holidays"]) for timetable in result["timetables"]] == [0, 1]


@pytest.mark.parametrize("since", ["2027-01-11T08:00:00Z", "a.b.c.d.e", "\x00"])
def test_unknown_cursor_gives_a_snapshot(member_client, since):
    assert get_sync(member_client, since)["isSnapshot"] is True


def test_cursor_of_another_user_gives_a_snapshot(maintainer_client, cursor):
    assert get_sync(maintainer_client, cursor)["isSnapshot"] is True


def test_cursor_from_the_future_gives_a_snapshot(member_client, cursor):
    assert get_sync(member_client, replace(Cursor.decode(cursor), record_revision=99).encode())["isSnapshot"] is True


def test_reset_command_forces_a_snapshot(member_client, cursor):
    call_command("reset_sync_cursors", stdout=StringIO())

    assert get_sync(member_client, cursor)["isSnapshot"] is True


@pytest.mark.django_db(transaction=True)
def test_record_that_commits_after_a_sync_arrives_with_the_next(campus, member_client, clock):
    with hold_transaction_open(lambda: api.put_record(member_client, campus.slot)):
        clock.shift(60)
        during = get_sync(member_client)

    after = get_sync(member_client, during["cursor"])

    assert (len(during["records"]), len(after["records"])) == (0, 1)


@pytest.mark.django_db(transaction=True)
def test_holiday_that_commits_after_a_later_change_is_not_skipped(campus, maintainer_client, member_client):
    with hold_transaction_open(lambda: api.create_holiday(maintainer_client)):
        api.put_record(member_client, campus.slot)
        during = get_sync(member_client)

    after = get_sync(member_client, during["cursor"])

    assert (len(during["timetables"][0]["holidays"]), len(after["timetables"][0]["holidays"])) == (0, 1)


@pytest.mark.django_db(transaction=True)
def test_save_that_commits_between_two_queries_of_a_sync_arrives_whole(campus, maintainer_client, member_client):
    subject = api.build_subject()
    edit = {"subjects": [subject], "slots": [api.build_slot(subject["id"])]}

    def save_before_slots_are_read(execute, sql, params, many, context):
        if 'FROM "timetables_slot"' in sql:
            run_concurrently(lambda: api.save_timetable(maintainer_client, campus.timetable, **edit))
        return execute(sql, params, many, context)

    with connection.execute_wrapper(save_before_slots_are_read):
        during = get_sync(member_client)
    after = get_sync(member_client, during["cursor"])

    timetables = [during["timetables"][0], after["timetables"][0]]
    assert [(len(item["subjects"]), len(item["slots"])) for item in timetables] == [(1, 1), (2, 2)]


@pytest.mark.django_db(transaction=True)
def test_record_that_commits_after_the_cursor_is_read_arrives_with_the_next_sync(campus, member_client, cursor):
    api.put_record(member_client, campus.slot, date="2027-01-04")

    def mark_before_records_are_read(execute, sql, params, many, context):
        if 'FROM "attendance_attendancerecord"' in sql:
            run_concurrently(lambda: api.put_record(member_client, campus.slot, date="2027-01-11"))
        return execute(sql, params, many, context)

    with connection.execute_wrapper(mark_before_records_are_read):
        during = get_sync(member_client, cursor)
    after = get_sync(member_client, during["cursor"])

    dates = [[record["date"] for record in result["records"]] for result in (during, after)]
    assert dates == [["2027-01-04"], ["2027-01-11"]]


def test_snapshot_is_compressed(member_client):
    assert member_client.get("/sync", HTTP_ACCEPT_ENCODING="gzip").headers["Content-Encoding"] == "gzip"


def test_idle_reply_is_not_cacheable(member_client, cursor):
    assert member_client.get("/sync", {"since": cursor}).headers["Cache-Control"] == "no-store"
