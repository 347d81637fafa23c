import pytest
from pydantic import ValidationError

from dev.accounts.keys import EC_KEY, RSA_KEY, encode_private_key
from dev.accounts.settings import get_account_settings
from dev.options import DevOptions
from saltbush.auth.settings import AuthSettings
from saltbush.billing.settings import BillingSettings

VALID_VALUES = get_account_settings(DevOptions())


class AccountSettings(AuthSettings, BillingSettings):
    pass


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("session_secret", "too-short-0123456789"),
        ("session_secret", "change-me-to-a-long-random-string-0123456789"),
        ("session_secret", "ab" * 32),
        ("smtp_host", ""),
        ("smtp_password", "password"),
        ("public_url", "https://api.example.com"),
        ("apple_team_id", "<team id>"),
        ("google_ios_client_id", "YOUR_CLIENT_ID"),
        ("apple_sign_in_private_key", "not a key"),
        ("app_store_private_key", encode_private_key(RSA_KEY)),
        ("google_play_private_key", encode_private_key(EC_KEY)),
        ("app_store_root_certificate", "not a certificate"),
    ],
    ids=lambda parameter: parameter[:26],
)
def test_refuses_a_placeholder_or_malformed_value(name, value):
    with pytest.raises(ValidationError, match=name):
        AccountSettings(**VALID_VALUES | {name: value})


@pytest.mark.parametrize("name", ["session_secret", "smtp_host", "app_store_private_key"])
def test_refuses_a_missing_value(name):
    values = {key: value for key, value in VALID_VALUES.items() if key != name}

    with pytest.raises(ValidationError, match=name):
        AccountSettings(**values)


def test_accepts_a_key_with_escaped_line_breaks():
    pem = encode_private_key(RSA_KEY)

    settings = AccountSettings(
        **VALID_VALUES | {"google_play_private_key": pem.replace("\n", "\\n")}
    )

    assert settings.google_play_private_key.get_secret_value() == pem.strip()
