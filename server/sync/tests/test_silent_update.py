import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from accounts.models import Device
from tests import api
from tests.factories import create_personal_timetable


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"authorization": self.headers["Authorization"], **body})
        self.send_response(self.server.statuses.pop(0) if self.server.statuses else 204)
        self.end_headers()

    def log_message(self, *args):
        pass


@pytest.fixture
def relay(settings, campus, monkeypatch):
    # requests would otherwise use the proxy that the environment names.
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    for role in ["maintainer", "member", "sibling_maintainer", "outsider"]:
        Device.objects.create(id=role, user=getattr(campus, role), push_token=role, platform="ios")
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.requests, server.statuses = [], []
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{server.server_port}/push"
        settings.PUSH_RELAY_TOKEN = "relay-token"
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def get_woken_tokens(relay):
    return [[device["pushToken"] for device in request["devices"]] for request in relay.requests]


def test_save_posts_the_members_tokens_and_a_data_only_payload(campus, maintainer_client, relay):
    api.save_timetable(maintainer_client, campus.timetable, subjects=[api.build_subject()])

    assert relay.requests == [
        {
            "authorization": "Bearer relay-token",
            "devices": [{"pushToken": "maintainer", "platform": "ios"}, {"pushToken": "member", "platform": "ios"}],
            "data": {"type": "sync"},
        }
    ]


def test_batch_holiday_wakes_every_section(maintainer_client, relay):
    api.create_holiday(maintainer_client, scope="batch")

    assert get_woken_tokens(relay) == [["maintainer", "member", "sibling_maintainer"]]


def test_user_holiday_wakes_only_the_owner(campus, outsider_client, relay):
    create_personal_timetable(campus.outsider)

    api.create_holiday(outsider_client, scope="user")

    assert get_woken_tokens(relay) == [["outsider"]]


def test_refused_change_wakes_nobody(campus, maintainer_client, relay):
    api.save_timetable(maintainer_client, campus.timetable, baseVersion=7, subjects=[api.build_subject()])

    assert relay.requests == []


def test_relay_error_is_retried(sibling_client, relay):
    relay.statuses = [503]

    api.create_holiday(sibling_client)

    assert get_woken_tokens(relay) == [["sibling_maintainer"], ["sibling_maintainer"]]


def test_nothing_is_posted_without_a_relay_address(maintainer_client, relay, settings):
    settings.PUSH_RELAY_URL = ""

    assert api.create_holiday(maintainer_client).status_code == 201
    assert relay.requests == []
