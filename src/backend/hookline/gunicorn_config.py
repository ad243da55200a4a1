"""Settings of `gunicorn --config python:hookline.gunicorn_config`. See docs/deployment.md."""

from engine.render.allocator import configure_allocator
from hookline.settings import LOGGING

# Saves 40 MB per process, which the threads of S3 transfers would keep as freed buffers.
configure_allocator()

wsgi_app = "hookline.wsgi"
# Processes share the memory of the imports, and a replacement process starts at once.
preload_app = True
# A threaded process is not killed during a long request, such as the assembly of a 1 GiB clip.
worker_class = "gthread"
# With more simultaneous uploads than this, a process passes 200 MB.
threads = 4
graceful_timeout = 120
control_socket_disable = True
logconfig_dict = LOGGING
