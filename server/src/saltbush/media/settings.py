from pathlib import Path

from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    media_directory: Path
