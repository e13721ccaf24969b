from datetime import datetime

from pydantic import Field

from longeron.core.schemas import RequestSchema, ResponseSchema
from longeron.modules.billing.receipts import PlanId, Store
from longeron.modules.users.models import Plan


class StoreReceipt(RequestSchema):
    """`receipt` is Apple's signed transaction (JWS) or Google's purchase token."""

    store: Store
    receipt: str = Field(min_length=1, max_length=20_000)


class ActiveSubscription(ResponseSchema):
    store: Store
    plan_id: PlanId
    is_trial: bool


class PremiumLimits(ResponseSchema):
    """A null limit is unlimited."""

    assistant_messages: int | None
    exports: int | None
    projects: int


class Entitlement(ResponseSchema):
    """`availableStores` lists the stores whose receipts this server is configured to verify."""

    plan: Plan
    expires_at: datetime | None
    trial_eligible: bool
    subscription: ActiveSubscription | None
    available_stores: list[Store]
    premium_limits: PremiumLimits
