from django.urls import path

from scans import views

urlpatterns = [
    path("scans", views.ScanListView.as_view()),
    path("scans/<uuid:scan_id>", views.ScanView.as_view()),
    path("scans/<uuid:scan_id>/image", views.ScanImageView.as_view()),
]
