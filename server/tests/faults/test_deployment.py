import json
from datetime import timedelta
from http.client import HTTPConnection

import pytest
from django.db.models import F
from PIL import Image

from accounts.sign_in import create_session
from core.models import UsageCounter
from scans.models import ScanJob
from tests import api
from tests.client import get_error
from tests.factories import encode_image
from tests.faults.deployment import kill_process_group, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def put_record(deployment, campus, date="2025-01-06"):
    path = f"/attendance/{campus.slot.id}/{date}"
    return deployment.send_request("PUT", path, campus.member, json=api.build_record(campus.slot))


def list_synced_dates(deployment, campus):
    return [record["date"] for record in deployment.send_request("GET", "/sync", campus.member).json()["records"]]


def upload_scan(deployment, user, content=None):
    files = {"image": ("timetable.png", content or encode_image())}
    return deployment.send_request("POST", "/scans", user, data={"target": "user"}, files=files)


def request_code(deployment, email="student@example.com"):
    return deployment.send_request("POST", "/auth/code/request", json={"email": email})


def has_email(deployment, address):
    return any(f"To: {address}" in path.read_text() for path in deployment.data_directory.glob("mail/*"))


def test_deployment_check_is_clean(deployment):
    result = deployment.run_command("check", "--deploy", "--fail-level", "WARNING", SECURE_SSL_REDIRECT="true")

    assert result.stdout == "System check identified no issues (0 silenced).\n"


def test_admin_static_files_are_served(deployment):
    assert deployment.send_request("GET", "/static/admin/css/base.css").status_code == 200


class TestRedisOutage:
    @pytest.fixture(autouse=True)
    def start_outage(self, deployment):
        deployment.redis_proxy.start_outage()

    def test_marking_and_sync_keep_working(self, deployment, campus):
        assert put_record(deployment, campus).status_code == 200
        assert list_synced_dates(deployment, campus) == ["2025-01-06"]

    def test_token_refresh_keeps_working(self, deployment, campus):
        body = {"refreshToken": create_session(campus.member).refresh_token}

        assert deployment.send_request("POST", "/auth/refresh", json=body).status_code == 200

    def test_timetable_is_saved_without_its_silent_update(self, deployment, campus):
        body = {"baseVersion": 0, "subjects": [api.build_subject()], "slots": []}

        response = deployment.send_request("PUT", f"/timetables/{campus.timetable.id}", campus.maintainer, json=body)

        assert response.json()["version"] == 1

    def test_scan_is_refused_and_not_counted(self, deployment, campus):
        assert get_error(upload_scan(deployment, campus.member)) == (503, "service_unavailable")
        assert UsageCounter.objects.filter(limit_name="scans").count() == 0

    def test_readiness_names_redis(self, deployment):
        assert deployment.send_request("GET", "/health/ready").json()["message"] == "Redis is unavailable."

    def test_sign_in_is_refused_until_redis_returns(self, deployment):
        assert get_error(request_code(deployment)) == (503, "service_unavailable")

        deployment.redis_proxy.end_outage()

        assert request_code(deployment).status_code == 204


def test_worker_and_api_reconnect_after_redis_restarts(deployment):
    worker = deployment.start_worker("celery")
    request_code(deployment, "before@example.com")
    wait_until(lambda: has_email(deployment, "before@example.com"))

    deployment.redis_proxy.start_outage()
    wait_until(lambda: deployment.redis_proxy.refused_connection_count > 0)
    deployment.redis_proxy.end_outage()

    assert request_code(deployment, "after@example.com").status_code == 204
    wait_until(lambda: has_email(deployment, "after@example.com"))
    kill_process_group(worker)


class TestPostgresRestart:
    def test_request_during_the_outage_gets_503_and_not_401(self, deployment, campus):
        deployment.postgres_proxy.start_outage()

        assert get_error(put_record(deployment, campus)) == (503, "service_unavailable")
        assert deployment.send_request("GET", "/health/live").status_code == 200

    def test_first_requests_afterwards_succeed_and_no_write_is_lost(self, deployment, campus):
        dates = [f"2025-01-{day}" for day in range(10, 26)]
        statuses = {put_record(deployment, campus, date).status_code for date in dates[:8]}

        deployment.postgres_proxy.start_outage()
        deployment.postgres_proxy.end_outage()
        statuses |= {put_record(deployment, campus, date).status_code for date in dates[8:]}

        assert (statuses, list_synced_dates(deployment, campus)) == ({200}, dates)


class TestUnderMemoryLimit:
    @pytest.mark.parametrize("side_pixels", [7_100, 20_000])
    def test_pixel_bomb_is_refused(self, deployment, campus, side_pixels):
        content = encode_image(Image.new("1", (side_pixels, side_pixels)))

        assert get_error(upload_scan(deployment, campus.member, content)) == (413, "image_too_large")

    @pytest.mark.parametrize(
        ("path", "content_type", "expected_code"),
        [
            ("/scans", "multipart/form-data; boundary=x", "image_too_large"),
            ("/colleges", "application/json", "body_too_large"),
        ],
    )
    def test_huge_body_is_refused_before_it_is_sent(self, deployment, campus, path, content_type, expected_code):
        authorization = f"Bearer {create_session(campus.member).access_token}"
        headers = {"Authorization": authorization, "Content-Type": content_type, "Content-Length": str(2**31)}
        connection = HTTPConnection("127.0.0.1", deployment.api_port, timeout=30)

        connection.request("POST", path, headers=headers)

        with connection.getresponse() as response:
            assert (response.status, json.load(response)["code"]) == (413, expected_code)
        connection.close()


class TestWorkerInTheMiddleOfAScan:
    @pytest.fixture
    def blocked_worker(self, deployment, campus):
        marker_path = deployment.data_directory / "media" / "scan-started"
        worker = deployment.start_worker("scans", TIMETABLE_RECOGNIZER="tests.recognizers.BlockingRecognizer")
        upload_scan(deployment, campus.member)
        wait_until(marker_path.exists)
        marker_path.unlink()
        yield worker
        kill_process_group(worker)

    def test_killed_job_fails_by_sixty_seconds_and_a_retry_works(self, deployment, campus, blocked_worker):
        def get_finished_job(scan_id):
            job = deployment.send_request("GET", f"/scans/{scan_id}", campus.member).json()
            return job["status"] != "analysing" and job

        kill_process_group(blocked_worker)
        ScanJob.objects.update(created_at=F("created_at") - timedelta(seconds=60))
        assert get_finished_job(ScanJob.objects.get().id)["error"] == "timeout"

        worker = deployment.start_worker("scans")
        retry_id = upload_scan(deployment, campus.member).json()["id"]
        assert wait_until(lambda: get_finished_job(retry_id))["status"] == "review"
        kill_process_group(worker)

    def test_queued_scans_do_not_delay_sign_in_email(self, deployment, campus, blocked_worker):
        upload_scan(deployment, campus.member)
        worker = deployment.start_worker("celery")

        request_code(deployment, "waiting@example.com")

        wait_until(lambda: has_email(deployment, "waiting@example.com"))
        assert list(ScanJob.objects.values_list("status", flat=True)) == ["analysing", "analysing"]
        kill_process_group(worker)
