import pytest
import requests
import schemathesis
import yaml
from django.core.management import call_command
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sign_in import create_session
from config.wsgi import application
from tests import api
from tests.operations import (
    SCHEMA_PATH,
    create_permitted_client,
    list_operation_ids,
    prepare_requests,
    send_and_roll_back,
)

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(SCHEMA_PATH)
schema.app = application


@pytest.fixture
def keep_test_transaction_open(stored_ids):
    """As Django's test client does, because a WSGI request would close the connection that holds the transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def stored_ids(campus, maintainer_client):
    return {
        "collegeId": campus.college.id,
        "batchId": campus.batch.id,
        "sectionId": campus.section.id,
        "userId": campus.member.id,
        "timetableId": campus.timetable.id,
        "subjectId": campus.subject.id,
        "slotId": campus.slot.id,
        "holidayId": api.create_holiday(maintainer_client).json()["id"],
        "scanId": api.create_scan(maintainer_client).json()["id"],
        **dict.fromkeys(["date", "localDate", "startDate", "endDate", "termStart"], api.TODAY),
        "baseVersion": 0,
    }


def substitute_stored_ids(values, stored_ids):
    """Random ids end at a 404, before the code that is worth testing."""
    if isinstance(values, list):
        return [substitute_stored_ids(value, stored_ids) for value in values]
    if not isinstance(values, dict):
        return values
    return {
        name: str(stored_ids[name]) if name in stored_ids else substitute_stored_ids(value, stored_ids)
        for name, value in values.items()
    }


def convert_response(response):
    request = requests.Request(response.wsgi_request.method, response.wsgi_request.build_absolute_uri()).prepare()
    headers = {name: [value] for name, value in response.items()}
    return schemathesis.Response(response.status_code, headers, response.content, request, elapsed=0, verify=True)


def test_committed_schema_is_current(tmp_path):
    call_command("spectacular", "--validate", "--fail-on-warn", file=tmp_path / "openapi.yaml")

    assert yaml.safe_load((tmp_path / "openapi.yaml").read_text()) == yaml.safe_load(SCHEMA_PATH.read_text())


def test_successful_replies_match_the_schema(campus):
    # In reverse order, so that the scan's image is read before cancelScan deletes it.
    for operation_id, send_request in reversed(prepare_requests(campus).items()):
        response = send_and_roll_back(send_request, create_permitted_client(campus, operation_id))

        operation = schema.find_operation_by_id(operation_id)
        assert str(response.status_code) in operation.definition.raw["responses"], operation_id
        assert operation.is_valid_response(convert_response(response)), operation_id


@pytest.mark.usefixtures("keep_test_transaction_open")
@pytest.mark.parametrize("operation_id", sorted(list_operation_ids()))
def test_generated_requests_get_replies_that_match_the_schema(campus, stored_ids, operation_id):
    operation = schema.find_operation_by_id(operation_id)
    headers = {
        "Authorization": f"Bearer {create_session(campus.maintainer).access_token}",
        "Accept-Encoding": "identity",
    }
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode])

    @settings(
        max_examples=20,
        phases=[Phase.generate],
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, uses_random_ids=st.sampled_from([False, False, False, True]))
    def check_case(case, uses_random_ids):
        if not uses_random_ids:
            case.path_parameters = substitute_stored_ids(case.path_parameters, stored_ids)
            case.body = substitute_stored_ids(case.body, stored_ids)
        send_and_roll_back(lambda _: case.call_and_validate(headers=headers, checks=CHECKS), None)

    check_case()
