"""Base classes of the API's JSON bodies: snake_case in Python, camelCase in JSON."""

from datetime import date
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

BoundedDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2100, 12, 31))]


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ResponseSchema(BaseModel):
    """Fields take no defaults: a default makes the field optional in the app's generated types."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class CursorQuery(RequestSchema):
    cursor: str = Field(
        default="",
        pattern=r"^[0-9]{0,9}$",
        description="The cursor of a previous reply. Empty for the first page.",
    )


class ListSchema(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
