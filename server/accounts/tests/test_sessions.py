from datetime import timedelta

import pytest

from accounts.sign_in import create_session
from tests.api import get_account
from tests.client import ApiClient, get_error
from tests.factories import UserFactory

PASSWORD = "correct horse battery"


@pytest.fixture
def user(db, clock):
    return UserFactory(email="student@example.com", password=PASSWORD)


def sign_in(password, email="student@example.com"):
    return ApiClient().post("/auth/password", {"email": email, "password": password})


def refresh_session(refresh_token):
    return ApiClient().post("/auth/refresh", {"refreshToken": refresh_token})


def sync_with_token(access_token):
    return ApiClient().get("/sync", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def test_password_signs_in(user):
    assert sync_with_token(sign_in(PASSWORD, " STUDENT@example.com").json()["accessToken"]).status_code == 200


def test_wrong_password_is_refused(user):
    assert get_error(sign_in("wrong")) == (400, "invalid_credentials")


def test_ten_wrong_passwords_lock_password_sign_in(user):
    for _ in range(10):
        sign_in("wrong")

    assert get_error(sign_in(PASSWORD)) == (429, "too_many_attempts")


def test_right_passwords_do_not_count_towards_the_lockout(user):
    assert {sign_in(PASSWORD).status_code for _ in range(12)} == {200}


def test_new_password_replaces_the_old_one(user):
    ApiClient(user).put("/account/password", {"password": " spaces are kept "})

    assert (sign_in(PASSWORD).status_code, sign_in(" spaces are kept ").status_code) == (400, 200)


def test_account_reports_a_first_password(member_client, campus):
    member_client.put("/account/password", {"password": PASSWORD})
    campus.member.refresh_from_db()

    assert get_account(member_client)["hasPassword"] is True


@pytest.mark.parametrize("password", ["short", "password123", "8403957261"])
def test_weak_password_is_refused(user, password):
    assert get_error(ApiClient(user).put("/account/password", {"password": password})) == (400, "weak_password")


def test_password_change_ends_the_other_sessions(user):
    other_session = create_session(user)

    new_session = ApiClient(user).put("/account/password", {"password": "another long one"}).json()

    assert get_error(sync_with_token(other_session.access_token)) == (401, "not_authenticated")
    assert get_error(refresh_session(other_session.refresh_token)) == (401, "not_authenticated")
    assert refresh_session(new_session["refreshToken"]).status_code == 200


def test_expired_access_token_is_refused(user, clock):
    session = create_session(user)
    clock.shift(timedelta(minutes=31))

    assert get_error(sync_with_token(session.access_token)) == (401, "not_authenticated")


def test_refresh_can_be_repeated_after_a_lost_reply(user):
    session = create_session(user)
    refresh_session(session.refresh_token)

    assert sync_with_token(refresh_session(session.refresh_token).json()["accessToken"]).status_code == 200


def test_refreshing_extends_the_session(user, clock):
    session = create_session(user)
    clock.shift(timedelta(days=170))
    rotated_token = refresh_session(session.refresh_token).json()["refreshToken"]
    clock.shift(timedelta(days=170))

    assert (refresh_session(session.refresh_token).status_code, refresh_session(rotated_token).status_code) == (
        401,
        200,
    )


def test_token_types_are_not_interchangeable(user):
    session = create_session(user)

    assert refresh_session(session.access_token).status_code == 401
    assert sync_with_token(session.refresh_token).status_code == 401


def test_refresh_ignores_an_expired_bearer_header(user):
    body = {"refreshToken": create_session(user).refresh_token}

    assert ApiClient().post("/auth/refresh", body, HTTP_AUTHORIZATION="Bearer expired").status_code == 200
