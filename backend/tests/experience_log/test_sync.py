from longeron.modules.experience_log import service
from tests.support.concurrency import run_concurrently
from tests.support.experience_log import add_entry, build_entry, edit_entry, list_entries


def test_repeated_create_stores_one_entry(user):
    body = build_entry(hours=24)

    responses = run_concurrently(lambda: user.post("/log", json=body), 3)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(list_entries(user)) == 1


def test_late_create_retry_keeps_a_later_edit(user):
    entry = add_entry(user, hours=1)
    edit_entry(user, entry, hours=2)

    assert user.post("/log", json=entry).json["hours"] == 2


def test_later_edit_wins_when_the_earlier_one_arrives_last(user):
    entry = add_entry(user, updatedAt="2025-03-04T08:00:00Z")

    edit_entry(user, entry, task="Later", updatedAt="2025-03-04T10:00:00Z")
    edit_entry(user, entry, task="Earlier", updatedAt="2025-03-04T09:00:00Z")

    assert list_entries(user)[0]["task"] == "Later"


def test_future_edit_time_does_not_block_later_edits(user):
    entry = add_entry(user, updatedAt="9999-12-31T23:59:59-23:00")

    assert edit_entry(user, entry, hours=3).json["hours"] == 3


def test_late_retries_do_not_restore_a_deleted_entry(user):
    entry = add_entry(user)
    user.delete(f"/log/{entry['id']}")

    assert user.post("/log", json=entry).json["code"] == "log_entry_deleted"
    assert edit_entry(user, entry).status_code == 404
    assert list_entries(user) == []


def test_repeated_delete_succeeds(user):
    path = f"/log/{add_entry(user)['id']}"

    assert [user.delete(path).status_code, user.delete(path).status_code] == [204, 204]


def test_sync_cursor_returns_only_later_changes(user):
    _unchanged, edited, deleted = (add_entry(user) for _ in range(3))
    cursor = user.get("/log").json["syncCursor"]
    user.delete(f"/log/{deleted['id']}")
    edit_entry(user, edited, hours=1)

    page = user.get(f"/log?cursor={cursor}").json

    assert [entry["id"] for entry in page["items"]] == [edited["id"]]
    assert page["removedIds"] == [deleted["id"]]


def test_pages_return_every_entry_once(user, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    entries = [add_entry(user) for _ in range(4)]

    first_page = user.get("/log").json
    last_page = user.get(f"/log?cursor={first_page['nextCursor']}").json

    assert first_page["items"] + last_page["items"] == entries
    assert last_page["nextCursor"] is None
