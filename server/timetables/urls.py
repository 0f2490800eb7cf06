from django.urls import path

from timetables import views

urlpatterns = [
    path("sections/<uuid:section_id>/timetable", views.SectionTimetableView.as_view()),
    path("timetables/<uuid:timetable_id>", views.TimetableView.as_view()),
    path("timetables/<uuid:timetable_id>/terms", views.TermListView.as_view()),
    path("timetables/<uuid:timetable_id>/enrollment", views.EnrollmentView.as_view()),
    path("timetables/<uuid:timetable_id>/slot-overrides/<uuid:slot_id>/<str:date>", views.SlotOverrideView.as_view()),
    path("timetables/<uuid:timetable_id>/day-overrides/<str:date>", views.DayOverrideView.as_view()),
]
