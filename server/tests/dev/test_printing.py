from pathlib import Path

import pytest

from dev.printing import PdfCreate, build_print_command, create_pdf, router
from saltbush.api import MAX_REQUEST_BYTES
from saltbush.errors import ApiError


def test_html_is_printed_as_a_pdf():
    response = create_pdf(PdfCreate(html="<p>Polblue</p>"))

    assert response.body.startswith(b"%PDF-")


def test_missing_chromium_is_reported_with_the_setting_to_change(monkeypatch, tmp_path):
    monkeypatch.setenv("CHROMIUM_PATH", str(tmp_path / "chromium"))

    with pytest.raises(ApiError, match="set CHROMIUM_PATH"):
        create_pdf(PdfCreate(html="<p>Polblue</p>"))


@pytest.mark.parametrize(("user_id", "is_sandbox_disabled"), [(0, True), (1000, False)])
def test_sandbox_is_disabled_only_for_root(monkeypatch, user_id, is_sandbox_disabled):
    monkeypatch.setattr("os.geteuid", lambda: user_id)

    command = build_print_command(Path("/in.html"), Path("/out.pdf"), Path("/profile"))

    assert ("--no-sandbox" in command) == is_sandbox_disabled


async def test_html_above_the_api_request_limit_is_printed(app, client):
    app.include_router(router)

    response = await client.post("/dev/pdfs", json={"html": " " * (MAX_REQUEST_BYTES + 1)})

    assert response.status_code == 200
