from datetime import timedelta
from functools import partial

import pytest
from django.core import mail

from accounts.models import SignInCode, User
from accounts.tasks import delete_expired_sign_in_data
from core.models import UsageCounter
from tests.client import ApiClient, get_error
from tests.concurrency import hold_transaction_open, run_concurrently
from tests.factories import UserFactory

EMAIL = "student@example.com"


def request_code(client, email=EMAIL):
    assert client.post("/auth/code/request", {"email": email}).status_code == 204
    return mail.outbox[-1].subject[:6]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def send_wrong_codes(client, code, count):
    return [verify_code(client, get_wrong_code(code)) for _ in range(count)]


def test_verified_code_creates_the_account(anonymous_client):
    session = verify_code(anonymous_client, request_code(anonymous_client)).json()

    account = anonymous_client.get("/sync", HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}").json()["account"]
    assert session["isNewAccount"] is True
    assert (account["email"], account["displayName"], account["timetableId"]) == (EMAIL, "", None)


def test_requesting_a_code_creates_no_account(anonymous_client):
    request_code(anonymous_client)

    assert User.objects.count() == 0


@pytest.mark.parametrize(
    "email",
    [" Student@Example.COM ", f"\u00a0{EMAIL}\n", f"{EMAIL}\u200b", f"\u202a{EMAIL}\u202c", "student@\uff45xample.com"],
    ids=["case", "non-breaking space", "zero-width space", "direction marks", "full-width letter"],
)
def test_typed_or_pasted_email_reaches_the_same_account(anonymous_client, email):
    user = UserFactory(email=EMAIL)

    session = verify_code(anonymous_client, request_code(anonymous_client, email), email).json()

    assert (session["userId"], session["isNewAccount"]) == (str(user.id), False)


def test_non_ascii_email_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code/request", {"email": "student@exam\ufe0fple.com"})

    assert response.json()["fields"] == {"email": ["Enter a valid email address."]}


@pytest.mark.parametrize("separator", [" ", "\u00a0", "\u200b"])
def test_code_may_be_typed_in_two_groups(anonymous_client, separator):
    code = request_code(anonymous_client)

    assert verify_code(anonymous_client, f"{code[:3]}{separator}{code[3:]}").status_code == 200


def test_email_holds_the_code_as_text_and_html(anonymous_client):
    code = request_code(anonymous_client)

    message = mail.outbox[0]
    assert message.to == [EMAIL]
    assert message.body.startswith(f"Your Rollbell sign-in code is {code}\n")
    assert f">{code}</p>" in message.alternatives[0].content


def test_code_is_stored_as_a_hash(anonymous_client):
    request_code(anonymous_client)

    assert len(bytes.fromhex(SignInCode.objects.get().code_hash)) == 32


def test_code_works_once(anonymous_client):
    code = request_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert get_error(verify_code(anonymous_client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(anonymous_client, clock, elapsed_seconds, expected_status):
    code = request_code(anonymous_client)
    clock.shift(elapsed_seconds)

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_code_is_valid_only_for_its_address(anonymous_client):
    code = request_code(anonymous_client)

    assert verify_code(anonymous_client, code, "other@example.com").status_code == 400


def test_wrong_codes_count_the_attempts_down(anonymous_client):
    responses = send_wrong_codes(anonymous_client, request_code(anonymous_client), 5)

    assert {get_error(response) for response in responses} == {(400, "invalid_code")}
    assert [response.json()["attemptsLeft"] for response in responses] == [4, 3, 2, 1, 0]


def test_right_code_is_refused_after_five_wrong_codes(anonymous_client):
    code = request_code(anonymous_client)
    send_wrong_codes(anonymous_client, code, 5)

    response = verify_code(anonymous_client, code)

    assert get_error(response) == (429, "too_many_attempts")
    assert response.json()["retryAfterSeconds"] == 900


def test_new_code_grants_no_further_attempts(anonymous_client):
    send_wrong_codes(anonymous_client, request_code(anonymous_client), 4)

    [response] = send_wrong_codes(anonymous_client, request_code(anonymous_client), 1)

    assert response.json()["attemptsLeft"] == 0


def test_sign_in_works_again_after_the_lockout(anonymous_client, clock):
    send_wrong_codes(anonymous_client, request_code(anonymous_client), 5)
    clock.shift(timedelta(minutes=15))

    assert verify_code(anonymous_client, request_code(anonymous_client)).status_code == 200


def test_twenty_wrong_codes_lock_the_address_for_the_day(anonymous_client, clock):
    for _ in range(4):
        send_wrong_codes(anonymous_client, request_code(anonymous_client), 5)
        clock.shift(timedelta(minutes=15))

    response = anonymous_client.post("/auth/code/request", {"email": EMAIL})

    assert get_error(response) == (429, "too_many_attempts")
    assert response.json()["retryAfterSeconds"] == 23 * 3600


@pytest.mark.django_db(transaction=True)
def test_twenty_parallel_wrong_codes_allow_five_attempts(anonymous_client):
    wrong_code = get_wrong_code(request_code(anonymous_client))

    responses = run_concurrently(*[partial(verify_code, ApiClient(), wrong_code) for _ in range(20)])

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 15


def test_replies_do_not_reveal_whether_an_address_has_an_account(anonymous_client):
    UserFactory(email="known@example.com", password="correct horse")

    def collect_replies(email):
        return [
            verify_code(anonymous_client, "000000", email).json(),
            verify_code(anonymous_client, get_wrong_code(request_code(anonymous_client, email)), email).json(),
            anonymous_client.post("/auth/password", {"email": email, "password": "wrong"}).json(),
        ]

    assert collect_replies("known@example.com") == collect_replies("unknown@example.com")


def test_eleventh_code_in_an_hour_is_throttled(anonymous_client):
    for _ in range(10):
        request_code(anonymous_client)

    assert get_error(anonymous_client.post("/auth/code/request", {"email": EMAIL})) == (429, "rate_limited")


def test_two_hundred_students_sign_in_from_one_address(anonymous_client):
    for index in range(200):
        email = f"class{index}@example.com"
        verify_code(anonymous_client, request_code(anonymous_client, email), email)

    assert User.objects.count() == 200


def test_scheduled_task_forgets_an_address_that_never_signed_in(anonymous_client, clock):
    send_wrong_codes(anonymous_client, request_code(anonymous_client), 1)
    clock.shift(timedelta(days=1))

    delete_expired_sign_in_data()

    assert (SignInCode.objects.count(), UsageCounter.objects.count()) == (0, 0)


@pytest.mark.django_db(transaction=True)
def test_scheduled_task_skips_a_counter_that_a_sign_in_has_locked(anonymous_client, clock):
    send_wrong_codes(anonymous_client, request_code(anonymous_client), 1)
    clock.shift(timedelta(days=1))

    with hold_transaction_open(lambda: UsageCounter.objects.select_for_update().get(limit_name="wrong codes")):
        delete_expired_sign_in_data()

    assert UsageCounter.objects.get().limit_name == "wrong codes"
