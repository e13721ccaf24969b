from uuid import uuid4


def build_entry(**fields):
    return {
        "id": str(uuid4()),
        "date": "2025-03-04",
        "category": "airframe",
        "task": "Replaced main brake linings",
        "hours": 2.5,
        **fields,
    }


def add_entry(user, **fields):
    response = user.post("/log", json=build_entry(**fields))
    assert response.status_code == 201, response.json
    return response.json


def edit_entry(user, entry, **fields):
    return user.put(f"/log/{entry['id']}", json={**entry, "updatedAt": None, **fields})


def list_entries(user):
    return user.get("/log").json["items"]


def request_export(user, export_format="csv", **fields):
    return user.post("/export", json={"format": export_format, **fields})
