import pytest

from tests.faults.deployment import Deployment


@pytest.fixture
def clock():
    """The real time, which the processes under test share."""


@pytest.fixture(scope="module")
def shared_deployment(django_db_setup, tmp_path_factory):
    with Deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        assert deployment.run_command("collectstatic", "--no-input").returncode == 0
        deployment.start_api()
        yield deployment


@pytest.fixture
def deployment(shared_deployment, transactional_db):
    yield shared_deployment
    shared_deployment.postgres_proxy.end_outage()
    shared_deployment.redis_proxy.end_outage()
