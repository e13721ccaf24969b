"""Users, their study settings and their exam dates."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID, uuid4

from longeron.core.areas import Area
from longeron.core.errors import AuthenticationError, ConflictError, InvalidInputError
from longeron.modules.users import repository
from longeron.modules.users.models import User
from longeron.modules.users.schemas import Account, AccountChanges, AreaExamDate
from longeron.modules.users.signals import account_updated, passed_areas_changed

DEFAULT_WEEKLY_GOAL = 3
MAX_YEARS_UNTIL_EXAM = 10


class EmailTakenError(ConflictError):
    def __init__(self, email: str) -> None:
        super().__init__("email_taken", f"email {email} is already registered", field="email")


def create_user(
    email: str,
    password_hash: str | None,
    timezone: str,
    now: datetime,
    *,
    user_id: UUID | None = None,
) -> User:
    user = User(
        id=user_id or uuid4(),
        email=email,
        password_hash=password_hash,
        timezone=timezone,
        created_at=now,
        last_active_at=now,
        weekly_goal=DEFAULT_WEEKLY_GOAL,
        target_areas=list(Area),
    )
    if not repository.insert_user(user):
        raise EmailTakenError(email)
    return user


def delete_user(user: User) -> None:
    """Delete `user` and, through cascading foreign keys, every row that the user owns."""
    repository.delete_user(user.id)


def find_user(user_id: UUID) -> User | None:
    return repository.find_user(user_id)


def find_user_by_email(email: str) -> User | None:
    return repository.find_user_by_email(email)


def lock_user(user: User) -> None:
    """Serialize this user's writes until the transaction ends, and reload `user`."""
    if repository.lock_user(user.id) is None:
        raise AuthenticationError("unauthorized", f"user {user.id} was deleted")


def lock_user_by_email(email: str) -> User | None:
    return repository.lock_user_by_email(email)


def get_exam_dates(user: User) -> dict[Area, date]:
    """Return the exam dates, earliest first."""
    return repository.get_exam_dates(user.id)


def build_account(user: User, now: datetime) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        full_name=user.full_name,
        has_password=user.password_hash is not None,
        created_at=user.created_at,
        last_active_at=user.last_active_at,
        timezone=user.timezone,
        is_onboarded=user.is_onboarded,
        plan=user.get_effective_plan(now),
        plan_expires_at=user.plan_expires_at,
        trial_used=user.trial_used,
        weekly_goal=user.weekly_goal,
        target_areas=user.target_areas,
        passed_areas=user.passed_areas,
        exam_dates=[
            AreaExamDate(area=area, date=exam_date)
            for area, exam_date in get_exam_dates(user).items()
        ],
    )


def update_account(user: User, changes: AccountChanges, now: datetime) -> None:
    lock_user(user)
    if changes.full_name is not None:
        user.full_name = changes.full_name
    if changes.timezone is not None:
        user.timezone = changes.timezone
    if changes.is_onboarded is not None:
        user.is_onboarded = changes.is_onboarded
    if changes.weekly_goal is not None:
        user.weekly_goal = changes.weekly_goal
    if changes.target_areas is not None:
        user.target_areas = _sort_areas(changes.target_areas)
    for change in changes.exam_dates or []:
        set_exam_date(user, change.area, change.date, now)
    account_updated.send(user, now=now)


def set_exam_date(user: User, area: Area, exam_date: date | None, now: datetime) -> None:
    """Store `exam_date`, or remove it when None. An unchanged date is not validated again."""
    if exam_date is None:
        repository.delete_exam_date(user.id, area)
    elif exam_date != get_exam_dates(user).get(area):
        _validate_exam_date(exam_date, user.get_local_date(now))
        repository.save_exam_date(user.id, area, exam_date)


def set_passed_areas(
    user: User, areas: Collection[Area], now: datetime, *, valid_until: date | None = None
) -> None:
    user.passed_areas_valid_until = valid_until
    if set(areas) != set(user.passed_areas):
        user.passed_areas = _sort_areas(areas)
        passed_areas_changed.send(user, now=now)


def _validate_exam_date(exam_date: date, today: date) -> None:
    last_year = today.year + MAX_YEARS_UNTIL_EXAM
    if exam_date < today or exam_date.year > last_year:
        raise InvalidInputError(
            "exam_date_out_of_range",
            f"exam date must be between {today} and the end of {last_year}, got {exam_date}",
            field="examDates",
        )


def _sort_areas(areas: Collection[Area]) -> list[Area]:
    return [area for area in Area if area in areas]
