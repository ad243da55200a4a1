"""Celery application of the workers and the scheduler."""

import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "hookline.settings")

app = Celery("hookline")
app.config_from_object("django.conf:settings", namespace="CELERY")
