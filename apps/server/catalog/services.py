"""Writes of locations and categories. `values` are the validated fields of the request."""

from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import Account
from catalog.errors import ConflictError, DuplicateNameError
from catalog.models import Category, Location, Record, Tombstone
from catalog.photos import release_cover_photo
from catalog.revisions import allocate_revision
from catalog.rules import fold_category_name
from core.fields import format_timestamp

LiveModel = type[Location] | type[Category]


@transaction.atomic
def save_location(
    account: Account, record_id: UUID, base_revision: int | None, **values: Any
) -> Location:
    location = Location(account=account, record_id=record_id, **values)
    stored_record = begin_write(Location, location, base_revision)
    replace_record(stored_record, location)
    if get_cover_photo_id(stored_record) != location.cover_photo_id:
        release_cover_photo(account, get_cover_photo_id(stored_record))
    return location


@transaction.atomic
def save_category(
    account: Account, record_id: UUID, base_revision: int | None, **values: Any
) -> Category:
    category = Category(account=account, record_id=record_id, **values)
    category.folded_name = fold_category_name(category.name)
    stored_record = begin_write(Category, category, base_revision)
    require_unique_name(category)
    replace_record(stored_record, category)
    return category


@transaction.atomic
def delete_record(
    model: LiveModel, account: Account, record_id: UUID, base_revision: int | None, **values: Any
) -> None:
    tombstone = Tombstone(
        account=account, record_id=record_id, record_type=model.record_type, **values
    )
    stored_record = begin_write(model, tombstone, base_revision)
    replace_record(stored_record, tombstone)
    release_cover_photo(account, get_cover_photo_id(stored_record))


def begin_write(model: LiveModel, record: Record, base_revision: int | None) -> Record | None:
    """Lock the account, set the sync fields of `record` and return the record that it replaces.

    Raises ConflictError unless `record` builds on the stored revision and is later.
    """
    record.revision = allocate_revision(record.account)
    stored_record = find_stored_record(model, record.account, record.record_id)
    if stored_record is not None and (
        stored_record.revision != base_revision or stored_record.updated_at >= record.updated_at
    ):
        raise ConflictError(stored_record)

    record.updated_at_by_device = {
        **(stored_record.updated_at_by_device if stored_record else {}),
        str(record.device_id): format_timestamp(record.updated_at),
    }
    return stored_record


def find_stored_record(model: LiveModel, account: Account, record_id: UUID) -> Record | None:
    return (
        model.objects.filter(account=account, record_id=record_id).first()
        or Tombstone.objects.filter(
            account=account, record_id=record_id, record_type=model.record_type
        ).first()
    )


def replace_record(stored_record: Record | None, record: Record) -> None:
    if isinstance(stored_record, type(record)):
        record.pk = stored_record.pk
    elif stored_record is not None:
        stored_record.delete()
    record.save()


def require_unique_name(category: Category) -> None:
    duplicate = (
        Category.objects.filter(account=category.account, folded_name=category.folded_name)
        .exclude(record_id=category.record_id)
        .first()
    )
    if duplicate is not None:
        raise DuplicateNameError(duplicate)


def get_cover_photo_id(record: Record | None) -> UUID | None:
    return record.cover_photo_id if isinstance(record, Location) else None
