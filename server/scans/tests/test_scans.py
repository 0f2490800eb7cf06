import os
import struct
from datetime import timedelta
from functools import partial
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone
from PIL import ExifTags, Image

from scans.models import ScanJob
from scans.tasks import delete_expired_scans, recognize_scan
from tests import api
from tests.api import create_scan
from tests.client import ApiClient, get_error
from tests.concurrency import run_concurrently
from tests.factories import encode_image

TEN_MEGABYTES = 10 * 1024 * 1024


def scan_image(client, content=None):
    return client.get(f"/scans/{create_scan(client, content).json()['id']}").json()


def list_image_names(settings):
    return sorted(path.name for path in settings.MEDIA_ROOT.rglob("*.png"))


@pytest.fixture
def queued_job(campus):
    return ScanJob.objects.create(user=campus.member, target="user", image=ContentFile(encode_image(), "queued.png"))


def test_upload_is_accepted_for_analysis(member_client):
    response = create_scan(member_client)

    assert (response.status_code, response.json()["status"], response.json()["resultJson"]) == (202, "analysing", None)


def test_recognised_slots_are_offered_for_review(member_client):
    job = scan_image(member_client)

    assert (job["status"], job["error"]) == ("review", None)
    assert job["resultJson"]["slots"][1] == {
        "weekday": 2,
        "start": None,
        "end": None,
        "period": 3,
        "subject": "Physics Lab",
        "code": None,
        "room": None,
        "teacher": "AK",
        "group": "B2",
        "needsReview": True,
        "boundingBox": {"x": 0.5, "y": 0, "width": 0.5, "height": 1},
    }


def test_blank_image_is_unreadable(member_client):
    job = scan_image(member_client, encode_image(Image.new("RGB", (64, 64), "white")))

    assert (job["status"], job["error"]) == ("failed", "unreadable")


@pytest.mark.parametrize(
    ("class_name", "expected_error"), [("TimeoutRecognizer", "timeout"), ("CrashingRecognizer", "internal")]
)
def test_recogniser_failure_fails_the_job(member_client, settings, class_name, expected_error):
    settings.TIMETABLE_RECOGNIZER = f"tests.recognizers.{class_name}"

    job = scan_image(member_client)

    assert (job["status"], job["error"]) == ("failed", expected_error)


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, ("analysing", None)), (60, ("failed", "timeout"))])
def test_job_without_a_result_fails_after_sixty_seconds(member_client, queued_job, clock, elapsed_seconds, expected):
    clock.shift(elapsed_seconds)

    job = member_client.get(f"/scans/{queued_job.id}").json()

    assert (job["status"], job["error"]) == expected


def test_worker_that_starts_after_the_timeout_stores_no_result(queued_job, clock):
    clock.shift(60)

    recognize_scan(str(queued_job.id))

    assert list(ScanJob.objects.values_list("error", "result_json")) == [("timeout", None)]


def test_saving_the_timetable_marks_the_job_saved(campus, maintainer_client):
    scan_id = create_scan(maintainer_client, target="section").json()["id"]

    api.save_timetable(maintainer_client, campus.timetable, subjects=[api.build_subject()], scanId=scan_id)

    assert maintainer_client.get(f"/scans/{scan_id}").json()["status"] == "saved"


def test_cancelling_deletes_the_job_and_its_image(member_client, queued_job, settings):
    member_client.delete(f"/scans/{queued_job.id}")
    recognize_scan(str(queued_job.id))

    assert (ScanJob.objects.count(), list_image_names(settings)) == (0, [])


def test_image_is_served_upright_and_without_exif(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.Artist] = 6, "Student"
    scan_id = create_scan(member_client, encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)).json()["id"]

    response = member_client.get(f"/scans/{scan_id}/image", HTTP_ACCEPT="image/*")

    image = Image.open(BytesIO(response.getvalue()))
    assert (image.size, dict(image.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image()[:100], encode_image(image_format="GIF")],
    ids=["empty", "pdf", "truncated", "gif"],
)
def test_unsupported_file_is_refused(member_client, content):
    assert get_error(create_scan(member_client, content)) == (400, "invalid_image")


def test_exif_tag_of_the_wrong_type_is_accepted(member_client):
    orientation = struct.pack(">HHIH2x", ExifTags.Base.Orientation, 3, 1, 6)
    resolution_as_text = struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    exif = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + orientation + resolution_as_text + bytes(4)

    assert create_scan(member_client, encode_image(image_format="JPEG", exif=exif)).status_code == 202


@pytest.mark.parametrize(("byte_count", "expected_status"), [(TEN_MEGABYTES, 202), (TEN_MEGABYTES + 1, 413)])
def test_image_is_limited_to_ten_megabytes(member_client, byte_count, expected_status):
    assert create_scan(member_client, encode_image().ljust(byte_count, b"\0")).status_code == expected_status


def test_image_is_limited_to_fifty_megapixels(member_client):
    content = encode_image(Image.new("1", (10_000, 5_001)))

    assert get_error(create_scan(member_client, content)) == (413, "image_too_large")


def test_twenty_scans_per_day_including_cancelled_ones(member_client, clock):
    for _ in range(20):
        member_client.delete(f"/scans/{create_scan(member_client).json()['id']}")

    assert get_error(create_scan(member_client)) == (429, "scan_limit_reached")
    clock.shift(timedelta(days=1))
    assert create_scan(member_client).status_code == 202


def test_refused_uploads_do_not_use_up_the_daily_limit(member_client):
    for _ in range(20):
        create_scan(member_client, b"not an image")

    assert create_scan(member_client).status_code == 202


@pytest.mark.django_db(transaction=True)
def test_parallel_uploads_cannot_exceed_the_daily_limit(campus, member_client):
    for _ in range(18):
        create_scan(member_client)

    responses = run_concurrently(*[partial(create_scan, ApiClient(campus.member)) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [202, 202, 429, 429, 429, 429]


@pytest.mark.django_db(transaction=True)
def test_scheduled_task_deletes_scans_after_a_day(member_client, settings, clock):
    create_scan(member_client)
    clock.shift(1)
    recent_id = create_scan(member_client).json()["id"]
    clock.shift(timedelta(hours=24, seconds=-1))

    delete_expired_scans()

    assert (ScanJob.objects.count(), list_image_names(settings)) == (1, [f"{recent_id}.png"])


def test_scheduled_task_deletes_old_images_that_have_no_job(campus, settings):
    for name, age in [("old.png", timedelta(hours=24)), ("uploading.png", timedelta(0))]:
        path = default_storage.path(default_storage.save(f"scans/{name}", ContentFile(b"")))
        os.utime(path, ((timezone.now() - age).timestamp(),) * 2)

    delete_expired_scans()

    assert list_image_names(settings) == ["uploading.png"]
