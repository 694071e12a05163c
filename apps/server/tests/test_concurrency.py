from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction

from accounts.codes import issue_code
from catalog.models import Location
from catalog.serializers import LocationWriteSerializer
from catalog.services import save_location
from core.serialization import validate_data
from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    list_entries,
    pull_all_pages,
    pull_page,
    put_photo,
    put_record,
    update_record,
    verify_code,
)
from tests.support.builders import EMAIL, build_image, build_location, generate_id
from tests.support.codes import get_incorrect_code
from tests.support.processes import wait_until


def count_parallel_statuses(send_request, request_count):
    with ThreadPoolExecutor(request_count) as pool:
        futures = [pool.submit(send_request) for _ in range(request_count)]
    return Counter(future.result().status_code for future in futures)


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def test_parallel_incorrect_codes_get_five_attempts_in_total(live_device):
    code = get_incorrect_code(issue_code(EMAIL))

    statuses = count_parallel_statuses(lambda: verify_code(live_device, EMAIL, code), 30)

    assert statuses == {400: 4, 429: 26}


def test_one_of_parallel_correct_codes_is_accepted(live_device):
    code = issue_code(EMAIL)

    statuses = count_parallel_statuses(lambda: verify_code(live_device, EMAIL, code), 10)

    assert statuses == {200: 1, 400: 9}


def test_one_of_parallel_edits_of_a_revision_is_accepted(live_device):
    record = create_record(live_device, "locations")

    statuses = count_parallel_statuses(lambda: update_record(live_device, "locations", record), 10)

    assert statuses == {200: 1, 409: 9}


def test_one_of_parallel_categories_with_one_name_is_accepted(live_device):
    statuses = count_parallel_statuses(lambda: put_record(live_device, "categories", name="A"), 10)

    assert statuses == {200: 1, 409: 9}


def test_parallel_uploads_of_one_photo_store_one_file(stack, live_device):
    photo_id = create_record(live_device, "locations", coverPhotoId=generate_id())["coverPhotoId"]
    content = build_image()
    previous_files = set(stack.media_root.rglob("*.jpg"))

    statuses = count_parallel_statuses(lambda: put_photo(live_device, photo_id, content), 10)

    assert statuses == {200: 10}
    assert len(set(stack.media_root.rglob("*.jpg")) - previous_files) == 1


def test_account_deletion_during_writes_leaves_no_row(live_device):
    with ThreadPoolExecutor(10) as pool:
        futures = [pool.submit(put_record, live_device, "locations") for _ in range(15)]
        futures.append(pool.submit(live_device.delete, "/account"))
        futures += [pool.submit(put_record, live_device, "locations") for _ in range(15)]

    assert {future.result().status_code for future in futures} <= {200, 204, 401}
    assert not Location.objects.exists()


def test_unresponsive_geocoder_delays_no_sync(live_device, photon, settings):
    photon.is_unresponsive = True
    search_count = settings.REQUEST_THREAD_COUNT

    with ThreadPoolExecutor(search_count) as pool:
        searches = [pool.submit(live_device.get, "/geocode?q=a") for _ in range(search_count)]
        wait_until(lambda: len(photon.requests) == search_count)
        pull_all_pages(live_device)
        photon.is_unresponsive = False

    # Had the pull waited for a thread, a search would have timed out first.
    assert {search.result().status_code for search in searches} == {200}


def test_reader_misses_no_write_that_commits_slowly(live_device, account):
    values = validate_data(LocationWriteSerializer, build_location())

    with ThreadPoolExecutor() as pool, transaction.atomic():
        save_location(account, generate_id(), **values)
        later_write = pool.submit(create_record, live_device, "locations")
        wait_until(lambda: later_write.done() or is_blocking_another_transaction())
        first_page = pull_page(live_device)

    assert len(list_entries(first_page, pull_page(live_device, first_page["cursor"]))) == 2


def test_polling_reader_misses_no_write_of_parallel_writers(live_device):
    writer_count, round_count, entries_per_round = 8, 6, 4

    def write_entries():
        for _ in range(round_count):
            location = create_location_with_cover(live_device)
            update_record(live_device, "locations", location).raise_for_status()
            create_record(live_device, "categories")
            category = create_record(live_device, "categories")
            delete_record(live_device, "categories", category).raise_for_status()

    polled_entries, cursor, is_writing = {}, 0, True
    with ThreadPoolExecutor(writer_count) as pool:
        writers = [pool.submit(write_entries) for _ in range(writer_count)]
        while is_writing:
            is_writing = not all(writer.done() for writer in writers)
            pages = pull_all_pages(live_device, cursor)
            polled_entries |= {entry["id"]: entry for entry in list_entries(*pages)}
            cursor = pages[-1]["cursor"]

    stored_entries = {entry["id"]: entry for entry in list_entries(*pull_all_pages(live_device))}
    assert len(stored_entries) == writer_count * round_count * entries_per_round
    assert polled_entries == stored_entries
