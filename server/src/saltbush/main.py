"""The production entry: `uvicorn --factory saltbush.main:create_production_app`."""

import logging

import httpx
from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from saltbush.app import create_app
from saltbush.clients import create_clients
from saltbush.settings import Settings

logger = logging.getLogger(__name__)


def load_settings() -> Settings:
    """Exits with one line per invalid setting, leaving out the values, which may be secrets."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"  {'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        logger.error("Invalid settings:\n%s", "\n".join(problems))
        # uvicorn would restart a worker that exits with any other code, without end.
        raise SystemExit(STARTUP_FAILURE) from None


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    settings = load_settings()
    return create_app(settings, create_clients(settings, httpx.AsyncClient()))
