"""Alembic environment, run by `flask db` inside the application context."""

from alembic import context

from longeron.core.database import db


def include_name(name: str | None, type_: str, parent_names: object) -> bool:
    """Exclude the tables that Celery's database broker creates for itself."""
    return not (type_ == "table" and str(name).startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
