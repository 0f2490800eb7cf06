from rest_framework.request import Request

from accounts.models import User


class AuthenticatedRequest(Request):
    """The type of a request that has passed the default `IsAuthenticated` permission."""

    user: User
