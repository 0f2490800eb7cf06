from django.urls import path

from holidays import views

urlpatterns = [
    path("holidays", views.HolidayListView.as_view()),
    path("holidays/<uuid:holiday_id>", views.HolidayView.as_view()),
    path("holidays/<uuid:holiday_id>/exemption", views.HolidayExemptionView.as_view()),
]
