"""Faults that need no separate process. tests/faults has the others."""

from smtplib import SMTPServerDisconnected

import pytest
from django.core import mail
from django.core.mail.backends import locmem
from kombu.exceptions import OperationalError

from core.models import UsageCounter
from scans.models import ScanJob
from scans.tasks import recognize_scan
from tests import api
from tests.client import get_error


class RecoveringEmailBackend(locmem.EmailBackend):
    pending_errors = []

    def send_messages(self, messages):
        if self.pending_errors:
            raise self.pending_errors.pop()
        return super().send_messages(messages)


def test_code_email_is_retried_while_smtp_is_down(anonymous_client, settings):
    settings.EMAIL_BACKEND = f"{__name__}.RecoveringEmailBackend"
    RecoveringEmailBackend.pending_errors = [ConnectionRefusedError(), TimeoutError(), SMTPServerDisconnected()]

    response = anonymous_client.post("/auth/code/request", {"email": "student@example.com"})

    assert (response.status_code, RecoveringEmailBackend.pending_errors, len(mail.outbox)) == (204, [], 1)


def test_unwritable_storage_refuses_the_scan_without_counting_it(member_client, settings):
    # A file where the directory belongs is unwritable for root too.
    settings.MEDIA_ROOT.touch()

    assert get_error(api.create_scan(member_client)) == (503, "service_unavailable")
    assert (ScanJob.objects.count(), UsageCounter.objects.filter(limit_name="scans").count()) == (0, 0)


def test_failing_storage_does_not_block_account_deletion(member_client, monkeypatch):
    def raise_permission_error(*args):
        raise PermissionError

    api.create_scan(member_client)
    monkeypatch.setattr("django.core.files.storage.FileSystemStorage.delete", raise_permission_error)

    assert member_client.delete("/account").status_code == 204


@pytest.mark.django_db(transaction=True)
def test_scan_that_cannot_be_enqueued_leaves_nothing_behind(member_client, settings, monkeypatch):
    def raise_broker_error(*args):
        raise OperationalError

    monkeypatch.setattr(recognize_scan, "delay", raise_broker_error)

    assert get_error(api.create_scan(member_client)) == (503, "service_unavailable")
    assert (ScanJob.objects.count(), list(settings.MEDIA_ROOT.rglob("*.png"))) == (0, [])
    assert UsageCounter.objects.get(limit_name="scans").use_count == 0
