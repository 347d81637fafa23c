from pydantic_settings import BaseSettings


class GuideSettings(BaseSettings):
    """Settings of the guide domain."""
