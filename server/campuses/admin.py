from typing import Any

from django import forms
from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from campuses.locks import lock_batches
from campuses.memberships import save_maintainer_status
from campuses.models import Batch, CampusEntry, College, Membership, Section
from campuses.names import normalize_name
from campuses.services import rename_entry
from core.admin import ReadOnlyAdmin


class RenameForm(forms.ModelForm[CampusEntry]):
    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        if self.instance.select_siblings().filter(normalized_name=normalize_name(name)).exists():
            raise forms.ValidationError("Another entry here has this name.")
        return name


class CampusEntryAdmin(ReadOnlyAdmin[CampusEntry]):
    form = RenameForm
    fields = ["name"]
    search_fields = ["name"]
    ordering = ["normalized_name"]

    def has_change_permission(self, request: HttpRequest, obj: CampusEntry | None = None) -> bool:
        return admin.ModelAdmin.has_change_permission(self, request, obj)

    def save_model(self, request: HttpRequest, obj: CampusEntry, form: Any, change: bool) -> None:
        rename_entry(obj, obj.name)


@admin.register(College)
class CollegeAdmin(CampusEntryAdmin):
    list_display = ["name", "created_by"]
    list_select_related = ["created_by"]


@admin.register(Batch)
class BatchAdmin(CampusEntryAdmin):
    list_display = ["name", "college"]
    search_fields = ["name", "college__name"]


@admin.register(Section)
class SectionAdmin(CampusEntryAdmin):
    list_display = ["name", "batch", "batch__college"]
    search_fields = ["name", "batch__name", "batch__college__name"]


@admin.register(Membership)
class MembershipAdmin(ReadOnlyAdmin[Membership]):
    list_display = [
        "user",
        "user__display_name",
        "section",
        "section__batch",
        "section__batch__college",
        "is_maintainer",
    ]
    list_filter = ["is_maintainer"]
    search_fields = ["user__email", "user__display_name", "section__batch__name", "section__batch__college__name"]
    actions = ["appoint_maintainers"]

    def has_appoint_permission(self, request: HttpRequest) -> bool:
        return admin.ModelAdmin.has_change_permission(self, request)

    @admin.action(description="Appoint the selected members as maintainers", permissions=["appoint"])
    def appoint_maintainers(self, request: HttpRequest, queryset: QuerySet[Membership]) -> None:
        with transaction.atomic():
            batch_ids = list(queryset.values_list("section__batch_id", flat=True))
            lock_batches(batch_ids)
            memberships = queryset.filter(section__batch__in=batch_ids)
            for membership in memberships:
                save_maintainer_status(membership, is_maintainer=True)
        self.message_user(request, f"Maintainers appointed: {len(memberships)}.")
