"""Every goal kind. The order breaks ties in the ranking."""

from longeron.modules.goals.enums import GoalKind
from longeron.modules.goals.kinds.assess_undersampled_subtopics import AssessUndersampledSubtopics
from longeron.modules.goals.kinds.base import KindRules
from longeron.modules.goals.kinds.complete_checklist_item import CompleteChecklistItem
from longeron.modules.goals.kinds.complete_log_entries import CompleteLogEntries
from longeron.modules.goals.kinds.complete_sessions import CompleteSessions
from longeron.modules.goals.kinds.log_experience import LogExperience
from longeron.modules.goals.kinds.practice_subtopic import PracticeSubtopic
from longeron.modules.goals.kinds.reschedule_exam import RescheduleExam
from longeron.modules.goals.kinds.review_missed_questions import ReviewMissedQuestions
from longeron.modules.goals.kinds.review_test_report import ReviewTestReport
from longeron.modules.goals.kinds.schedule_exam import ScheduleExam
from longeron.modules.goals.kinds.take_diagnostic import TakeDiagnostic
from longeron.modules.goals.kinds.take_practice_test import TakePracticeTest

RULES_BY_KIND: dict[GoalKind, KindRules] = {
    rules.kind: rules
    for rules in (
        RescheduleExam(),
        ScheduleExam(),
        LogExperience(),
        CompleteLogEntries(),
        TakeDiagnostic(),
        ReviewTestReport(),
        CompleteSessions(),
        CompleteChecklistItem(),
        TakePracticeTest(),
        PracticeSubtopic(),
        ReviewMissedQuestions(),
        AssessUndersampledSubtopics(),
    )
}
