from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Settings of the billing domain."""
