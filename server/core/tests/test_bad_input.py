import json

import pytest

from tests import api
from tests.client import get_error

ONE_MEGABYTE = 1024 * 1024


def post_raw_json(client, path, body):
    return client.post(path, body, content_type="application/json")


@pytest.fixture(
    params=["displayName", "batch", "section", "holiday", "subject", "room", "teacher", "group"],
)
def submit_name(request, campus, sibling_client):
    """Sends a name to one of the fields that hold 60 characters."""
    client, timetable = sibling_client, campus.sibling_section.timetables.get()
    subject = api.build_subject()

    def save_slot(name):
        slot = api.build_slot(subject["id"], **{request.param: name})
        return api.save_timetable(client, timetable, subjects=[subject], slots=[slot])

    return {
        "displayName": lambda name: client.patch("/account", {"displayName": name}),
        "batch": lambda name: client.post(f"/colleges/{campus.college.id}/batches", {"name": name}),
        "section": lambda name: client.post(
            f"/batches/{campus.batch.id}/sections", {"name": name, "localDate": api.TODAY}
        ),
        "holiday": lambda name: api.create_holiday(client, name=name),
        "subject": lambda name: api.save_timetable(client, timetable, subjects=[api.build_subject(name=name)]),
    }.get(request.param, save_slot)


def test_name_holds_sixty_characters(submit_name):
    assert get_error(submit_name("x" * 61)) == (400, "invalid_input")
    assert submit_name("x" * 60).status_code // 100 == 2


def test_nul_byte_in_a_name_is_refused(submit_name):
    assert get_error(submit_name("A\x00B")) == (400, "invalid_input")


@pytest.mark.parametrize(("length", "expected_status"), [(120, 201), (121, 400)])
def test_college_name_holds_120_characters(member_client, length, expected_status):
    assert member_client.post("/colleges", {"name": "x" * length}).status_code == expected_status


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(30, 200), (31, 400)])
def test_length_is_counted_as_the_app_counts_it(member_client, emoji_count, expected_status):
    assert member_client.patch("/account", {"displayName": "🎓" * emoji_count}).status_code == expected_status


@pytest.mark.parametrize("name", ["👩‍🔬 Lab", "جامعة القاهرة", "गणित", '=1+1, "x"\n<b>', "'; DROP TABLE --"])
def test_unusual_name_is_stored_unchanged(campus, maintainer_client, name):
    timetable = api.save_timetable(
        maintainer_client, campus.timetable, subjects=[api.build_subject(id=str(campus.subject.id), name=name)]
    ).json()

    assert timetable["subjects"][0]["name"] == name
    assert maintainer_client.post("/colleges", {"name": name}).json()["name"] == name


@pytest.mark.parametrize("name", ["  ", "\u00a0", "\u200b \u200e"])
def test_blank_name_is_refused(member_client, name):
    assert member_client.post("/colleges", {"name": name}).json()["fields"] == {
        "name": ["This field may not be blank."]
    }


def test_lone_surrogate_is_refused(member_client):
    body = json.dumps({"name": "\ud800", "scope": "\ud800"})

    assert get_error(post_raw_json(member_client, "/holidays", body)) == (400, "invalid_input")


@pytest.mark.parametrize("date", ["2027-02-30", "0000-01-01", "1999-12-31", "yesterday"])
def test_impossible_date_is_refused(campus, member_client, date):
    assert list(api.put_record(member_client, campus.slot, date=date).json()["fields"]) == ["date"]


@pytest.mark.parametrize("logged_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "soon", 5])
def test_impossible_timestamp_is_refused(campus, member_client, logged_at):
    assert list(api.put_record(member_client, campus.slot, loggedAt=logged_at).json()["fields"]) == ["loggedAt"]


@pytest.mark.parametrize("path", ["/colleges?search=%00", "/colleges?limit=0", "/colleges?offset=99999999999999999999"])
def test_invalid_query_is_refused(member_client, path):
    assert get_error(member_client.get(path)) == (400, "invalid_input")


@pytest.mark.parametrize("body", ["{", "null", "[]", b"\xff\xfe", "[" * 100_000], ids=range(5))
@pytest.mark.parametrize("path", ["/colleges", "/auth/code/request"])
def test_malformed_json_is_refused(member_client, path, body):
    assert get_error(post_raw_json(member_client, path, body)) == (400, "invalid_input")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(ONE_MEGABYTE, 201), (ONE_MEGABYTE + 1, 413)])
def test_json_body_is_limited_to_one_megabyte(member_client, byte_count, expected_status):
    body = '{"name": "New"}'.ljust(byte_count)

    assert post_raw_json(member_client, "/colleges", body).status_code == expected_status
