from django.db import transaction

from accounts.locks import lock_user
from accounts.models import Device, User

MAX_DEVICE_COUNT = 10


@transaction.atomic
def register_device(user: User, device_id: str, push_token: str, platform: str) -> None:
    lock_user(user)
    Device.objects.filter(push_token=push_token).exclude(id=device_id).delete()
    Device.objects.update_or_create(
        id=device_id, defaults={"user": user, "push_token": push_token, "platform": platform}
    )
    # A reinstalled app never unregisters its earlier device id.
    Device.objects.filter(id__in=user.devices.order_by("-registered_at")[MAX_DEVICE_COUNT:].values("id")).delete()


def unregister_device(user: User, device_id: str) -> None:
    user.devices.filter(id=device_id).delete()
