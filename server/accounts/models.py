import unicodedata
from datetime import timedelta
from typing import ClassVar
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models, transaction
from django.utils import timezone

from core.fields import MAX_NAME_LENGTH
from core.models import LastWriteWinsModel, UuidModel
from core.text import remove_format_characters

CODE_LIFETIME = timedelta(minutes=10)


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return remove_format_characters(unicodedata.normalize("NFKC", email or "")).strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    @transaction.atomic
    def create_user(self, email: str, password: str | None = None, **fields: object) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        UserSettings.objects.create(user=user)
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    # The sync cursor. Each changes only under this row's lock, so revisions commit in order.
    sync_epoch = models.UUIDField(default=uuid4, editable=False)
    account_revision = models.PositiveIntegerField(default=0, editable=False)
    record_revision = models.PositiveIntegerField(default=0, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"


class ThemePreference(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class UserSettings(LastWriteWinsModel):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="settings")
    goal_percent = models.PositiveSmallIntegerField(default=75)
    theme = models.CharField(max_length=10, choices=ThemePreference, default=ThemePreference.SYSTEM)
    reminders_on = models.BooleanField(default=True)
    default_lead_min = models.PositiveSmallIntegerField(default=10)
    class_end_prompt_on = models.BooleanField(default=False)


class SignInCode(models.Model):
    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    id = models.CharField(primary_key=True, max_length=128)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    push_token = models.CharField(max_length=512, db_index=True)
    platform = models.CharField(max_length=10, choices=DevicePlatform)
    registered_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.id
