"""An in-process API client that passes each request through an interceptor."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partialmethod
from typing import Any
from uuid import uuid4

from flask import Flask
from werkzeug.test import TestResponse

TIMEZONE = "America/Chicago"


@dataclass(frozen=True)
class ApiRequest:
    method: str
    # As in openapi.json, such as "/log/{entry_id}".
    path_template: str
    path_parameters: dict[str, str]
    query: dict[str, str]
    body: Any
    # Distinguishes requests to one route whose costs differ.
    variant: str | None

    @property
    def route(self) -> str:
        return f"{self.method} {self.path_template}"

    @property
    def name(self) -> str:
        return f"{self.route} ({self.variant})" if self.variant else self.route


# Sends the request with `ScenarioClient.open_request` and returns its response.
Interceptor = Callable[["ScenarioClient", ApiRequest], TestResponse]


class ScenarioClient:
    def __init__(self, app: Flask, interceptor: Interceptor | None = None) -> None:
        self.app = app
        self.interceptor: Interceptor = interceptor or ScenarioClient.open_request
        # The value of every free-text field, unique to this user.
        self.private_text = f"text-{uuid4().hex[:12]}"
        self.email = f"{self.private_text}@example.com"
        self.password = uuid4().hex
        self.headers: dict[str, str] = {}
        self.user_id = ""

    def sign_up(self) -> None:
        body = {"email": self.email, "password": self.password, "timezone": TIMEZONE}
        self.store_login(self.post("/auth/signup", body))

    def store_login(self, authentication: dict[str, Any]) -> None:
        self.headers["Authorization"] = f"Bearer {authentication['accessToken']}"
        self.user_id = authentication["user"]["id"]

    def open_request(self, request: ApiRequest) -> TestResponse:
        """Bypass the interceptor. A streamed response is returned after its first chunk."""
        return self.app.test_client().open(
            request.path_template.format(**request.path_parameters),
            method=request.method,
            query_string=request.query,
            json=request.body,
            headers=self.headers,
        )

    def send_request(
        self,
        method: str,
        path_template: str,
        body: object = None,
        *,
        query: dict[str, str] | None = None,
        variant: str | None = None,
        **path_parameters: str,
    ) -> Any:
        """Return the JSON of the response. Raise `RuntimeError` for an error status."""
        request = ApiRequest(method, path_template, path_parameters, query or {}, body, variant)
        response = self.interceptor(self, request)
        response.make_sequence()
        if response.status_code >= 400:
            raise RuntimeError(f"{request.name} returned {response.status_code}: {response.text}")
        return response.json if response.data else None

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")
