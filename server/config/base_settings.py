"""Settings that production, development and the tests share."""

from datetime import timedelta
from importlib import import_module
from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIRECTORY / ".data")))
PLANNER_DIRECTORY = Path(
    env.str("PLANNER_DIRECTORY", default=str(BASE_DIRECTORY.parent / "planner" / "dist"))
)

DOMAIN_APPS = [
    "core",
    "accounts",
    "vehicles",
    "maps",
    "regions",
    "routing",
    "campgrounds",
    "reviews",
    "moderation",
    "traffic",
    "billing",
    "trips",
    "offline_packs",
    "maintenance",
    "articles",
    "support",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    *DOMAIN_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
TIME_ZONE = "UTC"
USE_I18N = False


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(database_url)
    pool = {"min_size": 2, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 10}
    database["OPTIONS"] = {**database.get("OPTIONS", {}), "pool": pool}
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_redis_channel_layers(redis_url: str) -> dict[str, Any]:
    # socket_timeout must exceed the layer's 5 s blocking read, or idle WebSockets are dropped.
    host = {"address": redis_url, "socket_timeout": 15, "max_connections": 1000}
    return {
        "default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [host]}}
    }


# Steps that higher layers add to import_region, each called with the new region directory.
REGION_BUILD_STEPS = ["offline_packs.road_graph.road_index.build_road_index"]
# Selectors of the rows that hold a campground's id without a foreign key.
CAMPGROUND_REFERENCE_SELECTORS = ["trips.campground_references.select_trips_with_campground"]
TIPPECANOE_PATH = env.str("TIPPECANOE_PATH", default=None)
MEDIA_ROOT = DATA_DIRECTORY / "media"
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default="Rigway <no-reply@localhost>")

APP_IDENTIFIER = "app.rigway.mobile"
RECEIPT_VERIFIERS = {
    "apple": "billing.apple.verify_receipt",
    "google": "billing.google.verify_receipt",
}
APPLE_ROOT_CERTIFICATE_PATH = env.str("APPLE_ROOT_CERTIFICATE_PATH", default="")
GOOGLE_SERVICE_ACCOUNT_PATH = env.str("GOOGLE_SERVICE_ACCOUNT_PATH", default="")
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"

RATE_LIMIT_MULTIPLIER = 1

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.json.JsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.ResultsPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_responses.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15)}
SPECTACULAR_SETTINGS = {
    "TITLE": "Rigway API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        name: choices
        for path in sorted(BASE_DIRECTORY.glob("*/schema_enums.py"))
        for name, choices in import_module(f"{path.parent.name}.schema_enums").ENUM_NAMES.items()
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.schema.require_response_properties",
        "core.schema.add_error_responses",
    ],
}

# Redis hands a job to another worker this long after it was taken, which is how the job of a
# killed worker is recovered. A retry's delay must be shorter, or the retry runs twice.
JOB_REDELIVERY_S = env.int("JOB_REDELIVERY_S", default=300)
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "visibility_timeout": JOB_REDELIVERY_S,
    "unacked_restore_throttle": 1,
}
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
