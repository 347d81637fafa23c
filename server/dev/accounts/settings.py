"""Development and test values for the settings of the auth and billing domains."""

from typing import Any

import email_validator

from dev.accounts.keys import EC_KEY, ROOT_CERTIFICATE_PEM, RSA_KEY, encode_private_key
from dev.options import DevOptions
from dev.ports import LOOPBACK_ADDRESS, get_unreachable_url, reserve_closed_port

GOOGLE_CLIENT_ID = "saltbush-dev"

# Accepts addresses under the reserved .test domain, which the test accounts use.
email_validator.TEST_ENVIRONMENT = True


def get_account_settings(options: DevOptions) -> dict[str, Any]:
    """Every external service is unreachable with these values, until a stand-in replaces it."""
    closed_url = get_unreachable_url()
    return {
        "session_secret": "5f0c1b7e9a2d4863b1e7c90d3a6f48e2-saltbush-dev",
        "public_url": options.api_url,
        "app_sign_in_url": f"{options.app_origins[0]}/sign-in",
        "support_email": "support@saltbush.test",
        "mail_from": "Saltbush <hello@saltbush.test>",
        "smtp_host": LOOPBACK_ADDRESS,
        "smtp_port": reserve_closed_port(),
        "smtp_security": "none",
        "apple_team_id": "DEVTEAM001",
        "apple_sign_in_key_id": "DEVKEY0001",
        "apple_sign_in_private_key": encode_private_key(EC_KEY),
        "apple_auth_url": closed_url,
        "google_ios_client_id": GOOGLE_CLIENT_ID,
        "google_android_client_id": f"{GOOGLE_CLIENT_ID}-android",
        "google_keys_url": closed_url,
        "app_store_app_id": 1,
        "app_store_issuer_id": "dev-issuer",
        "app_store_key_id": "DEVKEY0002",
        "app_store_private_key": encode_private_key(EC_KEY),
        "app_store_root_certificate": ROOT_CERTIFICATE_PEM,
        "google_play_client_email": "billing@saltbush.test",
        "google_play_private_key": encode_private_key(RSA_KEY),
        "google_play_api_url": closed_url,
        "google_token_url": f"{closed_url}/token",
    }
