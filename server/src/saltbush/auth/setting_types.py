"""Setting types that refuse an empty value, a placeholder or a malformed key."""

import re
from functools import cache
from typing import Annotated

import jwt
from pydantic import AfterValidator, Field, HttpUrl, SecretStr

PLACEHOLDER_PATTERN = re.compile(
    r"^\s*$|change.?me|replace.?me|placeholder|example|your[-_ ]|^(secret|password|todo|x+|<.*>)$",
    re.IGNORECASE,
)
MIN_DISTINCT_CHARACTER_COUNT = 10


def refuse_placeholder[Value: (str, SecretStr, HttpUrl)](value: Value) -> Value:
    text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
    if PLACEHOLDER_PATTERN.search(text):
        raise ValueError("the value is empty or a placeholder")
    return value


def refuse_repetitive_secret(secret: SecretStr) -> SecretStr:
    if len(set(secret.get_secret_value())) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError("the value is not random; generate one with `openssl rand -hex 32`")
    return secret


def normalise_pem(pem: str) -> str:
    """Restores the line breaks, which are escaped in a JSON file or a one-line variable."""
    return pem.replace("\\n", "\n").strip()


@cache
def load_private_key(pem: SecretStr, algorithm: str) -> jwt.Key:
    return jwt.Key.load(pem.get_secret_value(), algorithm)


def build_private_key_validator(algorithm: str) -> AfterValidator:
    def validate_private_key(value: SecretStr) -> SecretStr:
        pem = SecretStr(normalise_pem(value.get_secret_value()))
        try:
            jwt.encode({}, load_private_key(pem, algorithm))
        except (jwt.PyJWTError, ValueError):
            raise ValueError(f"the value is not a PEM private key for {algorithm}") from None
        return pem

    return AfterValidator(validate_private_key)


RequiredText = Annotated[str, AfterValidator(refuse_placeholder)]
RequiredUrl = Annotated[HttpUrl, AfterValidator(refuse_placeholder)]
RequiredSecret = Annotated[SecretStr, AfterValidator(refuse_placeholder)]
RandomSecret = Annotated[
    RequiredSecret, Field(min_length=32), AfterValidator(refuse_repetitive_secret)
]
Es256PrivateKey = Annotated[SecretStr, build_private_key_validator("ES256")]
Rs256PrivateKey = Annotated[SecretStr, build_private_key_validator("RS256")]
