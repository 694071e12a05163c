from django.urls import include, path

from core.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("sharing.urls")),
]
