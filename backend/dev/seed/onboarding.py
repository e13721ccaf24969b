"""Plans and onboarding answers of the demo students."""

from datetime import datetime, timedelta

from longeron.core.areas import Area
from longeron.modules.users import service as users
from longeron.modules.users.models import Plan, User
from longeron.modules.users.schemas import AccountChanges, ExamDateChange


def onboard_free_student(user: User, now: datetime) -> None:
    exam = ExamDateChange(area=Area.GENERAL, date=user.get_local_date(now) + timedelta(days=23))
    changes = AccountChanges(is_onboarded=True, weekly_goal=3, exam_dates=[exam])
    users.update_account(user, changes, user.created_at)


def onboard_premium_student(user: User, now: datetime) -> None:
    user.plan = Plan.PREMIUM
    user.plan_expires_at = user.created_at + timedelta(days=365)
    exam = ExamDateChange(area=Area.AIRFRAME, date=user.get_local_date(now) + timedelta(days=8))
    changes = AccountChanges(is_onboarded=True, weekly_goal=5, exam_dates=[exam])
    users.update_account(user, changes, user.created_at)
