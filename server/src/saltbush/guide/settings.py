from pydantic import Field, HttpUrl
from pydantic_settings import BaseSettings


class GuideSettings(BaseSettings):
    """Each URL is the base of an OpenAI-compatible API, usually ending in `/v1`."""

    guide_model_url: HttpUrl | None = None
    guide_model_name: str = "default"
    # The app abandons a request after 10 s, and the planner needs the remainder.
    guide_model_timeout_s: float = Field(default=5, gt=0, le=7)
    speech_to_text_url: HttpUrl | None = None
    speech_to_text_model_name: str = "whisper-1"
