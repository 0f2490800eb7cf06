from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.models import Group
from django.core.exceptions import ValidationError
from rest_framework import serializers

from accounts.serializers import NormalizedEmailField
from accounts.sign_in import verify_password
from core.errors import ApiError, ErrorCode


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Shares the API's limit on wrong passwords, which the admin site would otherwise bypass for every account."""

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        try:
            email = NormalizedEmailField().run_validation(self.cleaned_data["username"])
            self.user_cache = verify_password(email, self.cleaned_data["password"])
        except serializers.ValidationError as error:
            raise self.get_invalid_login_error() from error
        except ApiError as error:
            if error.code == ErrorCode.TOO_MANY_ATTEMPTS:
                raise ValidationError("Too many wrong passwords. Try again later.") from error
            raise self.get_invalid_login_error() from error
        self.confirm_login_allowed(self.user_cache)
        return self.cleaned_data


admin.site.login_form = RateLimitedLoginForm
# Operators are superusers, so groups have no use.
admin.site.unregister(Group)
