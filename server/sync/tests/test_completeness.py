"""Fails when a write changes what a user's snapshot holds without advancing that user's cursor."""

from django.db import transaction

from tests import api
from tests.client import ApiClient
from tests.factories import HolidayFactory, create_member
from tests.operations import create_permitted_client, prepare_requests

SESSION_ENDING_OPERATION_IDS = ("deleteAccount", "setPassword")


def apply_sync_result(state, result):
    if result["isSnapshot"]:
        return result
    return {
        **state,
        **{name: result[name] for name in ("cursor", "account", "timetables") if result[name] is not None},
        "records": state["records"] + result["records"],
    }


def test_incremental_sync_equals_a_snapshot_after_every_operation(campus):
    former_member = create_member(campus.section)
    api.set_membership(ApiClient(former_member), None)
    HolidayFactory(announcing_section=campus.section, announced_by=campus.maintainer)
    requests = prepare_requests(campus)
    clients = {
        "maintainer": ApiClient(campus.maintainer),
        "member": ApiClient(campus.member),
        "sibling_maintainer": ApiClient(campus.sibling_maintainer),
        "former_member": ApiClient(former_member),
    }
    states = {role: api.get_sync(client) for role, client in clients.items()}

    missed_changes = []
    for operation_id, send_request in requests.items():
        if operation_id.startswith(("get", "list")):
            continue
        with transaction.atomic():
            assert send_request(create_permitted_client(campus, operation_id)).status_code < 300, operation_id
            for role, client in clients.items():
                if role == "maintainer" and operation_id in SESSION_ENDING_OPERATION_IDS:
                    continue
                result = api.get_sync(client, states[role]["cursor"])
                if apply_sync_result(states[role], result) != api.get_sync(client):
                    missed_changes.append((operation_id, role))
            transaction.set_rollback(True)

    assert missed_changes == []
