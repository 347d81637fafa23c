import pytest


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)
