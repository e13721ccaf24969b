"""Loads the records that goal progress depends on, each only when a goal asks for it."""

from collections.abc import Collection, Mapping
from datetime import date, datetime
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.certification.service import load_certification_status
from longeron.modules.certification.status import CertificationStatus
from longeron.modules.content.service import get_catalog
from longeron.modules.experience_log import service as experience_log
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.learner import service as learner
from longeron.modules.learner.forecast import Forecast
from longeron.modules.users import service as users
from longeron.modules.users.models import Plan, User


class StoredUserFacts:
    """Implements `kinds.base.UserFacts`."""

    def __init__(self, user: User, now: datetime) -> None:
        self._user = user
        self._now = now
        self.today = user.get_local_date(now)
        self.is_premium = user.get_effective_plan(now) is Plan.PREMIUM
        self.target_areas: Collection[Area] = user.target_areas
        self.passed_areas: Collection[Area] = user.passed_areas

    @cached_property
    def exam_dates(self) -> Mapping[Area, date]:
        return users.get_exam_dates(self._user)

    @cached_property
    def certification(self) -> CertificationStatus:
        return load_certification_status(self._user, self.today)

    def compute_forecast(self, area: Area) -> Forecast:
        return learner.load_scores(self._user, get_catalog()).compute_forecast(area, self._now)

    def sum_logged_hours(self, since: datetime, category: LogCategory | None) -> Decimal:
        return experience_log.sum_hours_created_since(self._user, since, category)

    def get_supervisor_presence(self, entry_ids: Collection[UUID]) -> Mapping[UUID, bool]:
        return experience_log.get_supervisor_presence(self._user, entry_ids)
