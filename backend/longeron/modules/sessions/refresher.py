"""The refresher that is offered after a week away."""

from datetime import datetime, timedelta

from longeron.modules.sessions import repository
from longeron.modules.sessions.schemas import RefresherOffer
from longeron.modules.sessions.selection.practice import REFRESHER_LENGTH
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MIN_TIME_AWAY = timedelta(days=7)
# Most reads would otherwise write the user's row.
ACTIVITY_RESOLUTION = timedelta(minutes=1)


def record_activity(user: User, now: datetime) -> None:
    """Decide the refresher offer from `user.last_active_at`, then update it."""
    time_away = now - user.last_active_at
    if time_away > MIN_TIME_AWAY:
        # Writers lock the user before the offer; the same order here prevents a deadlock.
        users.lock_user(user)
        repository.save_pending_refresher(user.id, time_away.days)
    if time_away > ACTIVITY_RESOLUTION:
        user.last_active_at = now


def find_offer(user: User) -> RefresherOffer | None:
    pending = repository.find_pending_refresher(user.id)
    if pending is None:
        return None
    return RefresherOffer(away_day_count=pending.away_day_count, question_count=REFRESHER_LENGTH)


def dismiss_offer(user: User, now: datetime) -> None:
    users.lock_user(user)
    record_activity(user, now)
    repository.delete_pending_refresher(user.id)
