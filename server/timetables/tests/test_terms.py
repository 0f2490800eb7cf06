from datetime import date

from tests import api
from tests.api import start_term
from tests.client import get_error
from tests.factories import SlotFactory, SubjectFactory, create_personal_timetable


def test_members_follow_the_new_term(campus, maintainer_client, member_client):
    start_term(maintainer_client, campus.timetable, termEnd="2027-05-01")

    timetable = api.get_followed_timetable(member_client)
    assert (timetable["version"], timetable["termStart"], timetable["termEnd"]) == (1, "2027-01-18", "2027-05-01")
    assert timetable["slots"] == []


def test_earlier_term_and_its_records_stay_in_the_snapshot(campus, maintainer_client, member_client):
    api.put_record(member_client, campus.slot)
    cursor = api.get_sync(member_client)["cursor"]

    start_term(maintainer_client, campus.timetable)

    result = api.get_sync(member_client, cursor)
    assert (result["isSnapshot"], len(result["records"])) == (True, 1)
    assert [timetable["archivedOn"] for timetable in result["timetables"]] == ["2027-01-11", None]


def test_former_member_does_not_follow_the_new_term(campus, maintainer_client, member_client):
    api.set_membership(member_client, campus.sibling_section)

    start_term(maintainer_client, campus.timetable)

    assert len(api.get_account(member_client)["enrollments"]) == 2


def test_copied_classes_get_fresh_ids(campus, maintainer_client):
    timetable = start_term(maintainer_client, campus.timetable, copiesClasses=True).json()

    [subject], [slot] = timetable["subjects"], timetable["slots"]
    assert (subject["name"], slot["subjectId"], slot["start"]) == ("Algorithms", subject["id"], "09:00")
    assert {subject["id"], slot["id"]} & {str(campus.subject.id), str(campus.slot.id)} == set()


def test_retired_and_extra_classes_are_not_copied(campus, maintainer_client):
    SlotFactory(subject=campus.subject, weekday=2, valid_until=date(2027, 1, 11))
    SlotFactory(
        subject=campus.subject, weekday=3, is_extra=True, valid_from=date(2027, 1, 13), valid_until=date(2027, 1, 14)
    )

    timetable = start_term(maintainer_client, campus.timetable, copiesClasses=True).json()

    assert [slot["weekday"] for slot in timetable["slots"]] == [1]


def test_class_deleted_on_a_later_local_date_is_not_copied(campus, maintainer_client):
    SlotFactory(subject=campus.subject, weekday=2, valid_until=date(2027, 1, 12))

    timetable = start_term(maintainer_client, campus.timetable, copiesClasses=True).json()

    assert [slot["weekday"] for slot in timetable["slots"]] == [1]


def test_slot_of_a_merged_subject_is_copied_under_the_target(campus, maintainer_client):
    SlotFactory(subject=SubjectFactory(timetable=campus.timetable, name="Algo", merged_into=campus.subject))

    timetable = start_term(maintainer_client, campus.timetable, copiesClasses=True).json()

    assert ([subject["name"] for subject in timetable["subjects"]], len(timetable["slots"])) == (["Algorithms"], 2)


def test_copy_keeps_a_members_choices_but_not_the_baseline(campus, maintainer_client, member_client):
    baseline = {"attendedCount": 8, "heldCount": 12, "baselineDate": api.TODAY}
    preference = {"loggedAt": api.LOGGED_AT, "isHidden": True, "baseline": baseline}
    member_client.patch(f"/subjects/{campus.subject.id}/preference", preference)
    member_client.patch(f"/timetables/{campus.timetable.id}/enrollment", {"loggedAt": api.LOGGED_AT, "groups": ["B2"]})

    start_term(maintainer_client, campus.timetable, copiesClasses=True)

    account = api.get_account(member_client)
    copied_preference = account["subjectPreferences"][-1]
    assert account["enrollments"][-1]["groups"] == ["B2"]
    assert (copied_preference["isHidden"], copied_preference["baseline"]) == (True, None)


def test_archived_timetable_cannot_be_saved(campus, maintainer_client):
    start_term(maintainer_client, campus.timetable)

    assert get_error(api.save_timetable(maintainer_client, campus.timetable)) == (409, "version_conflict")


def test_stale_base_version_starts_no_term(campus, maintainer_client):
    assert get_error(start_term(maintainer_client, campus.timetable, baseVersion=7)) == (409, "version_conflict")


def test_owner_starts_a_personal_term(campus, member_client):
    successor = start_term(member_client, create_personal_timetable(campus.member)).json()

    assert api.get_account(member_client)["timetableId"] == successor["id"]


def test_twenty_terms_per_day(campus, maintainer_client):
    def start_next_term():
        timetable = campus.section.timetables.get(archived_on=None)
        return start_term(maintainer_client, timetable, baseVersion=timetable.version)

    assert {start_next_term().status_code for _ in range(20)} == {201}
    assert get_error(start_next_term()) == (429, "daily_limit_reached")
