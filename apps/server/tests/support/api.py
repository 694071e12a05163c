"""Requests as a device makes them. `device` is an httpx.Client, in process or over TCP."""

from tests.support.builders import (
    build_category,
    build_image,
    build_location,
    build_sync_fields,
    generate_id,
)

BUILDER_BY_COLLECTION = {"locations": build_location, "categories": build_category}
FEED_KEYS = ("categories", "locations", "photos", "deletions")


def put_record(device, collection, record_id=None, **overrides):
    body = BUILDER_BY_COLLECTION[collection](**overrides)
    return device.put(f"/{collection}/{record_id or generate_id()}", json=body)


def create_record(device, collection, record_id=None, **overrides):
    return put_record(device, collection, record_id, **overrides).raise_for_status().json()


def update_record(device, collection, record, **overrides):
    body = record | build_sync_fields(record) | overrides
    return put_record(device, collection, record["id"], **body)


def delete_record(device, collection, record, **overrides):
    query = build_sync_fields(record) | overrides
    return device.delete(
        f"/{collection}/{record['id']}",
        params={name: value for name, value in query.items() if value is not None},
    )


def put_photo(device, photo_id, content=None, content_type="image/jpeg"):
    return device.put(
        f"/photos/{photo_id}",
        content=build_image() if content is None else content,
        headers={"Content-Type": content_type},
    )


def create_location_with_cover(device, content=None):
    location = create_record(device, "locations", coverPhotoId=generate_id())
    put_photo(device, location["coverPhotoId"], content).raise_for_status()
    return location


def pull_page(device, since=0):
    return device.get("/sync", params={"since": since}).raise_for_status().json()


def pull_all_pages(device, since=0):
    pages = [pull_page(device, since)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(device, pages[-1]["cursor"]))
    return pages


def list_entries(*pages):
    return [entry for page in pages for key in FEED_KEYS for entry in page[key]]


def request_code(device, email):
    return device.post("/auth/code", json={"email": email})


def verify_code(device, email, code):
    return device.post("/auth/verify", json={"email": email, "code": code})


def get_error(response):
    return response.status_code, response.json()["code"]
