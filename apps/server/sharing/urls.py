from django.urls import path, re_path

from sharing import assets, views

urlpatterns = [
    path("import", views.ImportPageView.as_view(), name="import-page"),
    path("import/assets/<str:file_name>", assets.get_asset, name="import-asset"),
    re_path(r"^import/?(?:#(?P<fragment>[\s\S]*))?$", views.redirect_altered_link),
    path(".well-known/apple-app-site-association", views.get_apple_app_site_association),
    path(".well-known/assetlinks.json", views.get_asset_links),
]
