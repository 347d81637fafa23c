"""Issues and redeems the single-use codes of e-mail sign-in."""

import hmac
import re
import secrets
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import EmailCode
from saltbush.auth.rendering import render_template
from saltbush.auth.settings import AuthSettings
from saltbush.context import AppContext
from saltbush.errors import ApiError

CODE_LIFETIME_MIN = 15
# Crockford's Base32, which leaves out the letters that can be read as digits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
HOMOGLYPH_TABLE = str.maketrans("OIL", "011")


def generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(8))
    return f"{characters[:4]}-{characters[4:]}"


def hash_code(settings: AuthSettings, email: str, code: str) -> str:
    """Uses a keyed hash, because a plain hash of 40 bits could be reversed by brute force."""
    normalised_code = re.sub(r"[^0-9A-Z]", "", code.upper()).translate(HOMOGLYPH_TABLE)
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{normalised_code}:{email}".encode(), "sha256").hexdigest()


def render_sign_in(template_name: str, target_url: str, code: str) -> str:
    link = f"{target_url}?{urlencode({'code': code})}"
    return render_template(template_name, link=link, code=code, lifetime_min=CODE_LIFETIME_MIN)


async def send_code(session: AsyncSession, context: AppContext, email: str) -> None:
    code = generate_code()
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MIN)
    session.add(
        EmailCode(code_hash=hash_code(context.settings, email, code), expires_at=expires_at)
    )
    page_url = f"{str(context.settings.public_url).rstrip('/')}/sign-in"
    await context.clients.auth.mailer.send_email(
        email,
        subject="Your Saltbush sign-in link",
        text=render_sign_in("sign_in.txt", page_url, code),
        html=render_sign_in("sign_in.html", page_url, code),
    )


async def redeem_code(session: AsyncSession, settings: AuthSettings, email: str, code: str) -> None:
    # A single DELETE both checks and consumes the code, so only one concurrent request succeeds.
    deleted_hash = await session.scalar(
        delete(EmailCode)
        .where(EmailCode.code_hash == hash_code(settings, email, code))
        .where(EmailCode.expires_at > func.now())
        .returning(EmailCode.code_hash)
    )
    if deleted_hash is None:
        message = "That code is mistyped, used or expired. Check it, or ask for a new link."
        raise ApiError(400, "invalid_code", message)
