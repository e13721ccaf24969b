"""A Hypothesis strategy for consistent learner snapshots."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from hypothesis import strategies as st

from longeron.core.areas import Area
from longeron.modules.certification import records
from longeron.modules.certification.status import build_certification_status
from longeron.modules.content.catalog import CatalogSubtopic
from longeron.modules.experience_log.totals import LogCategory, LogTotals
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalStatus
from longeron.modules.goals.pipeline.run import list_ranked_candidates
from longeron.modules.goals.records import EVERY_WEEKDAY, GoalRecord, StudyPreferences
from longeron.modules.goals.snapshot import CompletedExam, LearnerSnapshot, SessionQuota
from longeron.modules.learner.state import LearnerState
from tests.learner.builders import NOW, build_state

BANKS = [build_state(question_count).bank for question_count in (8, 30, 30)]
STEP_KEYS = [records.StepKey(key) for key in ("experience", "authorization", "oral")]


def build_snapshot(seed):
    """Draw from a seeded generator, whose independent choices reach the rare triggers too."""
    random = Random(seed)
    now = NOW + timedelta(days=random.randrange(7))
    today, is_premium = now.date(), random.random() < 0.4
    target_areas = random.sample(list(Area), random.randint(1, 3))
    state = build_learner_state(random, now)
    certification = build_certification(random, state, target_areas, today)
    log_totals = build_log_totals(random, today)
    snapshot = LearnerSnapshot(
        now=now,
        today=today,
        signed_up_on=today - timedelta(days=random.choice([0, 60])),
        is_premium=is_premium,
        session_quota=None if is_premium else SessionQuota(3, random.randint(0, 3)),
        can_start_diagnostic=is_premium or random.random() < 0.5,
        weekly_goal=random.randint(1, 7),
        week_session_count=random.randint(0, 3),
        target_areas=target_areas,
        passed_areas=certification.passed_areas,
        exam_dates={
            area: today + timedelta(days=random.randint(-2, 25))
            for area in random.sample(list(Area), random.randint(0, 2))
        },
        subtopics={
            code: CatalogSubtopic(code, area, code, code, code, state.bank.get_test_weight(code))
            for code, area in state.bank.area_by_subtopic.items()
        },
        state=state,
        trends={},
        completed_exams=[
            CompletedExam(area, random.randint(40, 95), today - timedelta(random.randrange(20)))
            for area in random.sample([None, *Area], random.randint(0, 2))
        ],
        certification=certification,
        log_totals=log_totals,
        entry_ids_without_supervisor=[
            UUID(int=index) for index in range(log_totals.entry_count_without_supervisor)
        ],
        goals=[],
        preferences=StudyPreferences(),
    )
    preferences = StudyPreferences(
        study_days=tuple(random.sample(EVERY_WEEKDAY, random.randint(1, 7))),
        minutes_per_day=random.choice([10, 15, 20, 45, 120]),
        muted_kinds=tuple(random.sample(list(GoalKind), random.randint(0, 2))),
    )
    return replace(snapshot, goals=build_goals(random, snapshot), preferences=preferences)


def build_learner_state(random, now):
    state = LearnerState(random.choice(BANKS))
    answered_at = now - timedelta(days=random.choice([0, 2, 2, 10, 40]))
    for area in Area:
        questions = [item for item in state.bank.questions.values() if item.area is area]
        accuracy = random.choice([0.35, 0.7, 0.95])
        for question in random.choices(questions, k=random.choice([0, 8, 30, 90])):
            state.apply_answer(question, random.random() < accuracy, answered_at)
    return state


def build_certification(random, state, target_areas, today):
    profile = records.Profile(
        eligibility_basis=random.choice([None, *records.EligibilityBasis]),
        has_jsamtcc_certificate=random.random() < 0.5,
        held_rating=Area.AIRFRAME if random.random() < 0.1 else None,
        prior_experience_months=random.choice([0, 12, 30]),
    )
    entries = [
        records.ChecklistEntry(key.value, key, records.StepStatus.DONE, done_at=today)
        for key in STEP_KEYS[: random.choice([0, 0, 0, 1, 2, 2, 3])]
    ]
    results = [
        records.WrittenResult(
            id=UUID(int=index),
            area=area,
            taken_on=today - timedelta(days=random.choice([5, 45, 680, 800])),
            is_passed=random.random() < 0.7,
            missed_acs_codes=tuple(
                f"{code}.K{random.randint(1, 7)}"
                for code in random.sample(state.bank.list_subtopics([area]), random.randint(0, 12))
            ),
        )
        for index, area in enumerate(random.sample(list(Area), random.choice([0, 0, 0, 1, 2, 3])))
    ]
    return build_certification_status(profile, target_areas, entries, results, today)


def build_log_totals(random, today):
    hours = {
        category: Decimal(random.choice(["0", "0", "22.5", "400"])) for category in LogCategory
    }
    entry_count = 30 if any(hours.values()) else 0
    unsupervised_count = min(random.choice([0, 0, 1, 25]), entry_count)
    return LogTotals(
        hours_by_category=hours,
        entry_count=entry_count,
        last_entry_date=today - timedelta(days=random.randrange(30)) if entry_count else None,
        entry_count_without_supervisor=unsupervised_count,
        hours_without_supervisor=Decimal(unsupervised_count) / 2,
    )


def build_goals(random, snapshot):
    """Open or dismiss some of the best candidates, which would otherwise be recommended."""
    goals = []
    for index, candidate in enumerate(list_ranked_candidates(snapshot)[: random.randint(0, 3)]):
        created_at = snapshot.now - timedelta(days=random.randrange(10))
        goal = GoalRecord(
            id=UUID(int=index),
            scope=candidate.scope,
            status=GoalStatus.OPEN,
            target_value=random.choice(candidate.sizes).target_value,
            due_date=snapshot.today + timedelta(days=random.randint(-2, 10)),
            created_at=created_at,
        )
        if random.random() < 0.5:
            reason = random.choice(list(DismissReason))
            goal = replace(
                goal, status=GoalStatus.DISMISSED, closed_at=created_at, dismiss_reason=reason
            )
        goals.append(goal)
    return goals


SEED_COUNT = 400
snapshot_seeds = st.integers(0, SEED_COUNT - 1)
