"""The road network that development routes on when there is no geodata build."""

from dev.sample_roads.writer import write_sample_roads

__all__ = ["write_sample_roads"]
