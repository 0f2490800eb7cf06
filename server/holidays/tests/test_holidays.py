from uuid import uuid4

import pytest

from holidays.models import Holiday
from tests import api
from tests.api import create_holiday
from tests.client import get_error
from tests.factories import HolidayFactory, create_personal_timetable


def get_holidays(client):
    return api.get_followed_timetable(client)["holidays"]


def test_member_sees_who_announced_a_holiday(campus, maintainer_client, member_client):
    holiday_id = str(uuid4())

    create_holiday(maintainer_client, id=holiday_id)

    assert get_holidays(member_client) == [
        {
            "id": holiday_id,
            "scope": "section",
            "startDate": "2027-01-12",
            "endDate": "2027-01-12",
            "name": "Sports Day",
            "announcedByName": "Section Maintainer",
            "announcingSectionId": str(campus.section.id),
            "announcingSectionName": "A",
            "isExempt": False,
        }
    ]


def test_preview_hides_the_announcer_from_non_members(campus, maintainer_client, outsider_client):
    create_holiday(maintainer_client)

    [holiday] = outsider_client.get(f"/sections/{campus.section.id}/timetable").json()["holidays"]

    assert holiday["announcedByName"] is None


def test_announcers_new_name_is_synced(maintainer_client, sibling_client):
    create_holiday(maintainer_client, scope="batch")
    cursor = api.get_sync(sibling_client)["cursor"]

    maintainer_client.patch("/account", {"displayName": "Class Representative"})

    [timetable] = api.get_sync(sibling_client, cursor)["timetables"]
    assert timetable["holidays"][0]["announcedByName"] == "Class Representative"


@pytest.mark.parametrize(("scope", "expected_count"), [("section", 0), ("batch", 1)])
def test_scope_decides_whether_a_sibling_section_has_the_holiday(
    maintainer_client, sibling_client, scope, expected_count
):
    create_holiday(maintainer_client, scope=scope)

    assert len(get_holidays(sibling_client)) == expected_count


def test_batch_holiday_does_not_reach_another_batch(campus, maintainer_client, member_client):
    other_batch = campus.college.batches.create(name="2025 ECE")
    member_client.post(f"/batches/{other_batch.id}/sections", {"name": "A", "localDate": api.TODAY})

    create_holiday(maintainer_client, scope="batch")

    assert get_holidays(member_client) == []


def test_each_timetable_keeps_only_its_own_holidays(campus, maintainer_client, member_client):
    create_holiday(maintainer_client)
    create_personal_timetable(campus.member)

    create_holiday(member_client, scope="user", name="Trip")

    timetables = api.get_sync(member_client)["timetables"]
    assert [[holiday["name"] for holiday in item["holidays"]] for item in timetables] == [["Sports Day"], ["Trip"]]


def test_user_holiday_needs_a_personal_timetable(member_client):
    assert get_error(create_holiday(member_client, scope="user")) == (403, "forbidden")


def test_user_holiday_is_closed_to_other_users(campus, maintainer_client):
    holiday = HolidayFactory(scope="user", user=campus.member)

    assert get_error(maintainer_client.delete(f"/holidays/{holiday.id}")) == (403, "forbidden")


def test_retry_creates_no_second_holiday(maintainer_client):
    holiday_id = str(uuid4())

    statuses = [create_holiday(maintainer_client, id=holiday_id).status_code for _ in range(2)]

    assert (statuses, Holiday.objects.count()) == ([201, 201], 1)


def test_id_of_another_users_holiday_is_refused(campus, maintainer_client):
    holiday = HolidayFactory(scope="user", user=campus.member)

    assert get_error(create_holiday(maintainer_client, id=str(holiday.id))) == (400, "invalid_input")


def test_holiday_lasts_at_most_120_days(maintainer_client):
    assert create_holiday(maintainer_client, endDate="2027-05-11").status_code == 201
    assert get_error(create_holiday(maintainer_client, endDate="2027-05-12")) == (400, "holiday_too_long")


def test_holiday_cannot_end_before_it_starts(maintainer_client):
    assert list(create_holiday(maintainer_client, endDate="2027-01-11").json()["fields"]) == ["endDate"]


def test_batch_holiday_cannot_start_before_today(maintainer_client):
    assert create_holiday(maintainer_client, scope="batch", startDate="2027-01-11").status_code == 201
    assert get_error(create_holiday(maintainer_client, scope="batch", startDate="2027-01-10")) == (
        400,
        "holiday_in_past",
    )


def test_backdated_local_date_does_not_admit_a_past_batch_holiday(maintainer_client):
    response = create_holiday(maintainer_client, scope="batch", startDate="2027-01-04", localDate="2027-01-04")

    assert get_error(response) == (400, "holiday_in_past")


def test_past_section_holiday_deletes_no_record(campus, maintainer_client, member_client):
    api.put_record(member_client, campus.slot, date="2027-01-04")

    assert create_holiday(maintainer_client, startDate="2027-01-04").status_code == 201

    assert [record["status"] for record in api.get_sync(member_client)["records"]] == ["present"]


def test_deleting_one_of_two_overlapping_holidays_syncs_the_other(maintainer_client, sibling_client):
    first = create_holiday(maintainer_client, scope="batch", endDate="2027-01-14").json()
    create_holiday(maintainer_client, scope="batch", startDate="2027-01-14", endDate="2027-01-15", name="Second")
    cursor = api.get_sync(sibling_client)["cursor"]

    maintainer_client.delete(f"/holidays/{first['id']}")

    [timetable] = api.get_sync(sibling_client, cursor)["timetables"]
    assert [holiday["name"] for holiday in timetable["holidays"]] == ["Second"]


def test_exemption_covers_only_the_callers_section(campus, sibling_client, member_client):
    holiday = HolidayFactory(announcing_section=campus.section)

    sibling_client.put(f"/holidays/{holiday.id}/exemption")

    assert (get_holidays(sibling_client)[0]["isExempt"], get_holidays(member_client)[0]["isExempt"]) == (True, False)


def test_exemption_can_be_removed(campus, sibling_client):
    holiday = HolidayFactory(announcing_section=campus.section)
    sibling_client.put(f"/holidays/{holiday.id}/exemption")
    cursor = api.get_sync(sibling_client)["cursor"]

    sibling_client.delete(f"/holidays/{holiday.id}/exemption")

    assert api.get_sync(sibling_client, cursor)["timetables"][0]["holidays"][0]["isExempt"] is False


def test_twenty_holidays_per_day_including_deleted_ones(maintainer_client):
    for _ in range(20):
        maintainer_client.delete(f"/holidays/{create_holiday(maintainer_client).json()['id']}")

    assert get_error(create_holiday(maintainer_client)) == (429, "daily_limit_reached")
