"""Test settings: development's, with production's rate limits and without Redis."""

from dev.settings import *  # noqa: F403

RATE_LIMIT_MULTIPLIER = 1
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_EAGER_PROPAGATES = True
