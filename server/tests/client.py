from django.test import TestCase
from rest_framework.test import APIClient

from accounts.models import User
from accounts.sign_in import create_session


class ApiClient(APIClient):
    """Sends JSON with a fresh access token, and runs on-commit callbacks as a real request does."""

    def __init__(self, user=None, **defaults):
        super().__init__(**defaults)
        self.default_format = "json"
        self.user: User | None = user

    def request(self, **kwargs):
        if self.user:
            kwargs["HTTP_AUTHORIZATION"] = f"Bearer {create_session(self.user).access_token}"
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def get_error(response):
    return response.status_code, response.json()["code"]
