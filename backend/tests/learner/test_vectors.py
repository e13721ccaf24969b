"""The rules that the app repeats offline, checked against the vectors that it also reads."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from longeron.modules.learner.history import is_eligible
from longeron.modules.learner.mastery import (
    compute_next_score,
    compute_readiness,
    get_band,
    grade_answer,
)

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "practice.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["grading"])
def test_grading(vector):
    assert grade_answer(vector["chosenIndex"], vector["correctIndex"]) is vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["masteryStep"])
def test_mastery_step(vector):
    assert compute_next_score(vector["score"], vector["isCorrect"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["band"])
def test_band(vector):
    assert get_band(vector["score"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["readiness"], ids=lambda vector: vector["name"])
def test_readiness(vector):
    subtopics = [(item["score"], item["questionCount"]) for item in vector["subtopics"]]

    assert compute_readiness(subtopics) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["sevenDayFilter"], ids=lambda vector: vector["name"])
def test_seven_day_filter(vector):
    last_correct_at = vector["lastCorrectAt"] and datetime.fromisoformat(vector["lastCorrectAt"])
    now = datetime.fromisoformat(vector["now"])

    assert is_eligible(last_correct_at, now) is vector["expectedEligible"]
