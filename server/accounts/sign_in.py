"""Codes, passwords and sessions. No result or error here depends on whether an address has an account."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import cast
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import CODE_LIFETIME, SignInCode, User
from accounts.tasks import send_sign_in_code
from core.errors import ApiError, ErrorCode
from core.usage_limits import UsageLimit

# These count per address, not per code, so requesting a new code grants no further guesses.
WRONG_CODE_LIMIT = UsageLimit("wrong codes", 5, timedelta(minutes=15), ErrorCode.TOO_MANY_ATTEMPTS)
DAILY_WRONG_CODE_LIMIT = UsageLimit("daily wrong codes", 20, timedelta(days=1), ErrorCode.TOO_MANY_ATTEMPTS)
WRONG_PASSWORD_LIMIT = UsageLimit("wrong passwords", 10, timedelta(minutes=15), ErrorCode.TOO_MANY_ATTEMPTS)


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    user_id: UUID
    is_new_account: bool


def create_session(user: User, *, is_new_account: bool = False) -> Session:
    token = RefreshToken.for_user(user)
    return Session(str(token.access_token), str(token), user.id, is_new_account)


def refresh_session(refresh_token: str) -> Session:
    try:
        token = RefreshToken(cast(Token, refresh_token))
    except TokenError as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, f"refreshToken is refused: {error}") from error
    # Unlike simplejwt's refresh serializer, get_user also refuses a token from before a password change.
    return create_session(cast(User, JWTAuthentication().get_user(token)))


def hash_code(email: str, code: str) -> str:
    # Keyed by SECRET_KEY, because an unkeyed hash of six digits is reversed at once.
    return salted_hmac("accounts.sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def request_code(email: str) -> None:
    DAILY_WRONG_CODE_LIMIT.require_available(email)
    WRONG_CODE_LIMIT.require_available(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.update_or_create(
        email=email, defaults={"code_hash": hash_code(email, code), "expires_at": timezone.now() + CODE_LIFETIME}
    )
    # argsrepr keeps the code out of the worker's log. Celery documents it, but its type stubs omit it.
    send_sign_in_code.apply_async(  # type: ignore[call-arg]
        (email, code), expires=CODE_LIFETIME.seconds, argsrepr="(redacted)"
    )


def verify_code(email: str, code: str) -> Session:
    with transaction.atomic():
        attempts_left = min(DAILY_WRONG_CODE_LIMIT.consume(email), WRONG_CODE_LIMIT.consume(email))
        stored_code = SignInCode.objects.select_for_update().filter(email=email, expires_at__gt=timezone.now()).first()
        if stored_code is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no unused, unexpired code.")
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            DAILY_WRONG_CODE_LIMIT.refund(email)
            WRONG_CODE_LIMIT.reset(email)
            user = User.objects.filter(email=email).first()
            return create_session(user or User.objects.create_user(email), is_new_account=user is None)
    # Raised after the transaction, so that the attempt stays counted.
    raise ApiError(ErrorCode.INVALID_CODE, "The code does not match.", attempts_left=attempts_left)


def verify_password(email: str, password: str) -> User:
    with transaction.atomic():
        WRONG_PASSWORD_LIMIT.consume(email)
    user = authenticate(email=email, password=password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email and password do not match an account.")
    WRONG_PASSWORD_LIMIT.reset(email)
    return user
