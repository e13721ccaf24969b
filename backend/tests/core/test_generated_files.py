import json

from longeron.core.paths import BACKEND_DIRECTORY


def test_openapi_file_matches_routes(app):
    stored_document = json.loads((BACKEND_DIRECTORY / "openapi.json").read_text())

    assert stored_document == app.spec, "openapi.json is stale; run `npm run generate`"
