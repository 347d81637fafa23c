"""Base classes of the request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page[Item](ApiModel):
    items: list[Item]
    next_cursor: str | None


class ErrorBody(ApiModel):
    code: str
    message: str
