from django.urls import path

from geocoding import views

urlpatterns = [
    path("geocode", views.SearchView.as_view()),
    path("geocode/reverse", views.ReverseView.as_view()),
]
