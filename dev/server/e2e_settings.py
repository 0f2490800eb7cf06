"""The development settings, adapted to the end-to-end tests."""

from dev.server import settings as development_settings
from dev.server.settings import *  # noqa: F403

EMAIL_BACKEND = "dev.server.mail.RecipientFileBackend"

# Every test signs in from one address, and Redis keeps the counts from one run to the next.
development_settings.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"].update(
    code_request_ip=None, code_verify_ip=None, password_ip=None
)
