from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("sync.urls")),
    path("", include("attendance.urls")),
    path("", include("accounts.urls")),
    path("", include("campuses.urls")),
    path("", include("timetables.urls")),
    path("", include("holidays.urls")),
    path("", include("scans.urls")),
    path("", include("core.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_unknown_route"
handler500 = "core.error_handlers.handle_server_error"
