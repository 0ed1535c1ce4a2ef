"""An invented 60 × 40 km region of the Nevada desert, for development and end-to-end tests."""

from dev.demo_region.region import write_demo_region

__all__ = ["write_demo_region"]
