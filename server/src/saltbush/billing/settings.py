from typing import Annotated

from cryptography import x509
from pydantic import AfterValidator, PositiveInt
from pydantic_settings import BaseSettings

from saltbush.auth.setting_types import (
    Es256PrivateKey,
    RequiredText,
    Rs256PrivateKey,
    normalise_pem,
)


def validate_certificate(value: str) -> str:
    pem = normalise_pem(value)
    x509.load_pem_x509_certificate(pem.encode())
    return pem


class BillingSettings(BaseSettings):
    app_store_app_id: PositiveInt
    app_store_issuer_id: RequiredText
    app_store_key_id: RequiredText
    app_store_private_key: Es256PrivateKey
    app_store_root_certificate: Annotated[str, AfterValidator(validate_certificate)]

    google_play_client_email: RequiredText
    google_play_private_key: Rs256PrivateKey
    google_play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"
    google_token_url: str = "https://oauth2.googleapis.com/token"
