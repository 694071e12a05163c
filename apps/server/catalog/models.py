import uuid
from typing import ClassVar, Self

from django.conf import settings
from django.db import models
from django.db.models import CheckConstraint, Q, UniqueConstraint

from catalog import rules
from core.coordinates import MAX_LATITUDE, MAX_LONGITUDE

RECORD_TYPES = ["location", "category"]
LOCATION_SOURCES = [
    "search",
    "coordinates",
    "photo",
    "longPress",
    "camera",
    "mapPlace",
    "currentPosition",
    "import",
]


class FeedEntry(models.Model):
    """A row that GET /sync returns, in the order of `revision`."""

    # The unique index on (account, revision) also serves lookups by account.
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            UniqueConstraint(name="%(class)s_revision_unique", fields=["account", "revision"])
        ]

    def __str__(self) -> str:
        return f"{type(self).__name__} {self.record_id}"


class Record(FeedEntry):
    """A location, a category or the tombstone of one."""

    updated_at = models.DateTimeField()
    device_id = models.UUIDField()
    updated_at_by_device = models.JSONField()

    class Meta(FeedEntry.Meta):
        abstract = True


class Category(Record):
    record_type = "category"

    name = models.CharField(max_length=rules.MAX_CATEGORY_NAME_LENGTH)
    # Unbounded, because NFKC expands one code point to as many as 18.
    folded_name = models.TextField()
    icon_key = models.CharField(max_length=rules.MAX_ICON_KEY_LENGTH)
    color_hex = models.CharField(max_length=7)
    is_visible_on_map = models.BooleanField()
    sort_order = models.BigIntegerField()
    created_at = models.DateTimeField()

    class Meta:
        constraints = [
            *FeedEntry.Meta.constraints,
            UniqueConstraint(name="category_id_unique", fields=["account", "record_id"]),
            UniqueConstraint(name="category_name_unique", fields=["account", "folded_name"]),
            CheckConstraint(
                name="category_name_valid",
                condition=~Q(folded_name__in=["", rules.RESERVED_CATEGORY_NAME]),
            ),
            CheckConstraint(name="category_icon_key_valid", condition=~Q(icon_key="")),
            CheckConstraint(
                name="category_color_hex_valid",
                condition=Q(color_hex__regex=rules.COLOR_HEX_PATTERN),
            ),
        ]


class Location(Record):
    record_type = "location"

    name = models.CharField(max_length=rules.MAX_LOCATION_NAME_LENGTH)
    latitude = models.FloatField()
    longitude = models.FloatField()
    address = models.CharField(max_length=rules.MAX_ADDRESS_LENGTH, null=True)
    # Not foreign keys: the category may be deleted, and the photo is uploaded after the location.
    category_id = models.UUIDField(null=True)
    cover_photo_id = models.UUIDField(null=True)
    homepage = models.CharField(max_length=rules.MAX_HOMEPAGE_LENGTH, null=True)
    phone = models.CharField(max_length=rules.MAX_PHONE_LENGTH, null=True)
    email = models.CharField(max_length=rules.MAX_EMAIL_LENGTH, null=True)
    info_text = models.CharField(max_length=rules.MAX_INFO_TEXT_LENGTH, null=True)
    is_favorite = models.BooleanField()
    source = models.CharField(max_length=20)
    created_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                name="location_cover_photo",
                fields=["account", "cover_photo_id"],
                condition=Q(cover_photo_id__isnull=False),
            )
        ]
        constraints = [
            *FeedEntry.Meta.constraints,
            UniqueConstraint(name="location_id_unique", fields=["account", "record_id"]),
            CheckConstraint(name="location_name_valid", condition=~Q(name="")),
            CheckConstraint(
                name="location_coordinates_valid",
                condition=Q(
                    latitude__range=(-MAX_LATITUDE, MAX_LATITUDE),
                    longitude__range=(-MAX_LONGITUDE, MAX_LONGITUDE),
                ),
            ),
            CheckConstraint(
                name="location_homepage_valid", condition=Q(homepage__regex=rules.HOMEPAGE_PATTERN)
            ),
            CheckConstraint(
                name="location_phone_valid", condition=Q(phone__regex=rules.PHONE_PATTERN)
            ),
            CheckConstraint(
                name="location_email_valid", condition=Q(email__regex=rules.EMAIL_PATTERN)
            ),
            CheckConstraint(name="location_source_valid", condition=Q(source__in=LOCATION_SOURCES)),
        ]


class Tombstone(Record):
    """What remains of a deleted location or category. It has no column for user content."""

    record_type = models.CharField(max_length=20)

    class Meta:
        constraints = [
            *FeedEntry.Meta.constraints,
            UniqueConstraint(
                name="tombstone_id_unique", fields=["account", "record_id", "record_type"]
            ),
            CheckConstraint(
                name="tombstone_record_type_valid", condition=Q(record_type__in=RECORD_TYPES)
            ),
        ]


def generate_photo_name(photo: "Photo", filename: str) -> str:
    # Random, so that the delayed deletion of an old file never removes a new upload.
    key = uuid.uuid4().hex
    return f"photos/{key[:2]}/{key}.jpg"


class Photo(FeedEntry):
    location_id = models.UUIDField()
    file = models.FileField(upload_to=generate_photo_name)
    sha256 = models.CharField(max_length=64)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    byte_size = models.PositiveIntegerField()

    class Meta:
        constraints = [
            *FeedEntry.Meta.constraints,
            UniqueConstraint(name="photo_id_unique", fields=["account", "record_id"]),
            CheckConstraint(
                name="photo_dimensions_valid",
                condition=Q(
                    width__range=(1, rules.MAX_PHOTO_EDGE_PIXELS),
                    height__range=(1, rules.MAX_PHOTO_EDGE_PIXELS),
                ),
            ),
        ]
