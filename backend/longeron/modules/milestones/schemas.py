from datetime import datetime

from longeron.core.areas import Area
from longeron.core.schemas import ResponseSchema
from longeron.modules.milestones.rules import MilestoneKind, MilestoneStatus


class AreaMilestone(ResponseSchema):
    id: str
    area: Area
    kind: MilestoneKind
    label: str
    target: int
    progress: int
    status: MilestoneStatus
    achieved_at: datetime | None
