from pydantic_settings import BaseSettings


class RoutingSettings(BaseSettings):
    osrm_any_url: str
    osrm_prefer_sealed_url: str
