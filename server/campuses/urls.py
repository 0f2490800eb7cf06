from django.urls import path

from campuses import views

urlpatterns = [
    path("colleges", views.CollegeListView.as_view()),
    path("colleges/<uuid:college_id>/batches", views.BatchListView.as_view()),
    path("batches/<uuid:batch_id>/sections", views.SectionListView.as_view()),
    path("membership", views.MembershipView.as_view()),
    path("sections/<uuid:section_id>/members", views.MemberListView.as_view()),
    path("sections/<uuid:section_id>/maintainers/<uuid:user_id>", views.MaintainerView.as_view()),
]
