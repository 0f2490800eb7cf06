from typing import TypeVar

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

admin.site.site_header = "Rollbell administration"
admin.site.site_title = "Rollbell"
admin.site.site_url = None

AdminModel = TypeVar("AdminModel", bound=Model)


class ReadOnlyAdmin(admin.ModelAdmin[AdminModel]):
    """A plain row edit would skip the locks and sync revisions, so each subclass opens only what it handles."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: AdminModel | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: AdminModel | None = None) -> bool:
        return False
