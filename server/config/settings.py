"""Production settings. .env.example lists every environment variable."""

from pathlib import Path
from typing import Any

import environ
from kombu import Queue

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "panebook.accounts",
    "panebook.companies",
    "panebook.products",
    "panebook.contacts",
    "panebook.stock",
    "panebook.orders",
    "panebook.finance",
    "panebook.reports",
    "panebook.exports",
    "panebook.imports",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "panebook.api.core.compression.compress_responses",
    "django.middleware.locale.LocaleMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "accounts.User"
AUTH_IP_RATE_LIMIT = env.str("AUTH_IP_RATE_LIMIT", default="30/m")

SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # X-Frame-Options: the server renders no HTML.
    "security.W003",  # CSRF: authentication is a Bearer header, never a cookie.
    "security.W008",  # SSL redirect: the TLS proxy is the only public listener.
]

DATABASES = {"default": env.db_url("DATABASE_URL")}
# Requests and sockets run in many threads, so only a pool bounds the connection count.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=4),
    "timeout": 10,
}
# Every query is too short to repay JIT compilation. The planner assumes an SSD, and a report's
# joins and groups fit in memory.
DATABASES["default"]["OPTIONS"].setdefault(
    "options", "-c jit=off -c random_page_cost=1.1 -c work_mem=32MB"
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="panebook")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES: dict[str, Any] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 2,
                    # Longer than the 5 s for which an idle consumer blocks in BZPOPMIN.
                    "socket_timeout": 10,
                    # Every device of a process rejoins at once after a restart.
                    "max_connections": 2000,
                }
            ],
            "prefix": REDIS_KEY_PREFIX,
            # All sockets of a process share one queue of this length.
            "capacity": 2000,
            # Each heartbeat renews a socket's memberships.
            "group_expiry": 60 * 60,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_TIMEOUTS,
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    # A request answers 503 instead of waiting for the broker. Workers still reconnect.
    "max_retries": 0,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# With a worker per queue, a sign-in code never waits behind an export.
CELERY_TASK_QUEUES = [Queue(name, routing_key=name) for name in ("mail", "files")]
CELERY_TASK_DEFAULT_QUEUE = "files"
CELERY_TASK_ROUTES = {"panebook.accounts.tasks.deliver_mail": {"queue": "mail"}}
CELERY_IMPORTS = ["panebook.api.exports.tasks", "panebook.api.imports.tasks"]

# Uploads and exports. Servers and workers on different hosts need the bucket.
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
AWS_STORAGE_BUCKET_NAME = env.str("AWS_STORAGE_BUCKET_NAME", default=None)
AWS_S3_ENDPOINT_URL = env.str("AWS_S3_ENDPOINT_URL", default=None)
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    }
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Panebook <no-reply@localhost>")

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("zh-hans", "简体中文")]
LOCALE_PATHS = [BASE_DIR / "locale"]
TIME_ZONE = "UTC"

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["panebook.api.core.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["panebook.api.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["panebook.api.core.json.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "panebook.api.core.errors.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Panebook API",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, an enum stays inline in its field.
    "POSTPROCESSING_HOOKS": [],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Django logs every 4xx response as a warning.
    "loggers": {"django.request": {"level": "ERROR"}},
}
