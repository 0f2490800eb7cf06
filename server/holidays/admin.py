from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from campuses.locks import lock_batches
from core.admin import ReadOnlyAdmin
from holidays.models import Holiday, HolidayScope
from holidays.services import remove_holiday


@admin.register(Holiday)
class HolidayAdmin(ReadOnlyAdmin[Holiday]):
    list_display = ["name", "start_date", "end_date", "scope", "announcing_section__batch", "announced_by"]
    list_select_related = ["announcing_section__batch", "announced_by"]
    search_fields = ["name", "announcing_section__batch__name", "announcing_section__batch__college__name"]
    ordering = ["-start_date"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Holiday]:
        # A student's own days off affect nobody else, and stay private.
        return super().get_queryset(request).exclude(scope=HolidayScope.USER)

    def has_delete_permission(self, request: HttpRequest, obj: Holiday | None = None) -> bool:
        return admin.ModelAdmin.has_delete_permission(self, request, obj)

    def delete_model(self, request: HttpRequest, obj: Holiday) -> None:
        self.delete_queryset(request, Holiday.objects.filter(id=obj.id))

    @transaction.atomic
    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Holiday]) -> None:
        lock_batches(queryset.values_list("announcing_section__batch_id", flat=True))
        for holiday in queryset.all():
            remove_holiday(holiday)
