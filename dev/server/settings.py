"""The production settings, adapted to a developer's computer."""

import os
from pathlib import Path

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

# Names the database, the Redis keys and the data directory, so that instances can run side by side.
INSTANCE_NAME = os.environ.get("ROLLBELL_INSTANCE", "dev")

os.environ.setdefault("DATABASE_URL", "postgres://postgres@localhost:5432/postgres")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.update(
    SECRET_KEY="insecure-key-for-development-only-" * 2,
    # A phone reaches the API by this computer's network address.
    ALLOWED_HOSTS="*",
    SECURE_SSL_REDIRECT="false",
    EMAIL_URL="dummymail://",
    DEFAULT_FROM_EMAIL="Rollbell <no-reply@example.org>",
    DATA_DIRECTORY=str(REPOSITORY_ROOT / ".data" / INSTANCE_NAME),
    REDIS_KEY_PREFIX=f"rollbell-{INSTANCE_NAME}",
    # runserver starts a thread for each connection, and each would hold a database connection open.
    DATABASE_CONNECTION_MAX_AGE="0",
)

from config import settings as production_settings  # noqa: E402
from config.settings import *  # noqa: E402, F403

# Only the server and credentials of DATABASE_URL are used, so demo logins never reach the database that it names.
production_settings.DATABASES["default"]["NAME"] = f"rollbell_{INSTANCE_NAME}"

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "dev.server"]

EMAIL_BACKEND = "dev.server.mail.ConsoleSubjectBackend"

# The browser preview is served from another port. Phones need no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

# The admin site works over HTTP and without collectstatic.
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
STATIC_ROOT = None  # type: ignore[assignment]
WHITENOISE_USE_FINDERS = True

# The app polls every few seconds, and a line for each request would scroll the sign-in codes away.
production_settings.LOGGING["loggers"]["django.server"] = {"level": "WARNING", "propagate": True}
