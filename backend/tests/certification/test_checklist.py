from uuid import uuid4

import pytest

from longeron.modules.certification import checklist
from longeron.modules.certification.signals import certification_changed
from tests.support.certification import (
    get_certification,
    get_exam_dates,
    get_item,
    get_passed_areas,
    record_result,
    set_exam_date,
    update_item,
    update_profile,
)


def list_custom_labels(user):
    items = user.get("/checklist").json["items"]
    return [item["label"] for item in items if item["key"] == "custom"]


def test_eligibility_basis_is_null_until_answered(user):
    assert get_certification(user)["profile"]["eligibilityBasis"] is None


def test_profile_change_keeps_absent_fields_and_resets_null_ones(user):
    update_profile(user, eligibilityBasis="military", heldRating="A", priorExperienceMonths=12)

    assert update_profile(user, heldRating=None, hasJsamtccCertificate=True) == {
        "eligibilityBasis": "military",
        "hasJsamtccCertificate": True,
        "heldRating": None,
        "priorExperienceMonths": 12,
    }


@pytest.mark.parametrize(
    "changes", [{"heldRating": "G"}, {"priorExperienceMonths": -1}, {"eligibilityBasis": "other"}]
)
def test_invalid_profile_returns_422(user, changes):
    assert user.patch("/certification/profile", json=changes).status_code == 422


def test_held_rating_and_general_count_as_passed(user):
    update_profile(user, heldRating="P")

    assert get_passed_areas(user) == ["G", "P"]


def test_step_stays_done_after_a_profile_that_omits_it(user):
    update_profile(user, eligibilityBasis="school")
    update_item(user, "general_curriculum", status="done", doneAt="2026-10-02")

    update_profile(user, eligibilityBasis="military")
    update_profile(user, eligibilityBasis="school")

    assert get_item(user, "general_curriculum")["doneAt"] == "2026-10-02"


@pytest.mark.parametrize("basis", [None, "school", "work_experience", "military"])
def test_every_built_in_item_has_an_explanation_and_a_rule(user, basis):
    update_profile(user, eligibilityBasis=basis)

    assert all(item["explanation"] and item["rules"] for item in get_certification(user)["items"])


def test_blocked_item_can_be_marked_done(user):
    item = update_item(user, "practical", status="done")

    assert item["status"] == "done"
    assert item["blockingKeys"] != []


def test_done_date_defaults_to_the_local_date(user, set_time):
    set_time("2027-01-09T23:30:00-06:00")

    assert update_item(user, "eligibility", status="done")["doneAt"] == "2027-01-09"


def test_reopening_an_item_removes_its_done_date(user):
    update_item(user, "eligibility", status="done")

    assert update_item(user, "eligibility", status="in_progress")["doneAt"] is None


def test_future_done_date_is_rejected(user):
    response = user.patch("/checklist/oral", json={"status": "done", "doneAt": "2027-01-10"})

    assert response.json["code"] == "date_in_future"


def test_marking_a_written_test_done_twice_records_one_pass(user):
    update_item(user, "written_airframe", status="done")
    update_item(user, "written_airframe", status="done")

    (result,) = get_certification(user)["results"]
    assert (result["area"], result["takenOn"], result["isPassed"]) == ("A", "2027-01-09", True)
    assert get_passed_areas(user) == ["A"]


def test_changing_the_date_of_a_written_test_keeps_its_score(user):
    record_result(user, "A", "2027-01-08", score=91)

    update_item(user, "written_airframe", doneAt="2027-01-04")

    (result,) = get_certification(user)["results"]
    assert (result["takenOn"], result["score"]) == ("2027-01-04", 91)


def test_reopening_a_written_test_deletes_the_pass_and_keeps_earlier_fails(user):
    fail = record_result(user, "A", "2026-11-01", is_passed=False)
    record_result(user, "A", "2027-01-08")

    update_item(user, "written_airframe", status="todo")

    assert get_certification(user)["results"] == [fail]


def test_written_test_outside_the_target_areas_can_be_reopened(user):
    record_result(user, "A", "2027-01-08")
    user.patch("/account", json={"targetAreas": ["P"]})

    assert update_item(user, "written_airframe", status="todo")["status"] == "todo"


def test_planned_date_of_a_written_test_sets_the_exam_date(user):
    update_item(user, "written_general", plannedOn="2027-02-01")

    assert get_exam_dates(user) == {"G": "2027-02-01"}


def test_written_test_with_an_exam_date_is_in_progress(user):
    set_exam_date(user, "G", "2027-02-01")

    item = get_item(user, "written_general")
    assert (item["status"], item["plannedOn"]) == ("in_progress", "2027-02-01")


def test_custom_items_keep_their_order_after_an_edit(user):
    item_id = user.post("/checklist", json={"label": "Call the FSDO"}).json["id"]
    user.post("/checklist", json={"label": " Register in IACRA "})

    update_item(user, item_id, label="Visit the FSDO")

    assert list_custom_labels(user) == ["Visit the FSDO", "Register in IACRA"]


def test_retried_creation_adds_one_item(user):
    body = {"id": str(uuid4()), "label": "Call the FSDO"}

    user.post("/checklist", json=body)
    user.post("/checklist", json=body)

    assert list_custom_labels(user) == ["Call the FSDO"]


def test_custom_item_can_be_deleted(user):
    item_id = user.post("/checklist", json={"label": "Call the FSDO"}).json["id"]

    assert user.delete(f"/checklist/{item_id}").status_code == 204
    assert list_custom_labels(user) == []


@pytest.mark.parametrize("label", ["   ", "x" * 101, "null \x00 character"])
def test_invalid_label_returns_422(user, label):
    assert user.post("/checklist", json={"label": label}).status_code == 422


def test_custom_item_beyond_the_limit_is_rejected(user, monkeypatch):
    monkeypatch.setattr(checklist, "MAX_CUSTOM_ITEM_COUNT", 1)
    user.post("/checklist", json={"label": "First"})

    response = user.post("/checklist", json={"label": "Second"})

    assert response.json["code"] == "too_many_checklist_items"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_built_in_item_cannot_be_renamed_or_deleted(user, method):
    response = user.send_request(method, "/checklist/oral", json={"label": "Interview"})

    assert response.json["code"] == "built_in_item"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_item_of_another_user_returns_404(user, create_user, method):
    item_id = user.post("/checklist", json={"label": "Call the FSDO"}).json["id"]

    assert create_user().send_request(method, f"/checklist/{item_id}", json={}).status_code == 404


def test_signal_is_sent_after_the_passed_areas_are_updated(user):
    observed_areas = []

    def record_areas(sender, now):
        observed_areas.append(sender.passed_areas)

    with certification_changed.connected_to(record_areas):
        record_result(user, "G", "2027-01-08")

    assert observed_areas == [["G"]]
