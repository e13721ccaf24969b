"""Properties that hold for every snapshot."""

import re
from collections import Counter
from datetime import timedelta
from functools import cache
from uuid import uuid4

from hypothesis import given, settings

from longeron.modules.goals.enums import DismissReason, GoalKind
from longeron.modules.goals.pipeline.capacity import list_open_commitments
from longeron.modules.goals.pipeline.rendering import render_recommendation_text
from longeron.modules.goals.pipeline.run import list_ranked_candidates
from longeron.modules.goals.pipeline.selection import select_recommendations
from longeron.modules.goals.recommendations.staleness import find_current_candidate
from longeron.modules.goals.recommendations.storage import StoredRecommendation
from tests.goals.snapshot_strategies import SEED_COUNT, build_snapshot, snapshot_seeds
from tests.goals.supported_numbers import extract_numbers, list_card_numbers, list_summary_numbers

with_every_seed = settings(max_examples=SEED_COUNT)


@cache
def generate_case(seed):
    """The properties share each snapshot and its advice, since building them dominates the time."""
    snapshot = build_snapshot(seed)
    plan = select_recommendations(snapshot, list_ranked_candidates(snapshot))
    return snapshot, render_recommendation_text(snapshot, plan)


def list_dates_until(snapshot, last_date):
    day_count = (last_date - snapshot.today).days + 1
    return [snapshot.today + timedelta(days=offset) for offset in range(day_count)]


def test_generated_snapshots_lead_to_every_kind():
    kinds = {card.kind for seed in range(SEED_COUNT) for card in generate_case(seed)[1].cards}

    assert kinds == set(GoalKind)


@with_every_seed
@given(snapshot_seeds)
def test_there_is_no_fourth_recommendation(seed):
    assert len(generate_case(seed)[1].cards) <= 3


@with_every_seed
@given(snapshot_seeds)
def test_no_recommendation_repeats_an_open_hidden_or_muted_goal(seed):
    snapshot, advice = generate_case(seed)
    deferred_goals = [
        goal
        for goal in snapshot.goals
        if goal.dismiss_reason is DismissReason.DEFERRED
        and snapshot.now - goal.closed_at < timedelta(days=7)
    ]
    scopes = [goal.scope for goal in snapshot.open_goals + deferred_goals]
    scopes += [goal.candidate.scope for goal in advice.plan]

    assert set(Counter(scope.key for scope in scopes).values()) <= {1}
    assert all(card.kind not in snapshot.preferences.muted_kinds for card in advice.cards)


@with_every_seed
@given(snapshot_seeds)
def test_work_due_by_each_date_fits_the_time_and_the_quota(seed):
    snapshot, advice = generate_case(seed)
    preferences, quota = snapshot.preferences, snapshot.session_quota
    new_work = [(goal.size.cost, goal.due_date) for goal in advice.plan]
    open_work = [(item.cost, item.due_date) for item in list_open_commitments(snapshot)]

    for last_date in (due_date for cost, due_date in new_work if cost.question_count):
        costs = [cost for cost, due_date in new_work + open_work if due_date <= last_date]
        dates = list_dates_until(snapshot, last_date)
        study_day_count = sum(day.isoweekday() in preferences.study_days for day in dates)
        available_minutes = study_day_count * preferences.minutes_per_day
        assert sum(cost.study_minutes for cost in costs) <= available_minutes
        if quota:
            reset_count = sum(day.isoweekday() == 1 for day in dates[1:])
            available_count = quota.remaining_count + reset_count * quota.weekly_limit
            assert sum(cost.session_count for cost in costs) <= available_count


@with_every_seed
@given(snapshot_seeds)
def test_no_drill_needs_more_questions_than_are_eligible(seed):
    snapshot, advice = generate_case(seed)

    for goal in (goal for goal in advice.plan if goal.size.cost.session_count):
        scope = goal.candidate.scope
        eligible_count = sum(
            snapshot.state.is_eligible(question.id, snapshot.now)
            for question in snapshot.state.bank.questions.values()
            if scope.area in (None, question.area)
            and scope.subtopic in (None, question.subtopic)
            and (not scope.question_ids or question.id in scope.question_ids)
        )
        assert goal.size.cost.question_count <= eligible_count


@with_every_seed
@given(snapshot_seeds)
def test_no_recommendation_needs_what_the_plan_excludes(seed):
    snapshot, advice = generate_case(seed)
    kinds = {card.kind for card in advice.cards}

    assert snapshot.is_premium or GoalKind.TAKE_PRACTICE_TEST not in kinds
    assert snapshot.can_start_diagnostic or GoalKind.TAKE_DIAGNOSTIC not in kinds


@with_every_seed
@given(snapshot_seeds)
def test_no_due_date_is_in_the_past_or_after_the_exam(seed):
    snapshot, advice = generate_case(seed)

    for card in advice.cards:
        due_dates = [card.due_date]
        for size in card.sizes:
            due_dates += [size.earliest_due_date, size.latest_due_date]
        assert min(due_dates) >= snapshot.today
        exam_date = snapshot.exam_dates.get(card.area)
        if exam_date and exam_date >= snapshot.today and card.area not in snapshot.passed_areas:
            assert max(due_dates) <= exam_date


@with_every_seed
@given(snapshot_seeds)
def test_recommended_size_and_due_date_are_among_those_offered(seed):
    for card in generate_case(seed)[1].cards:
        (size,) = [size for size in card.sizes if size.target_value == card.target_value]
        assert size.earliest_due_date <= card.due_date <= size.latest_due_date


@with_every_seed
@given(snapshot_seeds)
def test_no_new_recommendation_is_stale(seed):
    snapshot, advice = generate_case(seed)

    for goal, card in zip(advice.plan, advice.cards, strict=True):
        item = StoredRecommendation(id=uuid4(), scope=goal.candidate.scope, card=card)
        assert find_current_candidate(snapshot, item) is not None


@with_every_seed
@given(snapshot_seeds)
def test_only_a_test_report_review_is_about_a_passed_or_untargeted_area(seed):
    snapshot, advice = generate_case(seed)
    open_areas = set(snapshot.target_areas) - set(snapshot.passed_areas)

    for card in (card for card in advice.cards if card.kind is not GoalKind.REVIEW_TEST_REPORT):
        assert card.area in {None, *open_areas}
        assert open_areas or card.session_count == 0


@with_every_seed
@given(snapshot_seeds)
def test_no_recommendation_books_a_test_that_the_user_may_not_take(seed):
    snapshot, advice = generate_case(seed)
    bookings = " ".join(card.text for card in advice.cards if card.text.startswith("Book"))

    for area, test in snapshot.certification.written_tests.items():
        assert test.may_take_now or area.label not in bookings
        assert test.is_passed or not test.is_required or "oral" not in bookings


@with_every_seed
@given(snapshot_seeds)
def test_every_number_is_supported_by_the_snapshot(seed):
    snapshot, advice = generate_case(seed)

    assert extract_numbers(advice.summary) <= list_summary_numbers(snapshot)
    for card in advice.cards:
        text = "; ".join([card.text, card.reason, *(row.value for row in card.evidence)])
        assert extract_numbers(text) <= list_card_numbers(snapshot, card), text


@with_every_seed
@given(snapshot_seeds)
def test_no_advice_is_to_upgrade(seed):
    advice = generate_case(seed)[1]
    texts = [advice.summary, *(card.model_dump_json() for card in advice.cards)]

    assert not re.search("upgrade|premium|subscri", " ".join(texts), re.IGNORECASE)
