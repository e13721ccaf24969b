"""A year of shop work for the demo apprentice. The people and registrations are fictional."""

from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from longeron.modules.certification import service as certification
from longeron.modules.certification.records import EligibilityBasis
from longeron.modules.certification.requests import CertificationProfileChanges
from longeron.modules.experience_log import service as experience_log
from longeron.modules.experience_log.schemas import NewLogEntry
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.users import service as users
from longeron.modules.users.models import User
from longeron.modules.users.schemas import AccountChanges

# The task, typical hours and notes of each job.
JOBS: dict[LogCategory, list[tuple[str, float, str | None]]] = {
    LogCategory.GENERAL: [
        ("Treated belly skin corrosion", 7, "Blended, conversion coated and primed"),
        ("Weighed aircraft and revised the equipment list", 4, None),
        ("Researched AD compliance", 3, "Listed the recurring ADs for the annual"),
        ('Fabricated 3/8" fuel line', 2.5, "Flared and pressure tested"),
        ("Dye penetrant check of wheel halves", 2, None),
    ],
    LogCategory.AIRFRAME: [
        ("100-hour inspection, airframe", 8, None),
        ("Assisted with annual inspection", 8, "Opened panels, lubricated pulleys and hinges"),
        ("Replaced main brake linings", 2.5, None),
        ("Rigged aileron cables", 5, "Set tension and travel per the service manual"),
        ("Resealed nose strut", 4.5, "New O-rings, serviced with fluid and nitrogen"),
        ("Riveted flush patch on wing skin", 7, None),
        ("Replaced tires, packed wheel bearings", 3, None),
        ("Traced landing light fault", 2, "Repaired a chafed wire at the wing root"),
        ("Replaced windshield", 8, None),
    ],
    LogCategory.POWERPLANT: [
        ("Differential compression test", 1.5, "76, 74, 77 and 75 over 80"),
        ("Timed both magnetos", 2.5, None),
        ("Changed oil and filter", 1.5, "Cut the filter open, no metal found"),
        ("Cleaned, gapped and rotated spark plugs", 2, None),
        ("Replaced No. 3 cylinder", 8, None),
        ("Repaired engine baffles", 4, None),
    ],
}
CATEGORY_WEIGHTS = (2, 6, 3)
AIRCRAFT = ("Cessna 172S N0172", "Piper PA-28 N0128", "Cessna 182T N0182", "Beech A36 N0136")
SUPERVISORS = ("Dana Whitfield", "José Muñoz", "Ray Okafor")
SUPERVISOR_WEIGHTS = (5, 3, 1)
INDEXES_WITHOUT_SUPERVISOR = (-3, -8, -14, -21)
MIN_HOURS_PER_WORKDAY = 4


def seed_apprentice_log(user: User, now: datetime) -> None:
    account_changes = AccountChanges(is_onboarded=True, weekly_goal=2)
    users.update_account(user, account_changes, user.created_at)
    profile_changes = CertificationProfileChanges(
        eligibility_basis=EligibilityBasis.WORK_EXPERIENCE, prior_experience_months=4
    )
    certification.update_profile(user, profile_changes, user.created_at)

    entries = build_work_history(user.get_local_date(user.created_at), user.get_local_date(now))
    for index in INDEXES_WITHOUT_SUPERVISOR:
        entries[index].supervisor = None
    for entry in entries:
        experience_log.create_entry(user, entry, now - (user.get_local_date(now) - entry.date))
    user.last_active_at = now


def build_work_history(start_date: date, end_date: date) -> list[NewLogEntry]:
    """Return entries for each weekday from `start_date` to the day before `end_date`."""
    random = Random(65)
    entries: list[NewLogEntry] = []
    for day_offset in range((end_date - start_date).days):
        work_date = start_date + timedelta(days=day_offset)
        day_hours = 0.0
        while work_date.isoweekday() <= 5 and day_hours < MIN_HOURS_PER_WORKDAY:
            entries.append(_build_entry(work_date, random))
            day_hours += entries[-1].hours
    return entries


def _build_entry(work_date: date, random: Random) -> NewLogEntry:
    (category,) = random.choices(list(JOBS), CATEGORY_WEIGHTS)
    task, typical_hours, notes = random.choice(JOBS[category])
    return NewLogEntry(
        id=uuid4(),
        date=work_date,
        category=category,
        task=task,
        aircraft=random.choice(AIRCRAFT),
        hours=typical_hours + random.choice((-0.5, 0, 0, 0.5)),
        supervisor=random.choices(SUPERVISORS, SUPERVISOR_WEIGHTS)[0],
        notes=notes,
    )
