"""Study histories of the demo students, made by running the real services at past times."""

from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.seed.goals import accept_goal
from longeron.core.areas import Area
from longeron.modules.content.catalog import CatalogQuestion
from longeron.modules.content.service import get_catalog
from longeron.modules.goals.enums import GoalKind
from longeron.modules.quotas.periods import get_week_period
from longeron.modules.sessions.answering import complete_session
from longeron.modules.sessions.models import SessionKind
from longeron.modules.sessions.requests import (
    AnswerSubmission,
    SessionCompletionRequest,
    SessionStartRequest,
)
from longeron.modules.sessions.starting import start_session
from longeron.modules.users.models import User

SECONDS_PER_ANSWER = 40
DRILL_GOAL_TARGET = 10
STUDY_TIME = time(18, 30)
# Each new question closes this share of the gap between a subtopic's accuracy and 100%.
LEARNING_SHARE = 0.03
REPEAT_ACCURACY = 0.8


class DemoStudent:
    """Answers with an accuracy per subtopic that rises with practice. Seeded by e-mail address."""

    def __init__(self, user: User, initial_accuracies: dict[Area, float]) -> None:
        self._user = user
        self._catalog = get_catalog()
        self._random = Random(user.email)
        self._accuracies = {
            code: min(self._random.gauss(initial_accuracies[subtopic.area], 0.16), 0.97)
            for code, subtopic in self._catalog.subtopics.items()
        }
        self._seen_ids: set[str] = set()
        self._rounding_errors = dict.fromkeys(Area, 0.0)

    def run_session(self, started_at: datetime, kind: SessionKind, **options: object) -> None:
        session_id = UUID(int=self._random.getrandbits(128), version=4)
        request = SessionStartRequest.model_validate({"id": session_id, "kind": kind, **options})
        session = start_session(self._user, self._catalog, request, started_at)
        answers = [
            self._answer_question(key, started_at + timedelta(seconds=number * SECONDS_PER_ANSWER))
            for number, key in enumerate(session.question_ids, start=1)
        ]
        completion = SessionCompletionRequest(
            answers=answers, elapsed_seconds=len(answers) * SECONDS_PER_ANSWER
        )
        complete_session(self._user, self._catalog, session_id, completion, answers[-1].at)

    def run_goal_drill(self, started_at: datetime) -> None:
        """Accept the recommended subtopic goal and complete it in one drill."""
        goal_id = accept_goal(self._user, GoalKind.PRACTICE_SUBTOPIC, DRILL_GOAL_TARGET, started_at)
        kind = SessionKind.DRILL if goal_id else SessionKind.PRACTICE
        self.run_session(started_at, kind, goal_id=goal_id)

    def _answer_question(self, question_id: str, at: datetime) -> AnswerSubmission:
        question = self._catalog.questions[question_id]
        offset = 0 if self._draw_result(question) else self._random.choice([1, 2])
        chosen_index = (question.correct_index + offset) % len(question.choices)
        return AnswerSubmission(question_id=question_id, chosen_index=chosen_index, at=at)

    def _draw_result(self, question: CatalogQuestion) -> bool:
        """Return whether the answer is correct.

        First attempts use error diffusion, so that sampling noise does not move the forecast.
        """
        if question.id in self._seen_ids:
            return self._random.random() < REPEAT_ACCURACY
        self._seen_ids.add(question.id)
        accuracy = self._accuracies[question.subtopic]
        self._accuracies[question.subtopic] += LEARNING_SHARE * (1 - accuracy)
        corrected_accuracy = accuracy + self._rounding_errors[question.area]
        is_correct = corrected_accuracy >= 0.5
        self._rounding_errors[question.area] = corrected_accuracy - is_correct
        return is_correct


def seed_free_study_history(user: User, now: datetime) -> None:
    """Take a diagnostic, then three sessions a week. At least one is left in the current week."""
    student = DemoStudent(user, {Area.GENERAL: 0.62, Area.AIRFRAME: 0.58, Area.POWERPLANT: 0.5})
    student.run_session(user.created_at, SessionKind.DIAGNOSTIC)
    study_times = _list_study_times(user, now, day_offsets=(1, 3, 6))
    week_start = get_week_period(now, user.timezone).starts_at
    earlier_session_count = sum(study_time < week_start for study_time in study_times)
    study_times = study_times[: earlier_session_count + 2]
    for study_time in study_times[:-3]:
        student.run_session(study_time, SessionKind.PRACTICE)
    for study_time in study_times[-3:]:
        student.run_goal_drill(study_time)


def seed_premium_study_history(user: User, now: datetime) -> None:
    """Study General, then both ratings, then Airframe, which ends borderline."""
    student = DemoStudent(user, {Area.GENERAL: 0.8, Area.AIRFRAME: 0.55, Area.POWERPLANT: 0.55})
    student.run_session(user.created_at, SessionKind.DIAGNOSTIC)
    study_times = _list_study_times(user, now, day_offsets=(1, 2, 3, 4, 6))
    for study_time in study_times[:14]:
        student.run_session(study_time, SessionKind.PRACTICE, areas=[Area.GENERAL])
    student.run_session(study_times[14], SessionKind.PRACTICE_TEST, area=Area.GENERAL)
    for study_time in study_times[15:-15]:
        student.run_session(
            study_time, SessionKind.PRACTICE, areas=[Area.AIRFRAME, Area.POWERPLANT]
        )
    for study_time in study_times[-15:-4]:
        student.run_session(study_time, SessionKind.PRACTICE, areas=[Area.AIRFRAME])
    student.run_session(study_times[-4], SessionKind.PRACTICE_TEST, area=Area.AIRFRAME)
    for study_time in study_times[-3:]:
        student.run_goal_drill(study_time)
    accept_goal(user, GoalKind.PRACTICE_SUBTOPIC, DRILL_GOAL_TARGET, now)


def _list_study_times(user: User, now: datetime, day_offsets: Collection[int]) -> list[datetime]:
    """Return STUDY_TIME on `day_offsets` of each week since sign-up, up to yesterday.

    Weeks start on the sign-up date, so that the history is the same on any weekday.
    """
    sign_up_date = user.get_local_date(user.created_at)
    day_count = (user.get_local_date(now) - sign_up_date).days
    first_time = datetime.combine(sign_up_date, STUDY_TIME, ZoneInfo(user.timezone))
    return [
        (first_time + timedelta(days=offset)).astimezone(UTC)
        for offset in range(1, day_count)
        if offset % 7 in day_offsets
    ]
