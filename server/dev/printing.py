"""The browser preview's stand-in for expo-print: prints the app's HTML with Chromium."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import APIRouter, Response

from saltbush.errors import ApiError
from saltbush.schemas import ApiModel

# A long itinerary's HTML exceeds the API's request size limit.
MAX_PRINT_REQUEST_BYTES = 100_000_000
PRINT_TIMEOUT_S = 300

router = APIRouter(prefix="/dev", max_body_size=MAX_PRINT_REQUEST_BYTES)


class PdfCreate(ApiModel):
    html: str


def find_chromium() -> str:
    name = os.environ.get("CHROMIUM_PATH", "chromium")
    executable_path = shutil.which(name)
    if executable_path is None:
        raise ApiError(
            503,
            "chromium_not_found",
            f"Chromium was not found as {name!r}. Install it, or set CHROMIUM_PATH.",
        )
    return executable_path


def build_print_command(html_path: Path, pdf_path: Path, profile_directory: Path) -> list[str]:
    # Chromium refuses to start its sandbox as root.
    sandbox_flags = ["--no-sandbox"] if os.geteuid() == 0 else []
    return [
        find_chromium(),
        "--headless",
        *sandbox_flags,
        "--no-first-run",
        "--disable-gpu",
        "--disable-extensions",
        "--disable-background-networking",
        "--disable-component-update",
        "--no-proxy-server",
        "--host-resolver-rules=MAP * ~NOTFOUND",
        "--no-pdf-header-footer",
        "--disable-pdf-tagging",
        f"--user-data-dir={profile_directory}",
        f"--print-to-pdf={pdf_path}",
        html_path.as_uri(),
    ]


@router.post("/pdfs")
def create_pdf(body: PdfCreate) -> Response:
    with TemporaryDirectory(ignore_cleanup_errors=True) as directory:
        html_path = Path(directory, "document.html")
        pdf_path = Path(directory, "document.pdf")
        html_path.write_text(body.html, encoding="utf-8")
        command = build_print_command(html_path, pdf_path, Path(directory, "profile"))
        subprocess.run(command, check=True, capture_output=True, timeout=PRINT_TIMEOUT_S)
        return Response(pdf_path.read_bytes(), media_type="application/pdf")
