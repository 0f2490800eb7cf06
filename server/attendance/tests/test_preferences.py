import pytest

from tests import api
from tests.client import get_error

BASELINE = {"attendedCount": 8, "heldCount": 12, "baselineDate": "2027-01-11"}


@pytest.fixture
def update_preference(campus, member_client):
    def send_update(logged_at=api.LOGGED_AT, **fields):
        return member_client.patch(f"/subjects/{campus.subject.id}/preference", {"loggedAt": logged_at, **fields})

    return send_update


def test_preference_reaches_the_account(campus, member_client, update_preference):
    update_preference(baseline=BASELINE, leadMin=0)

    assert api.get_account(member_client)["subjectPreferences"] == [
        {
            "subjectId": str(campus.subject.id),
            "leadMin": 0,
            "isMuted": False,
            "isHidden": False,
            "baseline": BASELINE,
            "loggedAt": api.LOGGED_AT,
        }
    ]


def test_offline_baseline_survives_a_later_edit_of_another_field(update_preference):
    update_preference("2027-01-11T07:00:00Z", isMuted=True)

    preference = update_preference("2027-01-11T06:00:00Z", baseline=BASELINE).json()

    assert (preference["isMuted"], preference["baseline"]) == (True, BASELINE)


def test_null_clears_the_baseline(update_preference):
    update_preference("2027-01-11T06:00:00Z", baseline=BASELINE)

    assert update_preference("2027-01-11T07:00:00Z", baseline=None).json()["baseline"] is None


def test_baseline_cannot_attend_more_than_was_held(update_preference):
    response = update_preference(baseline={**BASELINE, "attendedCount": 13})

    assert response.json()["fields"] == {"baseline.attendedCount": ["Must not exceed heldCount."]}


def test_lead_time_above_120_minutes_is_refused(update_preference):
    assert get_error(update_preference(leadMin=121)) == (400, "invalid_input")


def test_older_choice_of_groups_loses(campus, member_client):
    path = f"/timetables/{campus.timetable.id}/enrollment"
    member_client.patch(path, {"loggedAt": "2027-01-11T07:00:00Z", "groups": ["B2"]})

    assert member_client.patch(path, {"loggedAt": "2027-01-11T06:00:00Z", "groups": ["B1"]}).json()["groups"] == ["B2"]
