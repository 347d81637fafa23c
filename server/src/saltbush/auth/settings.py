from pydantic_settings import BaseSettings


class AuthSettings(BaseSettings):
    """Settings of the auth domain."""
