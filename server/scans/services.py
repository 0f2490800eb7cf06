from io import BytesIO
from uuid import UUID

from django.core.files.base import ContentFile, File
from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from kombu.exceptions import OperationalError

from accounts.locks import lock_user
from accounts.models import User
from campuses.models import Membership
from core.errors import ApiError, ErrorCode
from recognition.images import ImageTooLargeError, InvalidImageError, decode_image
from scans.models import ScanError, ScanJob, ScanStatus
from scans.tasks import recognize_scan
from scans.uploads import DAILY_SCAN_LIMIT, require_image_size_within_limit
from timetables.models import OwnerType


def create_scan(user: User, image: File[bytes], target: str) -> ScanJob:
    if target == OwnerType.SECTION and not Membership.objects.filter(user=user, is_maintainer=True).exists():
        raise ApiError(ErrorCode.FORBIDDEN, "A scan with target section needs a maintainer.")
    png_bytes = convert_to_png(image)
    with transaction.atomic():
        job = ScanJob(user=lock_user(user), target=target)
        DAILY_SCAN_LIMIT.consume(str(user.id))
        try:
            job.image.save(f"{job.id}.png", ContentFile(png_bytes))
        except OSError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file storage is not writable.") from error
        transaction.on_commit(lambda: enqueue_scan(job))
    return job


def convert_to_png(upload: File[bytes]) -> bytes:
    """Lossless, so that the worker recognises exactly the pixels that `python -m recognition` would."""
    require_image_size_within_limit(upload.size)
    try:
        image = decode_image(upload)
    except ImageTooLargeError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    except InvalidImageError as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, "image is not a complete JPEG, PNG or WebP file.") from error
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def enqueue_scan(job: ScanJob) -> None:
    try:
        recognize_scan.delay(str(job.id))
    except OperationalError:
        job.delete()
        DAILY_SCAN_LIMIT.refund(str(job.user_id))
        raise


def get_scan(user: User, scan_id: UUID) -> ScanJob:
    job = get_object_or_404(user.scan_jobs, id=scan_id)
    # A worker that was killed or never started cannot report the timeout itself.
    if job.status == ScanStatus.ANALYSING and job.is_overdue:
        job.finish(ScanStatus.FAILED, error=ScanError.TIMEOUT)
        return get_object_or_404(user.scan_jobs, id=scan_id)
    return job


def read_scan_image(user: User, scan_id: UUID) -> bytes:
    try:
        with get_scan(user, scan_id).image.open("rb") as image_file:
            return bytes(image_file.read())
    except FileNotFoundError as error:
        raise Http404("The scan's image has been deleted.") from error
