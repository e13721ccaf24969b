"""A signed-up user that calls the API as the app does."""

from functools import partialmethod
from itertools import count
from uuid import NAMESPACE_URL, uuid5

from longeron.core.realtime import socketio

PASSWORD = "correct horse battery"


class ApiUser:
    def __init__(self, app, email, timezone):
        self._app = app
        self._id_numbers = count()
        self.email = email
        self.password = PASSWORD
        body = {"email": email, "password": PASSWORD, "timezone": timezone}
        response = app.test_client().post("/auth/signup", json=body)
        assert response.status_code == 201, response.json
        self.id = response.json["user"]["id"]
        self._store_tokens(response.json)

    def sign_in(self, password=PASSWORD):
        """Sign in as a second device, and return the response."""
        body = {"email": self.email, "password": password}
        return self._app.test_client().post("/auth/login", json=body)

    def connect_socket(self):
        return socketio.test_client(self._app, auth={"token": self.access_token})

    def create_id(self):
        """Return the next id of a fixed sequence. Session and message ids seed the selection."""
        return str(uuid5(NAMESPACE_URL, f"{self.email}/{next(self._id_numbers)}"))

    def send_request(self, method, path, **options):
        """Send an authenticated request, refreshing an expired access token once."""
        response = self._send_with_token(method, path, options)
        if response.status_code == 401 and self._refresh_tokens():
            return self._send_with_token(method, path, options)
        return response

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def _send_with_token(self, method, path, options):
        headers = {"Authorization": f"Bearer {self.access_token}", **options.get("headers", {})}
        return self._app.test_client().open(path, method=method, **{**options, "headers": headers})

    def _refresh_tokens(self):
        body = {"refreshToken": self.refresh_token}
        response = self._app.test_client().post("/auth/refresh", json=body)
        if response.status_code == 200:
            self._store_tokens(response.json)
        return response.status_code == 200

    def _store_tokens(self, authentication):
        self.access_token = authentication["accessToken"]
        self.refresh_token = authentication["refreshToken"]
