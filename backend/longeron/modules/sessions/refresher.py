"""The refresher that is offered after a week away."""

from datetime import datetime, timedelta

from longeron.modules.sessions import repository
from longeron.modules.sessions.schemas import RefresherOffer
from longeron.modules.sessions.selection.practice import REFRESHER_LENGTH
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MIN_INACTIVE_DURATION = timedelta(days=7)
# Most reads would otherwise write the user's row.
ACTIVITY_RESOLUTION = timedelta(minutes=1)


def record_activity(user: User, now: datetime) -> None:
    """Decide the offer from `user.last_active_at`, then update it. The caller has locked `user`."""
    inactive_duration = now - user.last_active_at
    if inactive_duration > MIN_INACTIVE_DURATION:
        repository.save_pending_refresher(user.id, inactive_duration.days)
    if inactive_duration > ACTIVITY_RESOLUTION:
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
