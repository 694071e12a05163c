import uuid
from datetime import datetime, timedelta
from io import BytesIO

from PIL import Image
from rest_framework.authtoken.models import Token

from accounts.models import Account
from core.fields import format_timestamp

DEVICE_ID = "11111111-1111-4111-8111-111111111111"
OTHER_DEVICE_ID = "22222222-2222-4222-8222-222222222222"
EMAIL = "owner@example.com"
TIMESTAMP = "2026-05-01T10:00:00.000Z"


def generate_id():
    return str(uuid.uuid4())


def create_account(email=None):
    account = Account.objects.create(email=email or f"{generate_id()}@example.com")
    Token.objects.create(user=account)
    return account


def build_auth_headers(account):
    return {"Authorization": f"Bearer {account.auth_token.key}"} if account else {}


def build_sync_fields(base_record=None):
    """Return the sync fields of a first write, or of an acceptable write after `base_record`."""
    if base_record is None:
        return {"updatedAt": TIMESTAMP, "deviceId": DEVICE_ID, "baseRevision": None}
    updated_at = datetime.fromisoformat(base_record["updatedAt"]) + timedelta(milliseconds=1)
    return {
        "updatedAt": format_timestamp(updated_at),
        "deviceId": DEVICE_ID,
        "baseRevision": base_record["revision"],
    }


def build_location(**overrides):
    return {
        "name": "Harbour Café",
        "latitude": 41.882702,
        "longitude": -87.619392,
        "address": "201 East Randolph Street, Chicago",
        "categoryId": None,
        "homepage": "https://example.com/menu",
        "phone": "+1 (312) 555-0100",
        "email": "hello@example.com",
        "infoText": "Best slice 🍕",
        "coverPhotoId": None,
        "isFavorite": False,
        "source": "longPress",
        "createdAt": TIMESTAMP,
        **build_sync_fields(),
        **overrides,
    }


def build_category(**overrides):
    return {
        "name": f"Trip {generate_id()[:8]}",
        "iconKey": "mountain",
        "colorHex": "#2E7D32",
        "isVisibleOnMap": True,
        "sortOrder": 0,
        "createdAt": TIMESTAMP,
        **build_sync_fields(),
        **overrides,
    }


def build_image(width=64, height=48, image_format="JPEG", **options):
    """Return an image of random noise, so that two calls give different bytes."""
    output = BytesIO()
    Image.effect_noise((width, height), 60).convert("RGB").save(output, image_format, **options)
    return output.getvalue()
