import pytest
from uvicorn.config import STARTUP_FAILURE

from saltbush.main import load_settings


@pytest.fixture
def exit_code(monkeypatch, caplog):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    with pytest.raises(SystemExit) as caught:
        load_settings()
    return caught.value.code


def test_names_a_missing_setting(exit_code, caplog):
    assert "DATABASE_URL: Field required" in caplog.get_records("setup")[-1].message


def test_a_missing_setting_stops_uvicorn_from_restarting_the_worker(exit_code):
    assert exit_code == STARTUP_FAILURE
