from datetime import UTC, datetime
from uuid import UUID

import pytest

from longeron.core.areas import Area
from longeron.core.database import commit_transaction
from longeron.modules.users import service as users
from tests.support.practice import get_progress, list_question_ids, practice_questions


@pytest.fixture
def user(premium_user):
    return premium_user


@pytest.fixture
def set_passed_areas(app, user):
    def set_areas(*areas):
        with app.app_context():
            users.set_passed_areas(users.find_user(UUID(user.id)), areas, datetime.now(UTC))
            commit_transaction()

    return set_areas


@pytest.fixture
def practice_airframe(user, catalog):
    """Answer three questions, enough to turn a subtopic green, in each lettered subtopic."""

    def practice_subtopics(letters, is_correct=True):
        question_ids = [
            key for letter in letters for key in list_question_ids(catalog, f"AM.II.{letter}", 3)
        ]
        practice_questions(user, catalog, question_ids, is_correct=is_correct)

    return practice_subtopics


def get_milestones(user, area="A"):
    return {item["kind"]: item for item in get_progress(user)["milestones"] if item["area"] == area}


def get_statuses(user, area="A"):
    return [item["status"] for item in get_milestones(user, area).values()]


def test_area_starts_with_three_milestones(user):
    assert [item["label"] for item in get_milestones(user).values()] == [
        "Try every Airframe subject",
        "Answer 150 Airframe questions",
        "8 Airframe subjects green",
    ]


def test_progress_follows_answers(user, practice_airframe):
    practice_airframe("AB")
    practice_airframe("C", is_correct=False)

    assert [item["progress"] for item in get_milestones(user).values()] == [3, 9, 2]


def test_half_green_leads_to_all_green(user, practice_airframe):
    practice_airframe("ABCDEFGH")

    milestone = get_milestones(user)["all_green"]

    assert (milestone["status"], milestone["progress"], milestone["target"]) == ("active", 8, 15)


def test_achieved_milestone_stays_achieved_when_mastery_falls(user, practice_airframe):
    practice_airframe("ABCDEFGH")
    practice_airframe("ABCDEFGH", is_correct=False)

    assert get_milestones(user)["half_green"]["status"] == "achieved"


def test_passing_airframe_ends_only_its_active_milestones(
    user, practice_airframe, set_passed_areas
):
    practice_airframe("ABCDEFGH")

    set_passed_areas(Area.AIRFRAME)

    assert get_statuses(user) == ["ended", "ended", "achieved", "ended"]
    assert get_statuses(user, "G") == ["active"] * 3


def test_removing_a_pass_reopens_its_milestones(user, set_passed_areas):
    set_passed_areas(Area.AIRFRAME)
    set_passed_areas()

    assert get_statuses(user) == ["active"] * 3


def test_target_reached_during_a_removed_pass_stays_achieved(
    user, practice_airframe, set_passed_areas
):
    set_passed_areas(Area.AIRFRAME)
    practice_airframe("ABCDEFGH")
    set_passed_areas()
    practice_airframe("A", is_correct=False)

    assert get_milestones(user)["half_green"]["status"] == "achieved"


def test_milestones_are_hidden_when_every_target_area_is_passed(user, set_passed_areas):
    user.patch("/account", json={"targetAreas": ["G", "A"]})

    set_passed_areas(Area.GENERAL, Area.AIRFRAME)

    assert get_progress(user)["milestones"] == []
