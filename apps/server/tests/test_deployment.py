import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from tests.support.processes import build_environment, run_api


@pytest.fixture(scope="module")
def production_environment(django_db_setup):
    environment = build_environment(SECRET_KEY=secrets.token_urlsafe(50))
    del environment["REQUIRE_HTTPS"]
    return environment


@pytest.fixture(scope="module")
def url(production_environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("production") / "server.log"
    with run_api(production_environment, log_path) as url:
        yield url


def test_deployment_check_is_clean(production_environment, transactional_db):
    output = subprocess.check_output(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=production_environment,
        text=True,
    )

    assert output == "System check identified no issues (0 silenced).\n"


def test_plain_http_is_redirected(connect_device, url):
    assert connect_device(url).get("/sync").headers["Location"].startswith("https://")


def test_https_through_a_proxy_is_served_with_hsts(connect_device, url, account):
    device = connect_device(url, account)

    response = device.get("/sync?since=0", headers={"X-Forwarded-Proto": "https"})

    assert "max-age" in response.raise_for_status().headers["Strict-Transport-Security"]


def test_health_is_served_over_plain_http(connect_device, url):
    assert connect_device(url).get("/health").status_code == 200
