import pytest

from dev.software_authenticator import SoftwareAuthenticator
from tests.support.passkeys import register_passkey

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["FF"] * 32)


@pytest.fixture
def android_certificate(settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])


def test_apple_file_names_team_and_application(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    association = client.get(APPLE_PATH).json

    assert association == {"webcredentials": {"apps": ["ABCDE12345.com.longeron.app"]}}


@pytest.mark.usefixtures("android_certificate")
def test_android_file_names_package_and_certificate(client):
    (statement,) = client.get(ANDROID_PATH).json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.longeron.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.usefixtures("android_certificate")
def test_origin_of_android_certificate_is_accepted(user):
    authenticator = SoftwareAuthenticator()
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert register_passkey(user, authenticator).status_code == 201


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_file_of_unconfigured_platform_is_absent(client, path):
    assert client.get(path).status_code == 404
