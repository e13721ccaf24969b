import json

import pytest

from longeron.modules.billing.stores.factory import create_receipt_verifiers
from tests.support.app_store import AppStoreSigner
from tests.support.google_play_stub import GooglePlayStub, build_service_account_key
from tests.support.local_server import serve_wsgi_app


@pytest.fixture
def configure_stores(settings, dependencies, monkeypatch):
    """Install the release verifiers. Each call adds to the settings of the previous ones."""
    store_settings = {"apple_root_certificate_file": None, "google_service_account_file": None}

    def apply_settings(**changes):
        store_settings.update(changes)
        verifiers = create_receipt_verifiers(settings.model_copy(update=store_settings))
        monkeypatch.setattr(dependencies, "receipt_verifiers", verifiers)

    return apply_settings


@pytest.fixture
def create_trusted_signer(configure_stores, tmp_path):
    def create_signer(**options):
        signer = AppStoreSigner(**options)
        certificate_file = tmp_path / "root.cer"
        certificate_file.write_bytes(signer.root)
        configure_stores(apple_root_certificate_file=certificate_file)
        return signer

    return create_signer


@pytest.fixture
def app_store(create_trusted_signer):
    return create_trusted_signer()


@pytest.fixture
def google_play(configure_stores, tmp_path):
    stub = GooglePlayStub()
    with serve_wsgi_app(stub.app) as base_url:
        key_file = tmp_path / "service-account.json"
        key_file.write_text(json.dumps(build_service_account_key(base_url)))
        configure_stores(google_service_account_file=key_file, google_play_api_url=base_url)
        yield stub
