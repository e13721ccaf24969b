from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.areas import Area
from longeron.core.database import Base
from longeron.modules.milestones.rules import MilestoneKind
from longeron.modules.users.models import UserId


class MilestoneAchievement(Base):
    """Only achievements are stored. Progress follows mastery, and "ended" follows passed areas."""

    __tablename__ = "milestone_achievements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)
    kind: Mapped[MilestoneKind] = mapped_column(primary_key=True)
    achieved_at: Mapped[datetime]
