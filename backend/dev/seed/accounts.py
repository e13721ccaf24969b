"""The demo accounts. Their logins are listed in the app's dev/README.md."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.seed.certification import seed_graduate_certification, seed_student_certification
from dev.seed.conversations import seed_free_conversations, seed_premium_conversations
from dev.seed.experience_log import seed_apprentice_log
from dev.seed.goals import seed_log_goal, seed_own_goals
from dev.seed.onboarding import onboard_free_student, onboard_premium_student
from dev.seed.study_history import seed_free_study_history, seed_premium_study_history
from longeron.core.database import commit_transaction
from longeron.modules.auth.schemas import SignUpRequest
from longeron.modules.auth.service import register_user
from longeron.modules.users import service as users
from longeron.modules.users.models import User

DEMO_PASSWORD = "longeron-demo"
DEMO_TIMEZONE = "America/Chicago"


@dataclass(frozen=True)
class DemoAccount:
    email: str
    age: timedelta
    # Called in order with the user and the current time. Each runs the real services.
    seed_steps: Sequence[Callable[[User, datetime], None]]


DEMO_ACCOUNTS = (
    DemoAccount("new@example.com", timedelta(0), []),
    DemoAccount(
        "apprentice@example.com", timedelta(weeks=52), [seed_apprentice_log, seed_log_goal]
    ),
    DemoAccount(
        "student@example.com",
        timedelta(weeks=6),
        [
            onboard_free_student,
            seed_own_goals,
            seed_free_study_history,
            seed_student_certification,
            seed_free_conversations,
        ],
    ),
    DemoAccount(
        "premium@example.com",
        timedelta(weeks=10),
        [
            onboard_premium_student,
            seed_own_goals,
            seed_premium_study_history,
            seed_graduate_certification,
            seed_premium_conversations,
        ],
    ),
)


def seed_demo_accounts(now: datetime) -> None:
    """Create each demo account that does not exist yet, in a transaction of its own."""
    for account in DEMO_ACCOUNTS:
        if users.find_user_by_email(account.email) is not None:
            continue
        request = SignUpRequest(email=account.email, password=DEMO_PASSWORD, timezone=DEMO_TIMEZONE)
        user = register_user(request, now - account.age)
        for run_seed_step in account.seed_steps:
            run_seed_step(user, now)
        commit_transaction()
