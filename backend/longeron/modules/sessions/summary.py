"""Builds the results of a completed session."""

from collections import Counter
from collections.abc import Sequence

from longeron.core.areas import Area
from longeron.modules.content.catalog import Catalog
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.mastery import divide_half_up
from longeron.modules.sessions.models import StudySession
from longeron.modules.sessions.schemas import (
    AreaScore,
    MasteryChange,
    QuestionResult,
    SessionResult,
    SessionSummary,
    SubtopicScore,
)


def build_result(catalog: Catalog, session: StudySession) -> SessionResult:
    question_count = len(session.question_ids) - len(session.skipped_question_ids)
    score_percent = divide_half_up(100 * session.correct_count, max(question_count, 1))
    test = catalog.tests[session.area] if session.area else None
    return SessionResult(
        id=session.id,
        kind=session.kind,
        area=session.area,
        completed_at=session.completed_at,
        elapsed_seconds=session.elapsed_seconds,
        correct_count=session.correct_count,
        question_count=question_count,
        score_percent=score_percent,
        is_passed=score_percent >= test.pass_percent if test else None,
    )


def build_summary(
    catalog: Catalog, session: StudySession, answers: Sequence[GradedAnswer]
) -> SessionSummary:
    results = _build_question_results(catalog, session, answers)
    return SessionSummary(
        **dict(build_result(catalog, session)),
        goal_id=session.goal_id,
        results=results,
        mastery_changes=_build_mastery_changes(session),
        readiness_before=session.readiness_before,
        readiness_after=session.readiness_after,
        area_scores=_build_area_scores(results),
        subtopic_scores=_build_subtopic_scores(catalog, results),
    )


def _build_question_results(
    catalog: Catalog, session: StudySession, answers: Sequence[GradedAnswer]
) -> list[QuestionResult]:
    chosen_indexes = {answer.question.id: answer.chosen_index for answer in answers}
    correct_ids = {answer.question.id for answer in answers if answer.is_correct}
    return [
        QuestionResult(
            question_id=question_id,
            area=catalog.questions[question_id].area,
            subtopic=catalog.questions[question_id].subtopic,
            chosen_index=chosen_indexes.get(question_id),
            correct=question_id in correct_ids,
        )
        for question_id in session.question_ids
        if question_id not in session.skipped_question_ids
    ]


def _build_mastery_changes(session: StudySession) -> list[MasteryChange]:
    changes = [
        MasteryChange(subtopic=code, score_before=score, score_after=session.scores_after[code])
        for code, score in sorted(session.scores_before.items())
    ]
    return sorted(changes, key=lambda change: -abs(change.score_after - change.score_before))


def _build_area_scores(results: Sequence[QuestionResult]) -> list[AreaScore]:
    totals = Counter(result.area for result in results)
    correct_counts = Counter(result.area for result in results if result.correct)
    return [
        AreaScore(area=area, correct_count=correct_counts[area], question_count=totals[area])
        for area in Area
        if area in totals
    ]


def _build_subtopic_scores(
    catalog: Catalog, results: Sequence[QuestionResult]
) -> list[SubtopicScore]:
    totals = Counter(result.subtopic for result in results)
    correct_counts = Counter(result.subtopic for result in results if result.correct)
    return [
        SubtopicScore(
            subtopic=code,
            area=subtopic.area,
            correct_count=correct_counts[code],
            question_count=totals[code],
        )
        for code, subtopic in catalog.subtopics.items()
        if code in totals
    ]
