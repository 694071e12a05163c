"""GET /sync. Rows go from PostgreSQL to JSON without model instances or per-field Python calls."""

from functools import cache
from typing import Any

import orjson
from django.db.models import Expression, F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import serializers

from accounts.models import Account
from catalog.fields import NullField
from catalog.models import Category, FeedEntry, Location, Photo, Tombstone
from catalog.serializers import SERIALIZER_BY_MODEL
from core.fields import TimestampField
from core.serialization import get_serializer

PAGE_SIZE = 1000
# The output of core.fields.format_timestamp. Django sets the connection's time zone to UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

MODEL_BY_KEY: dict[str, type[FeedEntry]] = {
    "categories": Category,
    "locations": Location,
    "photos": Photo,
    "deletions": Tombstone,
}


class EncodedJsonField(TextField):
    """JSON text that the renderer embeds without parsing it."""

    def from_db_value(self, value: str, *args: Any) -> orjson.Fragment:
        return orjson.Fragment(value)


def read_sync_page(account: Account, since: int) -> dict[str, Any]:
    """Return the lowest PAGE_SIZE revisions above `since`, in the shape of SyncPageSerializer.

    `account.latest_revision` was read before the queries below and bounds them. A write that
    commits between two of them is therefore above the cursor, and the next pull returns it.
    """
    key_by_revision = list_next_revisions(account, since) if since < account.latest_revision else {}
    has_more = len(key_by_revision) > PAGE_SIZE
    cursor = list(key_by_revision)[PAGE_SIZE - 1] if has_more else account.latest_revision

    page: dict[str, Any] = {key: [] for key in MODEL_BY_KEY}
    for key in set(key_by_revision.values()):
        page[key] = read_rows(select_entries(MODEL_BY_KEY[key], account, since, cursor))
    return page | {"cursor": cursor, "hasMore": has_more}


def list_next_revisions(account: Account, since: int) -> dict[int, str]:
    """Map the lowest PAGE_SIZE + 1 revisions to the keys of their lists, from indexes alone."""
    limit = PAGE_SIZE + 1
    queries = []
    for key, model in MODEL_BY_KEY.items():
        entries = select_entries(model, account, since, account.latest_revision)
        queries.append(entries.values_list("revision", Value(key))[:limit])
    return dict(queries[0].union(*queries[1:], all=True).order_by("revision")[:limit])


def select_entries(
    model: type[FeedEntry], account: Account, since: int, until: int
) -> QuerySet[FeedEntry]:
    entries = model.objects.filter(account=account, revision__range=(since + 1, until))
    return entries.order_by("revision")


def read_rows(entries: QuerySet[FeedEntry]) -> list[dict[str, Any]]:
    columns = get_columns(entries.model)
    return [dict(zip(columns, row, strict=True)) for row in entries.values_list(*columns.values())]


@cache
def get_columns(model: type[FeedEntry]) -> dict[str, Expression | F]:
    fields = get_serializer(SERIALIZER_BY_MODEL[model]).fields
    return {name: build_column(field) for name, field in fields.items()}


def build_column(field: serializers.Field[Any, Any, Any, Any]) -> Expression | F:
    """Return the SQL expression whose value equals `field.to_representation`."""
    if isinstance(field, NullField):
        return Value(None, output_field=TextField())
    column = F(str(field.source))
    if isinstance(field, TimestampField):
        return Func(column, Value(TIMESTAMP_FORMAT), function="to_char", output_field=TextField())
    if isinstance(field, serializers.UUIDField):
        return Cast(column, TextField())
    if isinstance(field, serializers.DictField):
        return Cast(column, EncodedJsonField())
    return column
