from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code/request", views.CodeRequestView.as_view()),
    path("auth/code/verify", views.CodeVerificationView.as_view()),
    path("auth/password", views.PasswordSignInView.as_view()),
    path("auth/refresh", views.SessionRefreshView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/password", views.PasswordView.as_view()),
    path("settings", views.SettingsView.as_view()),
    path("devices/<str:device_id>", views.DeviceView.as_view()),
]
