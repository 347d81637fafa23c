from typing import Literal

from pydantic_settings import BaseSettings

from saltbush.auth.setting_types import (
    Es256PrivateKey,
    RandomSecret,
    RequiredSecret,
    RequiredText,
    RequiredUrl,
)

# The iOS bundle identifier and the Android package name, as in app.json.
APPLICATION_ID = "au.saltbush.app"


class AuthSettings(BaseSettings):
    session_secret: RandomSecret
    public_url: RequiredUrl
    app_sign_in_url: str = "saltbush://sign-in"
    support_email: RequiredText

    mail_from: RequiredText
    smtp_host: RequiredText
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: RequiredText | None = None
    smtp_password: RequiredSecret | None = None

    apple_team_id: RequiredText
    apple_sign_in_key_id: RequiredText
    apple_sign_in_private_key: Es256PrivateKey
    apple_auth_url: str = "https://appleid.apple.com/auth"

    google_ios_client_id: RequiredText
    google_android_client_id: RequiredText
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"
