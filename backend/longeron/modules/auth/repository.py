from uuid import UUID

from sqlalchemy import delete, update

from longeron.core.database import db
from longeron.modules.auth.models import DeviceLogin


def add_login(login: DeviceLogin) -> None:
    db.session.add(login)


def find_login(login_id: UUID) -> DeviceLogin | None:
    return db.session.get(DeviceLogin, login_id)


def confirm_generation(login_id: UUID, generation: int) -> None:
    db.session.execute(
        update(DeviceLogin)
        .where(DeviceLogin.id == login_id, DeviceLogin.confirmed_generation < generation)
        .values(confirmed_generation=generation)
    )


def delete_login(login_id: UUID) -> None:
    db.session.execute(delete(DeviceLogin).where(DeviceLogin.id == login_id))


def delete_user_logins(user_id: UUID, retained_login_id: UUID | None) -> None:
    db.session.execute(
        delete(DeviceLogin).where(
            DeviceLogin.user_id == user_id, DeviceLogin.id.is_distinct_from(retained_login_id)
        )
    )
