"""The certification status and profile, and the propagation of changes to the user's account."""

from dataclasses import asdict, replace
from datetime import date, datetime

from longeron.core.database import commit_transaction
from longeron.core.errors import InvalidInputError
from longeron.core.realtime import announce_change
from longeron.modules.certification import repository
from longeron.modules.certification.records import Profile
from longeron.modules.certification.requests import CertificationProfileChanges
from longeron.modules.certification.signals import certification_changed
from longeron.modules.certification.status import CertificationStatus, build_certification_status
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def get_profile(user: User) -> Profile:
    return repository.get_profile(user.id)


def load_certification_status(user: User, today: date) -> CertificationStatus:
    """Run three queries and write nothing."""
    return build_certification_status(
        get_profile(user),
        user.target_areas,
        repository.list_entries(user.id),
        repository.list_results(user.id),
        today,
    )


def update_profile(user: User, changes: CertificationProfileChanges, now: datetime) -> Profile:
    users.lock_user(user)
    defaults = asdict(Profile())
    values = {
        name: defaults[name] if value is None else value
        for name, value in changes.model_dump(exclude_unset=True).items()
    }
    profile = replace(get_profile(user), **values)
    repository.save_profile(user.id, profile)
    publish_change(user, now)
    return profile


def publish_change(user: User, now: datetime) -> CertificationStatus:
    """Derive `user.passed_areas` again and notify the listeners. The caller has locked `user`."""
    status = load_certification_status(user, user.get_local_date(now))
    users.set_passed_areas(
        user, status.passed_areas, now, valid_until=status.window.ends_on if status.window else None
    )
    certification_changed.send(user, now=now)
    announce_change(user.id, "goals_changed")
    return status


def reopen_expired_areas(user: User, now: datetime) -> None:
    """Run before each authenticated view. It makes no query until a pass has expired."""
    valid_until = user.passed_areas_valid_until
    if valid_until is not None and valid_until < user.get_local_date(now):
        users.lock_user(user)
        publish_change(user, now)
        # Commit now: the view may fail and roll back, or hold the lock for long.
        commit_transaction()


def reject_future_date(value: date, today: date, field: str) -> None:
    if value > today:
        message = f"{field} must be {today} or earlier, got {value}"
        raise InvalidInputError("date_in_future", message, field=field)
