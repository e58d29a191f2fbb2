import gc

# Importing the Celery app with the settings binds every @shared_task to it.
from config.celery import app as celery_app

__all__ = ["celery_app"]

# At the default threshold of 700 allocations, collections take a third of a snapshot or an import.
gc.set_threshold(50_000)
