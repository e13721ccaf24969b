from datetime import datetime


def send_receipt(user, store, receipt):
    return user.post("/billing/verify", json={"store": store, "receipt": receipt})


def send_transaction(user, signer, **fields):
    return send_receipt(user, "apple", signer.sign_transaction(**fields))


def get_error(response):
    return response.status_code, response.json.get("code")


def get_plan(user):
    return user.get("/account").json["plan"]


def get_plan_expiry(user):
    return datetime.fromisoformat(user.get("/account").json["planExpiresAt"])
