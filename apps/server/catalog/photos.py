"""Cover photos. A photo exists only while a live location names it as its cover."""

import hashlib
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from rest_framework.exceptions import NotFound

from accounts.models import Account
from accounts.services import lock_account
from catalog.errors import ConflictError
from catalog.jpeg import read_jpeg_dimensions
from catalog.models import Location, Photo
from catalog.revisions import allocate_revision


def save_photo(account: Account, photo_id: UUID, content: bytes) -> Photo:
    width, height = read_jpeg_dimensions(content)
    photo = Photo(
        account=account,
        record_id=photo_id,
        sha256=hashlib.sha256(content).hexdigest(),
        width=width,
        height=height,
        byte_size=len(content),
    )
    # Written before the account is locked, so that slow storage delays no other write.
    photo.file.save("cover.jpg", ContentFile(content), save=False)
    try:
        return insert_photo(photo)
    finally:
        if photo.pk is None:
            photo.file.delete(save=False)


@transaction.atomic
def insert_photo(photo: Photo) -> Photo:
    """Insert `photo`, or return the stored photo if the upload is a repetition."""
    lock_account(photo.account)
    location_id = find_location_id(photo.account, photo.record_id)
    if location_id is None:
        raise NotFound(f"No location has coverPhotoId {photo.record_id}.")

    stored_photo = find_photo(photo.account, photo.record_id)
    if stored_photo is None:
        attach_photo(photo, location_id)
        return photo
    if stored_photo.sha256 != photo.sha256:
        raise ConflictError(stored_photo, f"Photo {photo.record_id} has different content.")
    return stored_photo


def read_photo_content(account: Account, photo_id: UUID) -> bytes:
    photo = find_photo(account, photo_id)
    if photo is None:
        raise NotFound
    try:
        with photo.file.open("rb") as file:
            return bytes(file.read())
    except FileNotFoundError:
        # The cover was replaced after the row was read.
        raise NotFound from None


def release_cover_photo(account: Account, photo_id: UUID | None) -> None:
    """Delete a photo that a location no longer names, unless another location does."""
    photo = find_photo(account, photo_id) if photo_id else None
    if photo is None:
        return
    location_id = find_location_id(account, photo.record_id)
    if location_id is None:
        photo.delete()
    elif location_id != photo.location_id:
        attach_photo(photo, location_id)


def attach_photo(photo: Photo, location_id: UUID) -> None:
    photo.location_id = location_id
    photo.revision = allocate_revision(photo.account)
    photo.save()


def find_photo(account: Account, photo_id: UUID) -> Photo | None:
    return Photo.objects.filter(account=account, record_id=photo_id).first()


def find_location_id(account: Account, photo_id: UUID) -> UUID | None:
    locations = Location.objects.filter(account=account, cover_photo_id=photo_id)
    return locations.values_list("record_id", flat=True).first()


def delete_file_on_commit(instance: Photo, **kwargs: Any) -> None:
    # robust: the rows are gone, so a storage error is logged and does not fail the request.
    transaction.on_commit(lambda: instance.file.delete(save=False), robust=True)
