from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db
from longeron.modules.conversations.models import ConversationRow, ProjectRow
from longeron.modules.conversations.schemas import Project


def list_projects(user_id: UUID) -> list[Project]:
    updated_at = func.coalesce(func.max(ConversationRow.updated_at), ProjectRow.created_at)
    rows = db.session.execute(
        select(
            ProjectRow.id,
            ProjectRow.name,
            ProjectRow.created_at,
            updated_at.label("updated_at"),
            func.count(ConversationRow.id).label("conversation_count"),
        )
        .outerjoin(ConversationRow)
        .where(ProjectRow.user_id == user_id)
        .group_by(ProjectRow.id)
        .order_by(updated_at.desc())
    )
    return [Project.model_validate(row) for row in rows]


def find_project(user_id: UUID, project_id: UUID) -> ProjectRow | None:
    return db.session.scalar(select(ProjectRow).filter_by(user_id=user_id, id=project_id))


def insert_project(project: ProjectRow) -> None:
    db.session.add(project)
    db.session.flush()


def list_conversations(project_id: UUID) -> Sequence[ConversationRow]:
    statement = select(ConversationRow).filter_by(project_id=project_id)
    return db.session.scalars(statement.order_by(ConversationRow.updated_at.desc())).all()


def find_conversation(user_id: UUID, conversation_id: UUID) -> ConversationRow | None:
    return db.session.scalar(select(ConversationRow).filter_by(user_id=user_id, id=conversation_id))


def insert_conversation(
    user_id: UUID, conversation_id: UUID, project_id: UUID, now: datetime
) -> None:
    """Insert nothing when `conversation_id` is taken."""
    db.session.execute(
        insert(ConversationRow)
        .values(id=conversation_id, user_id=user_id, project_id=project_id, updated_at=now)
        .on_conflict_do_nothing()
    )


def delete_row(row: ProjectRow | ConversationRow) -> None:
    db.session.delete(row)
