import pytest

from tests.support.certification import update_profile
from tests.support.goals import (
    HYDRAULICS,
    SUNDAY_NOON,
    answer_questions,
    build_results,
    get_evening,
)


@pytest.fixture
def create_student(create_user, catalog, execute_sql, set_time):
    """Create a user who answered `results` on Sunday, and move the clock to Monday evening."""

    def create(results=None, *, plan="free"):
        set_time(SUNDAY_NOON)
        user = create_user(plan="premium")
        answer_questions(user, catalog, results or {})
        execute_sql("UPDATE users SET plan = :plan WHERE id = :id", plan=plan, id=user.id)
        set_time(get_evening(0))
        return user

    return create


@pytest.fixture
def weak_hydraulics_results(catalog):
    return build_results(catalog, "A", "11011", {HYDRAULICS: "01001010010"})


@pytest.fixture
def student(create_student, weak_hydraulics_results):
    """A free user whose first recommendation is 20 hydraulics questions."""
    return create_student(weak_hydraulics_results)


@pytest.fixture
def apprentice(create_student):
    user = create_student()
    update_profile(user, eligibilityBasis="work_experience")
    return user
