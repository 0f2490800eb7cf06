from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.client import ApiClient
from tests.factories import create_campus


@pytest.fixture(autouse=True)
def isolate_cache_and_storage(settings, tmp_path):
    default_cache = settings.CACHES["default"]
    settings.CACHES = {"default": {**default_cache, "KEY_PREFIX": f"{default_cache['KEY_PREFIX']}:{uuid4()}"}}
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def clock():
    """Stops the time at 08:00 UTC on Monday 2027-01-11."""
    with time_machine.travel(datetime(2027, 1, 11, 8, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def campus(db, clock):
    return create_campus()


@pytest.fixture
def anonymous_client(db, clock):
    return ApiClient()


@pytest.fixture
def maintainer_client(campus):
    return ApiClient(campus.maintainer)


@pytest.fixture
def member_client(campus):
    return ApiClient(campus.member)


@pytest.fixture
def sibling_client(campus):
    """The maintainer, and only member, of another section in the same batch."""
    return ApiClient(campus.sibling_maintainer)


@pytest.fixture
def outsider_client(campus):
    """A user who has not onboarded."""
    return ApiClient(campus.outsider)
