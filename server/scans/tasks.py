from dataclasses import asdict
from datetime import timedelta
from functools import cache

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings
from django.core.files.storage import default_storage
from django.utils import timezone
from django.utils.module_loading import import_string

from recognition.images import decode_image
from recognition.types import RecognizedSlot, TimetableRecognizer
from scans.models import IMAGE_DIRECTORY, SCAN_TIMEOUT, ScanError, ScanJob, ScanStatus

SCAN_RETENTION = timedelta(hours=24)


@cache
def load_recognizer(class_path: str) -> TimetableRecognizer:
    """Loads the models once per process, at its first scan, so other workers and the API never hold them."""
    recognizer: TimetableRecognizer = import_string(class_path)()
    return recognizer


# The hard limit ends a process that is stuck in native code, where the soft limit's signal is not handled.
@shared_task(soft_time_limit=SCAN_TIMEOUT.seconds, time_limit=SCAN_TIMEOUT.seconds + 5)
def recognize_scan(scan_id: str) -> None:
    job = ScanJob.objects.filter(id=scan_id, status=ScanStatus.ANALYSING).first()
    if job is None:
        return
    try:
        slots = [] if job.is_overdue else recognize_image(job)
    except SoftTimeLimitExceeded:
        job.finish(ScanStatus.FAILED, error=ScanError.TIMEOUT)
    except Exception:
        job.finish(ScanStatus.FAILED, error=ScanError.INTERNAL)
        raise
    else:
        store_slots(job, slots)


def recognize_image(job: ScanJob) -> list[RecognizedSlot]:
    with job.image.open("rb") as image_file:
        image = decode_image(image_file)
    return load_recognizer(settings.TIMETABLE_RECOGNIZER).recognize_slots(image)


def store_slots(job: ScanJob, slots: list[RecognizedSlot]) -> None:
    if job.is_overdue:
        job.finish(ScanStatus.FAILED, error=ScanError.TIMEOUT)
    elif slots:
        job.finish(ScanStatus.REVIEW, result_json={"slots": [asdict(slot) for slot in slots]})
    else:
        job.finish(ScanStatus.FAILED, error=ScanError.UNREADABLE)


@shared_task
def delete_expired_scans() -> None:
    """Deletes old jobs with their images, then any old image that a crash or a storage fault left without a job."""
    cutoff = timezone.now() - SCAN_RETENTION
    ScanJob.objects.filter(created_at__lte=cutoff).delete()
    try:
        _, file_names = default_storage.listdir(IMAGE_DIRECTORY)
    except FileNotFoundError:
        return
    stored_paths = {f"{IMAGE_DIRECTORY}/{file_name}" for file_name in file_names}
    for path in stored_paths - set(ScanJob.objects.values_list("image", flat=True)):
        if default_storage.get_modified_time(path) <= cutoff:
            default_storage.delete(path)
