from fastapi import APIRouter

from saltbush.auth import models  # noqa: F401

router = APIRouter(tags=["auth"])
