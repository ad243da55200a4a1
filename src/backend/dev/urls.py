"""The production routes and the /dev/ routes."""

from django.urls import path

from dev import views
from hookline import urls

urlpatterns = [
    *urls.urlpatterns,
    path("dev/sign-in-code", views.SignInCodeView.as_view()),
    path("dev/credits", views.CreditGrantView.as_view()),
    path("dev/ad-failures", views.AdFailuresView.as_view()),
    path("dev/push-notifications", views.PushNotificationListView.as_view()),
    path("dev/apple-credential", views.AppleCredentialView.as_view()),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
