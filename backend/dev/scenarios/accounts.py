"""Scenarios of sign-in, passkeys, account settings and billing."""

import json
from datetime import timedelta

from dev.mail_outbox import MailOutbox
from dev.scenarios.client import TIMEZONE, ScenarioClient
from dev.software_authenticator import SoftwareAuthenticator
from longeron.core.clock import get_current_time


def use_account_settings(client: ScenarioClient) -> None:
    exam_date = (get_current_time() + timedelta(days=40)).date().isoformat()
    changes = {"fullName": client.private_text, "examDates": [{"area": "A", "date": exam_date}]}
    client.patch("/account", changes)
    for path in ("/account", "/usage", "/time-zones", "/health"):
        client.get(path)


def use_password(client: ScenarioClient) -> None:
    login = client.post("/auth/login", {"email": client.email, "password": client.password})
    login = client.post("/auth/refresh", {"refreshToken": login["refreshToken"]})
    client.post("/auth/logout", {"refreshToken": login["refreshToken"]})
    client.put("/account/password", {"password": client.password, "newPassword": client.password})


def reset_password(client: ScenarioClient) -> None:
    outbox: MailOutbox = client.app.extensions["dependencies"].mail_sender
    client.post("/auth/password-reset/request", {"email": client.email})
    code_line = outbox.wait_for_message().body.splitlines()[0]
    body = {"email": client.email, "code": code_line, "newPassword": client.password}
    client.store_login(client.post("/auth/password-reset/confirm", body))


def use_passkey(client: ScenarioClient) -> None:
    authenticator = SoftwareAuthenticator()
    challenge = client.post("/account/passkeys/options", {"password": client.password})
    passkey = client.post("/account/passkeys", authenticator.create_attestation(challenge))
    client.get("/account/passkeys")
    challenge = client.post("/auth/passkey/login/options")
    client.post("/auth/passkey/login", authenticator.create_assertion(challenge))
    client.post("/auth/passkey/confirm/options")
    client.delete("/account/passkeys/{passkey_id}", passkey_id=passkey["id"])


def create_accounts(client: ScenarioClient) -> None:
    new_client = ScenarioClient(client.app, client.interceptor)
    new_client.sign_up()
    new_client.delete("/account", {"password": new_client.password}, variant="new account")
    challenge = new_client.post("/auth/passkey/signup/options", {"email": new_client.email})
    attestation = SoftwareAuthenticator().create_attestation(challenge)
    body = {**attestation, "email": new_client.email, "timezone": TIMEZONE}
    new_client.post("/auth/passkey/signup", body)


def purchase_premium(client: ScenarioClient) -> None:
    now = get_current_time()
    receipt = {
        "subscriptionId": client.user_id,
        "planId": "premium_monthly",
        "accountId": client.user_id,
        "isTrial": False,
        "purchasedAt": now.isoformat(),
        "expiresAt": (now + timedelta(days=30)).isoformat(),
        "reportedAt": now.isoformat(),
    }
    client.post("/billing/verify", {"store": "apple", "receipt": json.dumps(receipt)})
    client.get("/billing/entitlement")
