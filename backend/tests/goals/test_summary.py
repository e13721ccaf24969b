"""The summary says why there is nothing to recommend."""

from dataclasses import replace

import pytest

from longeron.core.areas import Area
from longeron.modules.goals.pipeline.summary import write_summary
from tests.goals.snapshot_strategies import build_snapshot
from tests.learner.builders import answer_area, build_state


@pytest.fixture
def snapshot():
    return replace(
        build_snapshot(0),
        state=build_state(questions_per_subtopic=2),
        target_areas=[Area.GENERAL],
        passed_areas=[],
        exam_dates={},
        goals=[],
    )


def test_user_who_has_seen_every_question_is_sent_to_the_handbook(snapshot):
    answer_area(snapshot.state, Area.GENERAL, [True, False], snapshot.now)

    assert "handbook" in write_summary(snapshot, [])


def test_user_is_told_to_rest_on_the_exam_date(snapshot):
    snapshot = replace(snapshot, exam_dates={Area.GENERAL: snapshot.today})

    assert write_summary(snapshot, []).endswith("arrive rested.")
