"""Development options, read from the environment and from `.env` in the repository root."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
DATA_DIRECTORY = REPOSITORY_DIRECTORY / ".data"


class DevOptions(BaseSettings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql://127.0.0.1:5432/saltbush"
    geodata_directory: Path = DATA_DIRECTORY / "geodata"
    media_directory: Path = DATA_DIRECTORY / "media"
    dev_host: str = "127.0.0.1"
    api_port: int = 8000
    app_port: int = 8081

    @property
    def api_url(self) -> str:
        return f"http://{self.dev_host}:{self.api_port}"

    @property
    def app_origins(self) -> list[str]:
        return [f"http://{host}:{self.app_port}" for host in ("localhost", self.dev_host)]
