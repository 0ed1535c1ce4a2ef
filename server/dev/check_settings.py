"""Settings for `makemigrations --check`, which needs no database but connects if one is set."""

from dev.settings import *  # noqa: F403

DATABASES = {}
