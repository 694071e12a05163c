from django.urls import include, path

from core import views
from core.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("catalog.urls")),
    path("", include("geocoding.urls")),
    path("", include("sharing.urls")),
]

handler400 = views.handle_bad_request
handler404 = views.handle_not_found
handler500 = views.handle_server_error
