from uuid import UUID

import requests
from celery import shared_task
from django.conf import settings

from accounts.models import Device

RELAY_TIMEOUT_SECONDS = 10


@shared_task(autoretry_for=(requests.RequestException,), retry_backoff=5, max_retries=5)
def send_silent_update(timetable_ids: list[UUID]) -> None:
    """Asks the operator's relay to wake the phones that follow the timetables. The payload holds no user data."""
    member_devices = Device.objects.filter(user__membership__section__timetables__in=timetable_ids)
    owner_devices = Device.objects.filter(user__personal_timetables__in=timetable_ids)
    devices = member_devices.union(owner_devices).order_by("push_token")
    tokens = [{"pushToken": device.push_token, "platform": device.platform} for device in devices]
    if tokens:
        requests.post(
            settings.PUSH_RELAY_URL,
            json={"devices": tokens, "data": {"type": "sync"}},
            headers={"Authorization": f"Bearer {settings.PUSH_RELAY_TOKEN}"} if settings.PUSH_RELAY_TOKEN else {},
            timeout=RELAY_TIMEOUT_SECONDS,
        ).raise_for_status()
