"""Development settings: no secrets, high rate limits and readable sign-in codes."""

from config.base_settings import *  # noqa: F403
from config.base_settings import (
    DATA_DIRECTORY,
    INSTALLED_APPS,
    MIDDLEWARE,
    RECEIPT_VERIFIERS,
    build_database_settings,
    build_redis_channel_layers,
    env,
)

SECRET_KEY = "rigway-development-key-that-protects-nothing"
ALLOWED_HOSTS = ["*"]
DATABASES = build_database_settings(env.str("DATABASE_URL", default="postgres://localhost/rigway"))
ROOT_URLCONF = "dev.urls"
RATE_LIMIT_MULTIPLIER = 1000
RECEIPT_VERIFIERS = {**RECEIPT_VERIFIERS, "fake": "dev.receipts.verify_receipt"}

# The browser preview runs on another port than the API.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match", "if-range", "range"]
CORS_EXPOSE_HEADERS = ["content-disposition", "content-range", "etag", "retry-after"]

MAILBOX_DIRECTORY = DATA_DIRECTORY / "mailbox"
MAILERS = {"default": {"BACKEND": "dev.mailbox.MailboxBackend"}}

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CHANNEL_LAYERS = build_redis_channel_layers(REDIS_URL)
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# Development starts no Celery worker.
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://localhost"
