import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["CD"] * 32)]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_file_is_json_without_a_redirect(client, path):
    response = client.get(path)

    assert response.status_code == 200
    assert response["Content-Type"] == "application/json"


def test_apple_file_gives_the_app_only_the_import_path(client, settings):
    settings.IOS_APP_ID = "ABCDE12345.app.pinfold"

    assert client.get(APPLE_PATH).json() == {
        "applinks": {
            "details": [{"appIDs": ["ABCDE12345.app.pinfold"], "components": [{"/": "/import"}]}]
        }
    }


def test_apple_file_names_no_app_without_an_app_id(client, settings):
    settings.IOS_APP_ID = ""

    assert client.get(APPLE_PATH).json() == {"applinks": {"details": []}}


def test_android_file_lists_the_package_and_its_fingerprints(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = FINGERPRINTS

    assert client.get(ANDROID_PATH).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.pinfold",
                "sha256_cert_fingerprints": FINGERPRINTS,
            },
        }
    ]


def test_android_file_is_empty_without_fingerprints(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = []

    assert client.get(ANDROID_PATH).json() == []
