from django.urls import path

from catalog import views

urlpatterns = [
    path("sync", views.SyncView.as_view()),
    path("locations/<uuid:id>", views.LocationView.as_view()),
    path("categories/<uuid:id>", views.CategoryView.as_view()),
    path("photos/<uuid:id>", views.PhotoView.as_view()),
]
