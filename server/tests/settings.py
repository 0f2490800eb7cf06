"""Settings for pytest, mypy and schema generation, none of which needs an environment."""

import os
import secrets

os.environ.setdefault("DATABASE_URL", "postgres://postgres@localhost:5432/postgres")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.update(
    SECRET_KEY=secrets.token_urlsafe(50),
    ALLOWED_HOSTS="testserver,localhost,127.0.0.1",
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Rollbell <no-reply@example.com>",
    PROXY_COUNT="0",
    PUSH_RELAY_URL="",
    REDIS_KEY_PREFIX=f"rollbell-test-{os.getpid()}",
    SECURE_SSL_REDIRECT="false",
    TIMETABLE_RECOGNIZER="tests.recognizers.FixedRecognizer",
)

from config.settings import *  # noqa: F403
from config.settings import DATABASES

DATABASES["default"]["TEST"] = {"NAME": os.environ.get("TEST_DATABASE_NAME", "rollbell_server_test")}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
STATIC_ROOT = None  # type: ignore[assignment]
