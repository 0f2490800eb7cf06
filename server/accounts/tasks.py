from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CODE_LIFETIME, SignInCode
from core.models import UsageCounter


# OSError covers SMTP errors, refused connections and timeouts. The retries end within the code's lifetime.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=7)
def send_sign_in_code(email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    send_mail(
        subject=f"{code} is your Rollbell code",
        message=render_to_string("accounts/sign_in_code.txt", context),
        html_message=render_to_string("accounts/sign_in_code.html", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_sign_in_data() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()
    # A sign-in locks two counters, so waiting for one of them while holding the other could deadlock.
    with transaction.atomic():
        unlocked_counters = UsageCounter.objects.select_for_update(skip_locked=True)
        UsageCounter.objects.filter(id__in=unlocked_counters.filter(window_ends_at__lte=timezone.now())).delete()
