from datetime import datetime

from longeron.core.schemas import ResponseSchema
from longeron.modules.users.models import Plan


class QuotaUsage(ResponseSchema):
    """`limit` and `remainingCount` are null when the plan has no limit."""

    limit: int | None
    used_count: int
    remaining_count: int | None
    reset_at: datetime


class Usage(ResponseSchema):
    plan: Plan
    sessions: QuotaUsage
    diagnostics: QuotaUsage
    assistant_messages: QuotaUsage
    exports: QuotaUsage
    project_limit: int
