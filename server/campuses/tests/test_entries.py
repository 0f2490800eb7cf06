from datetime import timedelta

import pytest

from campuses.models import College
from tests import api
from tests.client import ApiClient, get_error
from tests.concurrency import run_concurrently


def create_section(client, batch, name, **fields):
    return client.post(f"/batches/{batch.id}/sections", {"name": name, "localDate": api.TODAY, **fields})


def list_names(client, **query):
    return [entry["name"] for entry in client.get("/colleges", query).json()["results"]]


def test_creator_of_a_section_maintains_its_empty_timetable(outsider_client):
    college = outsider_client.post("/colleges", {"name": "City College"}).json()
    batch = outsider_client.post(f"/colleges/{college['id']}/batches", {"name": "2026 ECE"}).json()

    section = outsider_client.post(f"/batches/{batch['id']}/sections", {"name": "A", "localDate": api.TODAY}).json()

    account, timetable = api.get_account(outsider_client), api.get_followed_timetable(outsider_client)
    assert account["role"] == "maintainer"
    assert account["section"] == {
        "id": section["id"],
        "name": "A",
        "batchId": batch["id"],
        "batchName": "2026 ECE",
        "collegeId": college["id"],
        "collegeName": "City College",
        "maintainerCount": 1,
    }
    assert (timetable["version"], timetable["slots"]) == (0, [])


def test_name_is_unique_after_case_and_whitespace_folding(campus, outsider_client):
    response = outsider_client.post("/colleges", {"name": " institute   OF technology "})

    assert get_error(response) == (409, "name_exists")
    assert response.json()["existingId"] == str(campus.college.id)


@pytest.mark.parametrize(
    "name",
    ["St. Zoë\u2019s - East", "St.\u00a0Zoë's - East", "St. Zoë's \u2013 East\u200b", "St. Zoe\u0308's - East"],
    ids=["curly apostrophe", "non-breaking space", "dash and zero-width space", "combining accent"],
)
def test_name_is_unique_across_keyboards(outsider_client, name):
    College.objects.create(name="St. Zoë's - East")

    assert get_error(outsider_client.post("/colleges", {"name": name})) == (409, "name_exists")


def test_adding_an_existing_section_grants_no_rights(campus, outsider_client):
    assert get_error(create_section(outsider_client, campus.batch, "a")) == (409, "name_exists")
    assert api.get_account(outsider_client)["section"] is None


def test_same_name_is_allowed_under_another_parent(outsider_client):
    college = College.objects.create(name="City College")

    assert outsider_client.post(f"/colleges/{college.id}/batches", {"name": "2025 CSE"}).status_code == 201


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path_template", ["/colleges", "/batches/{batch_id}/sections"])
def test_two_people_adding_one_name_make_one_entry(campus, path_template):
    path, body = path_template.format(batch_id=campus.batch.id), {"name": "New", "localDate": api.TODAY}

    responses = run_concurrently(
        lambda: ApiClient(campus.outsider).post(path, body), lambda: ApiClient(campus.member).post(path, body)
    )

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert (created.status_code, refused.status_code) == (201, 409)
    assert refused.json()["existingId"] == created.json()["id"]


def test_section_is_not_created_when_its_creator_cannot_leave(campus, maintainer_client):
    assert get_error(create_section(maintainer_client, campus.batch, "C")) == (409, "successor_required")
    assert campus.batch.sections.count() == 2


def test_lists_show_member_counts(campus, outsider_client):
    def get_counts(path):
        return {entry["name"]: entry["memberCount"] for entry in outsider_client.get(path).json()["results"]}

    assert get_counts("/colleges") == {"Institute of Technology": 3}
    assert get_counts(f"/colleges/{campus.college.id}/batches") == {"2025 CSE": 3}
    assert get_counts(f"/batches/{campus.batch.id}/sections") == {"A": 2, "B": 1}


def test_list_is_paged_in_name_order(outsider_client):
    for name in ["delta", "Alpha", "Charlie", "bravo"]:
        College.objects.create(name=name)

    assert list_names(outsider_client, limit=2, offset=1) == ["bravo", "Charlie"]
    assert outsider_client.get("/colleges", {"limit": 2}).json()["count"] == 5


def test_search_puts_the_closest_name_first(outsider_client):
    for name in ["Delhi IIT", "IIT Delhi", "Indian Institute of Technology Delhi", "IIT Bombay"]:
        College.objects.create(name=name)

    assert list_names(outsider_client, search="iit delhi") == [
        "IIT Delhi",
        "Delhi IIT",
        "Indian Institute of Technology Delhi",
    ]


@pytest.mark.parametrize(
    "path_template", ["/colleges", "/colleges/{campus.college.id}/batches", "/batches/{campus.batch.id}/sections"]
)
def test_twenty_entries_of_a_kind_per_day(campus, outsider_client, clock, path_template):
    def create_entry(index):
        body = {"name": f"Entry {index}", "localDate": api.TODAY}
        return outsider_client.post(path_template.format(campus=campus), body)

    assert {create_entry(index).status_code for index in range(20)} == {201}
    assert get_error(create_entry(20)) == (429, "daily_limit_reached")
    clock.shift(timedelta(days=1))
    assert create_entry(20).status_code == 201
