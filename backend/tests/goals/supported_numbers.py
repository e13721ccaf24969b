"""The numbers and dates that each text may state, derived from the snapshot's own fields."""

import math
import re
from collections import Counter
from datetime import date

from longeron.modules.goals.enums import GoalKind
from longeron.modules.learner.standing import build_standing

FORM_NAME = "Form 8610-2"
DATE_OR_NUMBER = re.compile(
    r"((?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d+)(?:, \d{4})?|(\d+(?:[.,]\d+)*)"
)
# Fixed rules that a kind cites, such as the pass mark or the session length.
RULE_NUMBERS = {
    GoalKind.TAKE_DIAGNOSTIC: [20],
    GoalKind.ASSESS_UNDERSAMPLED_SUBTOPICS: [3],
    GoalKind.COMPLETE_SESSIONS: [15],
    GoalKind.SCHEDULE_EXAM: [70],
    GoalKind.RESCHEDULE_EXAM: [70, 30],
}


def extract_numbers(text):
    text = text.replace(FORM_NAME, "")
    return {day or float(number.replace(",", "")) for day, number in DATE_OR_NUMBER.findall(text)}


def list_summary_numbers(snapshot):
    values = [snapshot.state.count_answers(snapshot.study_areas), *list_record_values(snapshot)]
    for area in snapshot.study_areas:
        values += list_area_values(snapshot, area)
    return normalize_values(values)


def list_card_numbers(snapshot, card):
    values = [card.target_value, card.due_date, *RULE_NUMBERS.get(card.kind, [])]
    return normalize_values(values + list_kind_values(snapshot, card))


def normalize_values(values):
    return {
        f"{value:%b} {value.day}" if isinstance(value, date) else float(value)
        for value in values
        if value is not None
    }


def list_kind_values(snapshot, card):
    match card.kind:
        case GoalKind.PRACTICE_SUBTOPIC:
            return list_subtopic_values(snapshot, card.subtopic)
        case GoalKind.REVIEW_MISSED_QUESTIONS:
            return list_miss_values(snapshot, card.area)
        case GoalKind.ASSESS_UNDERSAMPLED_SUBTOPICS:
            return list_coverage_values(snapshot, card.area)
        case GoalKind.COMPLETE_SESSIONS:
            return [snapshot.weekly_goal, snapshot.week_session_count, snapshot.idle_day_count]
        case GoalKind.TAKE_DIAGNOSTIC:
            counts = [rating.first_attempt_count for rating in snapshot.state.ratings.values()]
            dates = [exam.completed_on for exam in snapshot.completed_exams if exam.area is None]
            return [0, len(snapshot.subtopics), snapshot.idle_day_count, *counts, *dates]
        case GoalKind.REVIEW_TEST_REPORT:
            result = snapshot.certification.written_tests[card.area].latest_result
            return [len(result.missed_acs_codes), result.taken_on, result.score]
        case GoalKind.LOG_EXPERIENCE | GoalKind.COMPLETE_LOG_ENTRIES:
            return list_log_values(snapshot) + list_record_values(snapshot)
    areas = [card.area] if card.area else snapshot.study_areas
    area_values = [value for area in areas for value in list_area_values(snapshot, area)]
    return area_values + list_record_values(snapshot)


def list_subtopic_values(snapshot, subtopic):
    state = snapshot.state
    mastery, question_ids = state.masteries[subtopic], state.bank.question_ids_by_subtopic[subtopic]
    seen_count = len(state.histories.keys() & question_ids)
    return [
        sum(mastery.recent_results),
        len(mastery.recent_results),
        math.floor(round(100 * mastery.score, 2) + 0.5),
        round(100 * state.bank.get_test_weight(subtopic)),
        round(build_standing(state, subtopic, snapshot.now).expected_score),
        *(seen_count, len(question_ids), len(question_ids) - seen_count),
    ]


def list_miss_values(snapshot, area):
    questions = snapshot.state.bank.questions
    counts = Counter(
        questions[key].subtopic
        for key, history in snapshot.state.histories.items()
        if questions[key].area is area
        and history.correct_streak == 0
        and history.is_due(snapshot.now)
    )
    return [counts.total(), len(counts), *counts.values()]


def list_coverage_values(snapshot, area):
    weights = snapshot.state.bank.blueprints[area].test_weights
    codes = [code for code in weights if snapshot.state.get_mastery(code).attempts < 3]
    share = round(100 * sum(weights[code] for code in codes))
    return [len(codes), len(weights), share, snapshot.exam_dates.get(area)]


def list_area_values(snapshot, area):
    forecast = snapshot.state.compute_forecast(area, snapshot.now)
    values = [round(forecast.score), forecast.lower_bound, forecast.upper_bound]
    values += [forecast.first_attempt_count, snapshot.state.bank.blueprints[area].test_length]
    if exam_date := snapshot.exam_dates.get(area):
        values += [exam_date, (exam_date - snapshot.today).days]
    for exam in (exam for exam in snapshot.completed_exams if exam.area is area):
        values += [exam.score_percent, exam.completed_on]
    return values


def list_record_values(snapshot):
    status = snapshot.certification
    values = [len(status.steps), sum(step.is_done for step in status.steps)]
    values += [snapshot.experience.earned_months, status.required_experience_months]
    values += [result.retest_on for result in status.results]
    if status.window:
        values += [status.window.ends_on, (status.window.ends_on - snapshot.today).days]
    return values


def list_log_values(snapshot):
    totals = snapshot.log_totals
    hours = list(totals.hours_by_category.values())
    return [
        *hours,
        sum(hours),
        totals.entry_count,
        totals.entry_count_without_supervisor,
        totals.hours_without_supervisor,
        (snapshot.today - totals.last_entry_date).days if totals.last_entry_date else None,
    ]
