from enum import StrEnum


class GoalKind(StrEnum):
    TAKE_DIAGNOSTIC = "take_diagnostic"
    PRACTICE_SUBTOPIC = "practice_subtopic"
    REVIEW_MISSED_QUESTIONS = "review_missed_questions"
    ASSESS_UNDERSAMPLED_SUBTOPICS = "assess_undersampled_subtopics"
    COMPLETE_SESSIONS = "complete_sessions"
    TAKE_PRACTICE_TEST = "take_practice_test"
    SCHEDULE_EXAM = "schedule_exam"
    RESCHEDULE_EXAM = "reschedule_exam"
    REVIEW_TEST_REPORT = "review_test_report"
    COMPLETE_CHECKLIST_ITEM = "complete_checklist_item"
    LOG_EXPERIENCE = "log_experience"
    COMPLETE_LOG_ENTRIES = "complete_log_entries"


class GoalStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    DISMISSED = "dismissed"


class GoalSource(StrEnum):
    USER = "user"
    AI = "ai"


class GoalPace(StrEnum):
    ON_TRACK = "on_track"
    BEHIND = "behind"
    OVERDUE = "overdue"


class GoalUnit(StrEnum):
    """What `targetValue` and `progressValue` count. A `task` is 0 or 1."""

    QUESTION = "question"
    SUBJECT = "subject"
    TOPIC = "topic"
    SESSION = "session"
    HOUR = "hour"
    ENTRY = "entry"
    PERCENT = "percent"
    TASK = "task"


class GoalActionType(StrEnum):
    START_DRILL = "start_drill"
    START_DIAGNOSTIC = "start_diagnostic"
    START_PRACTICE_TEST = "start_practice_test"
    SET_EXAM_DATE = "set_exam_date"
    OPEN_CHECKLIST_ITEM = "open_checklist_item"
    OPEN_LOG_FORM = "open_log_form"
    OPEN_LOG_ENTRIES = "open_log_entries"


class DismissReason(StrEnum):
    DEFERRED = "deferred"
    TOO_LARGE = "too_large"
    ALREADY_MASTERED = "already_mastered"
    NOT_RELEVANT = "not_relevant"


class CloseReason(StrEnum):
    """Why the server closed a goal that no longer applies."""

    AREA_PASSED = "area_passed"
    AREA_NOT_TARGETED = "area_not_targeted"
    EXAM_DATE_PASSED = "exam_date_passed"
    FORECAST_IMPROVED = "forecast_improved"
    NOT_ELIGIBLE_TO_TEST = "not_eligible_to_test"
    PREMIUM_ENDED = "premium_ended"
    TEST_RESULT_CHANGED = "test_result_changed"
    ORAL_TEST_DONE = "oral_test_done"
    STEP_REMOVED = "step_removed"
    EXPERIENCE_NOT_NEEDED = "experience_not_needed"
    ENTRIES_DELETED = "entries_deleted"


class EvidenceTopic(StrEnum):
    """What an evidence row is about. The app chooses an icon for each."""

    RESULTS = "results"
    MASTERY = "mastery"
    UNSEEN = "unseen"
    TEST_SHARE = "test_share"
    QUESTIONS = "questions"
    SESSIONS = "sessions"
    FORECAST = "forecast"
    DATE = "date"
    CHECKLIST = "checklist"
    HOURS = "hours"
    SUPERVISOR = "supervisor"
