"""The routes that start a session."""

from datetime import timedelta

from fastapi import APIRouter, Depends

from saltbush.auth.email_codes import redeem_code, send_code
from saltbush.auth.nonces import issue_nonce, redeem_nonce
from saltbush.auth.schemas import (
    AppleSignIn,
    EmailLinkRequest,
    EmailSignIn,
    GoogleSignIn,
    NonceRead,
    SessionRead,
)
from saltbush.auth.sessions import start_session
from saltbush.auth.users import get_or_create_user, link_identity
from saltbush.context import Context, DatabaseSession
from saltbush.rate_limits import RateLimit

# Mobile carriers put many users behind one IP address, so the per-client limits are high.
SIGN_IN_LIMIT = RateLimit("sign-in", max_requests=100, window=timedelta(minutes=15))
LINKS_PER_CLIENT_LIMIT = RateLimit("links-per-client", max_requests=30, window=timedelta(hours=1))
LINKS_PER_EMAIL_LIMIT = RateLimit("links-per-email", max_requests=5, window=timedelta(minutes=15))

router = APIRouter(prefix="/auth", dependencies=[Depends(SIGN_IN_LIMIT)])


@router.post("/email-links", status_code=204, dependencies=[Depends(LINKS_PER_CLIENT_LIMIT)])
async def request_email_link(
    body: EmailLinkRequest, session: DatabaseSession, context: Context
) -> None:
    """Reads no account, so neither the reply nor its timing reveals whether one exists."""
    await LINKS_PER_EMAIL_LIMIT.count_request(context, body.email)
    await send_code(session, context, body.email)


@router.post("/email")
async def sign_in_with_email(
    body: EmailSignIn, session: DatabaseSession, context: Context
) -> SessionRead:
    await redeem_code(session, context.settings, body.email, body.code)
    user = await get_or_create_user(session, body.email)
    return await start_session(session, context.settings, user)


@router.post("/nonces", status_code=201)
async def create_nonce(session: DatabaseSession) -> NonceRead:
    return NonceRead(nonce=issue_nonce(session))


@router.post("/apple")
async def sign_in_with_apple(
    body: AppleSignIn, session: DatabaseSession, context: Context
) -> SessionRead:
    clients = context.clients.auth
    identity = await clients.apple_verifier.verify_token(body.identity_token)
    # Apple is called before the first query, so that a slow reply occupies no database connection.
    refresh_token = await clients.apple_tokens.fetch_refresh_token(body.authorization_code)
    await redeem_nonce(session, identity.nonce)
    user = await link_identity(session, identity, refresh_token)
    return await start_session(session, context.settings, user)


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignIn, session: DatabaseSession, context: Context
) -> SessionRead:
    identity = await context.clients.auth.google_verifier.verify_token(body.identity_token)
    await redeem_nonce(session, identity.nonce)
    user = await link_identity(session, identity)
    return await start_session(session, context.settings, user)
