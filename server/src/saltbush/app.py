"""The application factory."""

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from saltbush.api import create_api
from saltbush.clients import Clients
from saltbush.context import AppContext
from saltbush.database import create_database_engine
from saltbush.settings import Settings


def create_app(settings: Settings, clients: Clients) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    app = create_api()
    app.state.context = AppContext(settings, clients, engine, session_factory)
    return app
