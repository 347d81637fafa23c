import pytest

from saltbush.main import create_production_app


def test_production_entry_names_a_missing_setting(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="DATABASE_URL: Field required"):
        create_production_app()
