from django.urls import path, register_converter
from django.urls.converters import UUIDConverter

from catalog import views


class AnyCaseUuidConverter(UUIDConverter):
    # Swift and macOS write UUIDs in uppercase.
    regex = UUIDConverter.regex.replace("a-f", "a-fA-F")


register_converter(AnyCaseUuidConverter, "any_case_uuid")

urlpatterns = [
    path("sync", views.SyncView.as_view()),
    path("locations/<any_case_uuid:id>", views.LocationView.as_view()),
    path("categories/<any_case_uuid:id>", views.CategoryView.as_view()),
    path("photos/<any_case_uuid:id>", views.PhotoView.as_view()),
]
