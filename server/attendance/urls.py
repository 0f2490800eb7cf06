from django.urls import path

from attendance import views

urlpatterns = [
    path("attendance/<uuid:slot_id>/<str:date>", views.AttendanceRecordView.as_view()),
    path("subjects/<uuid:subject_id>/preference", views.SubjectPreferenceView.as_view()),
]
