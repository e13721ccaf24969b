from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel


class StorePayload(BaseModel):
    """A camelCase JSON document from a store. Undeclared fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
    )
