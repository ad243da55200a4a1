"""Settings of `gunicorn --config python:hookline.gunicorn_config`. See docs/deployment.md."""

from hookline.settings import LOGGING

wsgi_app = "hookline.wsgi"
# Processes share the memory of the imports, and a replacement process starts at once.
preload_app = True
# A threaded process is not killed during a long request, such as the assembly of a 1 GiB clip.
worker_class = "gthread"
threads = 8
graceful_timeout = 120
control_socket_disable = True
logconfig_dict = LOGGING
