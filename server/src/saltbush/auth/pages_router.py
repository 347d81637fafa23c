"""Public web pages, which are opened in a browser rather than called by the app."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from saltbush.auth.email_codes import render_sign_in
from saltbush.auth.rendering import render_template
from saltbush.context import Context

router = APIRouter(include_in_schema=False)


@router.get("/sign-in")
async def get_sign_in_page(
    code: Annotated[str, Query(pattern=r"^[0-9A-Z]{4}-[0-9A-Z]{4}$")], context: Context
) -> HTMLResponse:
    """Hands `code` to the app without redeeming it, because mail scanners open links too."""
    page = render_sign_in("sign_in.html", context.settings.app_sign_in_url, code)
    return HTMLResponse(page, headers={"Cache-Control": "no-store"})


@router.get("/account-deletion")
async def get_account_deletion_page(context: Context) -> HTMLResponse:
    support_email = context.settings.support_email
    return HTMLResponse(render_template("account_deletion.html", support_email=support_email))
