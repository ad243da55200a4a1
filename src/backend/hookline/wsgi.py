"""WSGI application of the API."""

import os

from django.core.wsgi import get_wsgi_application
from django.urls import get_resolver

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "hookline.settings")

application = get_wsgi_application()
# Imports the views at start-up, so that an import error stops it and no request waits for them.
get_resolver().check()
