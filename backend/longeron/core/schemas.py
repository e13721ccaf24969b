"""Base classes of the API's JSON bodies: snake_case in Python, camelCase in JSON."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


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
