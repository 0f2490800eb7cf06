from tests.client import get_error


def test_unknown_route(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unsupported_method(member_client):
    assert get_error(member_client.post("/sync")) == (405, "invalid_input")


def test_unsupported_media_type(member_client):
    assert get_error(member_client.post("/colleges", {"name": "New"}, format="multipart")) == (415, "invalid_input")


def test_host_that_is_not_allowed(anonymous_client):
    assert get_error(anonymous_client.get("/sync", HTTP_HOST="other.example")) == (400, "invalid_input")


def test_unexpected_exception_reveals_no_detail(member_client, monkeypatch):
    def raise_exception(*args):
        raise RuntimeError("secret detail")

    monkeypatch.setattr("sync.services.load_changes", raise_exception)
    member_client.raise_request_exception = False

    response = member_client.get("/sync")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "The server raised an unexpected exception."}


def test_liveness_answers_head_without_a_database(client):
    assert client.head("/health/live").status_code == 200
