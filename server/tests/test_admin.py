import pytest
from django.contrib import admin

from accounts.models import User
from tests import api
from tests.factories import HolidayFactory

PASSWORD = "correct horse battery"


@pytest.fixture
def operator(campus):
    return User.objects.create_superuser("operator@example.com", PASSWORD)


@pytest.fixture
def operator_client(client, operator):
    client.force_login(operator)
    return client


@pytest.fixture
def sync_member(member_client):
    """Returns what the member's phone receives about changes made during the test."""
    cursor = api.get_sync(member_client)["cursor"]
    return lambda: api.get_sync(member_client, cursor)


def log_in(client, email, password):
    return client.post("/admin/login/?next=/admin/", {"username": email, "password": password})


def test_every_list_renders_with_a_search(campus, operator_client):
    HolidayFactory(announcing_section=campus.section)
    paths = [f"/admin/{model._meta.app_label}/{model._meta.model_name}/?q=e" for model in admin.site._registry]

    assert {operator_client.get(path).status_code for path in paths} == {200}


def test_rename_reaches_the_members(campus, operator_client, sync_member):
    operator_client.post(f"/admin/campuses/college/{campus.college.id}/change/", {"name": "City College"})

    assert sync_member()["account"]["section"]["collegeName"] == "City College"


def test_rename_to_a_siblings_name_is_refused(campus, operator_client):
    response = operator_client.post(f"/admin/campuses/section/{campus.section.id}/change/", {"name": "b"})

    assert response.context["adminform"].form.errors == {"name": ["Another entry here has this name."]}


def test_appointment_reaches_the_member(campus, operator_client, sync_member):
    selection = {"action": "appoint_maintainers", "_selected_action": [campus.member.id]}

    operator_client.post("/admin/campuses/membership/?is_maintainer__exact=0", selection)

    assert sync_member()["account"]["role"] == "maintainer"


def test_removal_of_a_false_holiday_reaches_the_members(campus, operator_client, sync_member):
    holiday = HolidayFactory(announcing_section=campus.sibling_section)
    holiday.exempt_sections.add(campus.section)

    operator_client.post(f"/admin/holidays/holiday/{holiday.id}/delete/", {"post": "yes"})

    assert sync_member()["timetables"][0]["holidays"] == []


def test_operator_logs_in(client, operator):
    assert log_in(client, "Operator@example.com", PASSWORD).headers["Location"] == "/admin/"


def test_student_cannot_log_in(client, campus):
    User.objects.create_user("student@example.com", PASSWORD)
    log_in(client, "student@example.com", PASSWORD)

    assert client.get("/admin/").status_code == 302


def test_login_is_locked_after_ten_wrong_passwords(client, operator):
    for _ in range(10):
        log_in(client, operator.email, "wrong")

    response = log_in(client, operator.email, PASSWORD)

    assert response.context["form"].non_field_errors() == ["Too many wrong passwords. Try again later."]


def test_login_with_an_invalid_address_shows_the_form_again(client, db):
    # U+0130 becomes two characters in lower case, which exceeds the length of an address.
    assert log_in(client, "\u0130" * 254, PASSWORD).status_code == 200
