"""Development settings: stand-ins replace Redis and SMTP, so only PostgreSQL is required."""

import os

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-never-used-in-production")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/panebook")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")

from config import settings as production_settings
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "dev"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
if os.environ["EMAIL_URL"] == "consolemail://":
    EMAIL_BACKEND = "dev.mail.TerminalEmailBackend"
