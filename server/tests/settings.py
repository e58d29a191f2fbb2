from dev.settings import *  # noqa: F403

CELERY_TASK_EAGER_PROPAGATES = True
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
