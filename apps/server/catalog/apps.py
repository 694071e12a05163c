from django.apps import AppConfig
from django.db.models.signals import post_delete


class CatalogConfig(AppConfig):
    name = "catalog"

    def ready(self) -> None:
        from catalog.photos import delete_file_on_commit

        # A signal, so that the cascade of an account deletion also removes the files.
        post_delete.connect(delete_file_on_commit, sender="catalog.Photo")
