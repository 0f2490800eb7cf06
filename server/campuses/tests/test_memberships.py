import pytest

from campuses.models import Membership
from tests import api
from tests.client import ApiClient, get_error
from tests.concurrency import run_concurrently
from tests.factories import create_member


def get_maintainer_path(campus, user):
    return f"/sections/{campus.section.id}/maintainers/{user.id}"


def count_maintainers(section):
    return section.memberships.filter(is_maintainer=True).count()


def test_joining_follows_the_sections_timetable(campus, outsider_client):
    account = api.set_membership(outsider_client, campus.section).json()

    assert (account["role"], account["timetableId"]) == ("student", str(campus.timetable.id))
    assert [(item["label"], item["followedFrom"], item["groups"]) for item in account["enrollments"]] == [
        ("2025 CSE, A", "2027-01-11", None)
    ]


def test_no_section_means_a_personal_timetable(outsider_client):
    api.set_membership(outsider_client, None)

    timetable = api.get_followed_timetable(outsider_client)
    assert (timetable["ownerType"], timetable["version"]) == ("user", 0)


def test_joining_ones_own_section_changes_nothing(campus, maintainer_client):
    account = api.set_membership(maintainer_client, campus.section).json()

    assert (account["role"], account["enrollments"][0]["followedFrom"]) == ("maintainer", "2025-01-06")


def test_returning_to_a_section_starts_a_new_period_of_following(campus, member_client):
    api.set_membership(member_client, None)

    account = api.set_membership(member_client, campus.section).json()

    assert [enrollment["followedFrom"] for enrollment in account["enrollments"]] == ["2027-01-11", "2027-01-11"]


def test_local_date_that_has_not_begun_is_refused(campus, outsider_client):
    response = api.set_membership(outsider_client, campus.section, localDate="2027-01-12")

    assert get_error(response) == (400, "future_date")


def test_last_maintainer_cannot_leave_without_a_successor(campus, maintainer_client):
    assert get_error(api.set_membership(maintainer_client, None)) == (409, "successor_required")
    assert api.get_account(maintainer_client)["role"] == "maintainer"


@pytest.mark.parametrize("role", ["outsider", "maintainer"])
def test_successor_must_be_another_member(campus, maintainer_client, role):
    response = api.set_membership(maintainer_client, None, successorId=getattr(campus, role).id)

    assert get_error(response) == (409, "successor_required")


def test_leaving_hands_the_rights_to_the_successor(campus, maintainer_client, member_client):
    api.set_membership(maintainer_client, None, successorId=campus.member.id)

    assert api.get_account(member_client)["role"] == "maintainer"
    assert api.set_membership(maintainer_client, campus.section).json()["role"] == "student"


def test_student_cannot_appoint_a_successor(campus, member_client):
    other_member = create_member(campus.section)

    api.set_membership(member_client, None, successorId=other_member.id)

    assert count_maintainers(campus.section) == 1


def test_next_person_to_join_an_empty_section_maintains_it(campus, sibling_client, outsider_client):
    api.set_membership(sibling_client, None)

    assert api.set_membership(outsider_client, campus.sibling_section).json()["role"] == "maintainer"


def test_new_maintainer_learns_of_it_by_sync(campus, maintainer_client, member_client):
    cursor = api.get_sync(member_client)["cursor"]

    maintainer_client.put(get_maintainer_path(campus, campus.member))

    account = api.get_sync(member_client, cursor)["account"]
    assert (account["role"], account["section"]["maintainerCount"]) == ("maintainer", 2)


def test_only_a_member_can_be_appointed(campus, maintainer_client):
    assert get_error(maintainer_client.put(get_maintainer_path(campus, campus.outsider))) == (404, "not_found")


def test_last_maintainer_cannot_be_removed(campus, maintainer_client):
    response = maintainer_client.delete(get_maintainer_path(campus, campus.maintainer))

    assert get_error(response) == (409, "last_maintainer")
    assert count_maintainers(campus.section) == 1


def test_members_are_listed_by_display_name_with_maintainers_first(campus, member_client):
    assert member_client.get(f"/sections/{campus.section.id}/members").json() == {
        "count": 2,
        "results": [
            {"id": str(campus.maintainer.id), "displayName": "Section Maintainer", "isMaintainer": True},
            {"id": str(campus.member.id), "displayName": "Member", "isMaintainer": False},
        ],
    }


def test_member_order_ignores_case(campus, member_client):
    create_member(campus.section, display_name="classmate")

    members = member_client.get(f"/sections/{campus.section.id}/members").json()["results"]

    assert [member["displayName"] for member in members] == ["Section Maintainer", "classmate", "Member"]


@pytest.mark.parametrize(("search", "expected_count"), [("MAINT sect", 1), ("example.com", 0)])
def test_member_search_covers_display_names_only(campus, member_client, search, expected_count):
    response = member_client.get(f"/sections/{campus.section.id}/members", {"search": search})

    assert response.json()["count"] == expected_count


@pytest.mark.django_db(transaction=True)
class TestConcurrentChanges:
    @pytest.fixture(autouse=True)
    def add_second_maintainer(self, transactional_db, campus):
        Membership.objects.filter(user=campus.member).update(is_maintainer=True)
        create_member(campus.section)

    def test_two_maintainers_leaving_at_once_leave_one(self, campus, maintainer_client, member_client):
        responses = run_concurrently(
            lambda: api.set_membership(maintainer_client, None), lambda: api.set_membership(member_client, None)
        )

        assert sorted(response.status_code for response in responses) == [200, 409]
        assert count_maintainers(campus.section) == 1

    def test_two_maintainers_removing_each_other_leave_one(self, campus, maintainer_client, member_client):
        responses = run_concurrently(
            lambda: maintainer_client.delete(get_maintainer_path(campus, campus.member)),
            lambda: member_client.delete(get_maintainer_path(campus, campus.maintainer)),
        )

        assert sorted(response.status_code for response in responses) == [204, 403]
        assert count_maintainers(campus.section) == 1

    def test_two_maintainers_deleting_their_accounts_leave_a_successor(self, campus, maintainer_client, member_client):
        responses = run_concurrently(
            lambda: maintainer_client.delete("/account"), lambda: member_client.delete("/account")
        )

        assert [response.status_code for response in responses] == [204, 204]
        assert count_maintainers(campus.section) == 1

    def test_moves_in_opposite_directions_between_batches_do_not_deadlock(self, campus, outsider_client):
        other_batch = campus.college.batches.create(name="2025 ECE")
        outsider_client.post(f"/batches/{other_batch.id}/sections", {"name": "A", "localDate": api.TODAY})
        sections = [campus.section, other_batch.sections.get()]

        def build_mover(start_index):
            client = ApiClient(create_member(sections[start_index]))
            return lambda: {
                api.set_membership(client, sections[(start_index + n) % 2]).status_code for n in range(1, 7)
            }

        assert run_concurrently(*map(build_mover, [0, 1, 0, 1])) == [{200}] * 4
