import pytest
from werkzeug import Client, Request, Response

from longeron.core.request_limits import SocketLimiter


@pytest.fixture
def limited_client():
    """A server with one socket slot. It requests `?nested=` while the outer request is open."""

    @Request.application
    def handle_request(request):
        nested_path = request.args.get("nested")
        return Response(status=client.get(nested_path).status_code if nested_path else 200)

    client = Client(SocketLimiter(handle_request, max_socket_count=1))
    return client


def test_socket_above_the_limit_is_refused(limited_client):
    assert limited_client.get("/socket.io/?nested=/socket.io/").status_code == 503


def test_http_request_is_served_at_the_limit(limited_client):
    assert limited_client.get("/socket.io/?nested=/health").status_code == 200


def test_closed_socket_releases_its_slot(limited_client):
    limited_client.get("/socket.io/")

    assert limited_client.get("/socket.io/").status_code == 200
