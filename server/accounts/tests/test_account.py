import pytest
from django.apps import apps
from django.core import serializers

from accounts.models import Device
from accounts.sign_in import create_session
from tests import api
from tests.client import ApiClient, get_error
from tests.factories import SlotFactory, SubjectFactory, create_member, create_personal_timetable


def update_settings(client, logged_at=api.LOGGED_AT, **fields):
    return client.patch("/settings", {"loggedAt": logged_at, **fields})


def register_device(client, device_id, push_token):
    return client.put(f"/devices/{device_id}", {"pushToken": push_token, "platform": "ios"})


def dump_database():
    return "".join(serializers.serialize("json", model.objects.all()) for model in apps.get_models())


def test_new_account_has_the_default_settings(outsider_client):
    assert api.get_account(outsider_client)["settings"] == {
        "goalPercent": 75,
        "theme": "system",
        "remindersOn": True,
        "defaultLeadMin": 10,
        "classEndPromptOn": False,
        "loggedAt": None,
    }


def test_older_settings_write_loses_only_the_fields_written_since(member_client):
    update_settings(member_client, "2027-01-11T08:00:00.002Z", theme="dark")

    settings = update_settings(member_client, "2027-01-11T08:00:00.001Z", theme="light", goalPercent=80).json()

    assert (settings["theme"], settings["goalPercent"], settings["loggedAt"]) == (
        "dark",
        80,
        "2027-01-11T08:00:00.002Z",
    )


def test_stored_setting_wins_a_tie(member_client):
    update_settings(member_client, theme="dark")

    assert update_settings(member_client, theme="light").json()["theme"] == "dark"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_status"),
    [
        ("goalPercent", 0, 400),
        ("goalPercent", 1, 200),
        ("goalPercent", 100, 200),
        ("goalPercent", 101, 400),
        ("goalPercent", 75.5, 400),
        ("defaultLeadMin", -1, 400),
        ("defaultLeadMin", 0, 200),
        ("defaultLeadMin", 120, 200),
        ("defaultLeadMin", 121, 400),
    ],
)
def test_setting_ranges(member_client, field_name, value, expected_status):
    assert update_settings(member_client, **{field_name: value}).status_code == expected_status


def test_role_is_not_writable(member_client):
    account = member_client.patch("/account", {"displayName": " New Name ", "role": "maintainer"}).json()

    assert (account["displayName"], account["role"]) == ("New Name", "student")


@pytest.mark.parametrize(("device_id", "push_token"), [("phone", "new-token"), ("new-phone", "token")])
def test_device_or_token_moves_to_the_user_who_registers_it(
    campus, member_client, maintainer_client, device_id, push_token
):
    register_device(member_client, "phone", "token")

    register_device(maintainer_client, device_id, push_token)

    assert list(Device.objects.values_list("id", "push_token", "user")) == [
        (device_id, push_token, campus.maintainer.id)
    ]


def test_only_the_owner_unregisters_a_device(member_client, maintainer_client):
    register_device(member_client, "phone", "token")

    maintainer_client.delete("/devices/phone")
    assert Device.objects.count() == 1
    member_client.delete("/devices/phone")
    assert Device.objects.count() == 0


def test_eleventh_device_replaces_the_oldest(member_client, clock):
    for index in range(11):
        register_device(member_client, f"{index:02d}", f"token-{index}")
        clock.shift(1)

    assert (Device.objects.count(), Device.objects.earliest("id").id) == (10, "01")


def test_deletion_leaves_no_row_or_file_of_the_user(campus, settings):
    user, client = campus.outsider, ApiClient(campus.outsider)
    slot = SlotFactory(subject=SubjectFactory(timetable=create_personal_timetable(user), name="Private Subject"))
    responses = [
        api.put_record(client, slot),
        client.patch(f"/subjects/{slot.subject_id}/preference", {"loggedAt": api.LOGGED_AT, "isMuted": True}),
        api.create_holiday(client, scope="user", name="Private Day"),
        api.create_scan(client),
        register_device(client, "phone", "private-token"),
        client.post("/colleges", {"name": "Another College"}),
        client.post(f"/batches/{campus.batch.id}/sections", {"name": "C", "localDate": api.TODAY}),
        api.create_holiday(client, scope="batch"),
        client.post("/auth/code/request", {"email": user.email}),
    ]
    client.post("/auth/password", {"email": user.email, "password": "wrong"})
    assert [response.status_code // 100 for response in responses] == [2] * 9

    assert client.delete("/account").status_code == 204

    dump = dump_database()
    assert [text for text in (str(user.id), user.email, "Outsider", "Private", "private") if text in dump] == []
    assert list(settings.MEDIA_ROOT.rglob("*.*")) == []


def test_deletion_ends_the_sessions(campus, member_client, anonymous_client):
    session = create_session(campus.member)

    member_client.delete("/account")

    assert get_error(member_client.get("/sync")) == (401, "not_authenticated")
    assert anonymous_client.post("/auth/refresh", {"refreshToken": session.refresh_token}).status_code == 401


def test_deletion_keeps_the_sections_timetable_and_holidays(maintainer_client, member_client):
    api.create_holiday(maintainer_client)

    maintainer_client.delete("/account")

    timetable = api.get_followed_timetable(member_client)
    assert len(timetable["slots"]) == 1
    assert [(holiday["name"], holiday["announcedByName"]) for holiday in timetable["holidays"]] == [
        ("Sports Day", None)
    ]


def test_longest_standing_member_succeeds_a_deleted_last_maintainer(campus, maintainer_client, member_client, clock):
    clock.shift(1)
    later_client = ApiClient(create_member(campus.section))

    maintainer_client.delete("/account")

    assert (api.get_account(member_client)["role"], api.get_account(later_client)["role"]) == ("maintainer", "student")
