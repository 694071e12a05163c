from hypothesis import HealthCheck, settings
from schemathesis import checks

from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    put_photo,
    put_record,
    request_code,
    verify_code,
)
from tests.support.builders import build_auth_headers
from tests.support.codes import receive_code
from tests.support.openapi import SCHEMA, validate_response


@SCHEMA.parametrize()
@settings(max_examples=10, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, stack, account):
    case.call_and_validate(
        base_url=stack.url,
        headers=build_auth_headers(account),
        checks=[
            checks.not_a_server_error,
            checks.status_code_conformance,
            checks.content_type_conformance,
            checks.response_headers_conformance,
            checks.response_schema_conformance,
        ],
    )


# Generated requests rarely reach the responses below, which depend on earlier requests.


def test_session_matches_the_schema(device, account):
    validate_response(verify_code(device, account.email, receive_code(device, account.email)))


def test_page_with_every_kind_matches_the_schema(device):
    create_location_with_cover(device)
    create_record(device, "categories")
    delete_record(device, "locations", create_record(device, "locations"))

    validate_response(device.get("/sync?since=0"))


def test_conflict_with_a_live_record_matches_the_schema(device, collection):
    record = create_record(device, collection)

    validate_response(delete_record(device, collection, record, baseRevision=None))


def test_conflict_with_a_tombstone_matches_the_schema(device, collection):
    record = create_record(device, collection)
    delete_record(device, collection, record)

    validate_response(put_record(device, collection, record["id"]))


def test_duplicate_name_matches_the_schema(device):
    create_record(device, "categories", name="France")

    validate_response(put_record(device, "categories", name="France"))


def test_photo_conflict_matches_the_schema(device):
    validate_response(put_photo(device, create_location_with_cover(device)["coverPhotoId"]))


def test_rate_limit_matches_the_schema(device, account, set_rate_limit):
    set_rate_limit("code_per_client", 0)

    validate_response(request_code(device, account.email))
