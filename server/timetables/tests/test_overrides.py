import pytest

from tests import api
from tests.client import get_error


@pytest.fixture
def slot_override_path(campus):
    return f"/timetables/{campus.timetable.id}/slot-overrides/{campus.slot.id}/2027-01-18"


@pytest.fixture
def day_override_path(campus):
    return f"/timetables/{campus.timetable.id}/day-overrides/2026-09-12"


def test_cancellation_syncs_without_a_new_version(campus, maintainer_client, member_client, slot_override_path):
    cursor = api.get_sync(member_client)["cursor"]

    maintainer_client.put(slot_override_path, {"isCancelled": True})

    [timetable] = api.get_sync(member_client, cursor)["timetables"]
    assert timetable["version"] == 0
    assert timetable["slotOverrides"] == [
        {
            "slotId": str(campus.slot.id),
            "date": "2027-01-18",
            "isCancelled": True,
            "start": None,
            "end": None,
            "room": None,
        }
    ]


def test_second_override_replaces_the_first(maintainer_client, slot_override_path):
    maintainer_client.put(slot_override_path, {"isCancelled": False, "room": "LH-9"})

    maintainer_client.put(slot_override_path, {"isCancelled": False, "start": "11:00", "end": "12:00"})

    [override] = api.get_followed_timetable(maintainer_client)["slotOverrides"]
    assert (override["start"], override["room"]) == ("11:00", None)


@pytest.mark.parametrize("times", [{"start": "11:00"}, {"start": "11:00", "end": "10:00"}])
def test_override_needs_an_ordered_pair_of_times(maintainer_client, slot_override_path, times):
    response = maintainer_client.put(slot_override_path, {"isCancelled": False, **times})

    assert get_error(response) == (400, "invalid_input")


def test_slot_of_another_timetable_cannot_be_overridden(campus, sibling_client):
    path = f"/timetables/{campus.sibling_section.timetables.get().id}/slot-overrides/{campus.slot.id}/2027-01-18"

    assert get_error(sibling_client.put(path, {"isCancelled": True})) == (404, "not_found")


def test_saturday_follows_monday(maintainer_client, member_client, day_override_path):
    maintainer_client.put(day_override_path, {"weekday": 1})

    assert api.get_followed_timetable(member_client)["dayOverrides"] == [{"date": "2026-09-12", "weekday": 1}]


def test_overrides_can_be_undone(maintainer_client, member_client, slot_override_path, day_override_path):
    maintainer_client.put(slot_override_path, {"isCancelled": True})
    maintainer_client.put(day_override_path, {"weekday": 1})
    cursor = api.get_sync(member_client)["cursor"]

    maintainer_client.delete(slot_override_path)
    maintainer_client.delete(day_override_path)

    [timetable] = api.get_sync(member_client, cursor)["timetables"]
    assert (timetable["slotOverrides"], timetable["dayOverrides"]) == ([], [])
