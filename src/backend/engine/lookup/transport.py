"""HTTP adapters whose connections end at a deadline."""

import socket
import threading
import time
from contextlib import suppress
from typing import Any

from requests.adapters import HTTPAdapter
from requests_hardened.ip_filter_adapter import IPFilterAdapter


class DeadlineAdapter(HTTPAdapter):
    """Shuts its sockets down at `deadline`, a `time.monotonic` value.

    The timeout of requests applies to each read, so a server that trickles bytes never trips it.
    """

    def __init__(self, deadline: float, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self._deadline = deadline
        self._timers: list[threading.Timer] = []

    def get_connection_with_tls_context(self, *args: Any, **kwargs: Any) -> Any:
        pool: Any = super().get_connection_with_tls_context(*args, **kwargs)
        schedule_shutdown = self._schedule_shutdown

        class DeadlineConnection(pool.ConnectionCls):
            def connect(self) -> None:
                super().connect()
                schedule_shutdown(self.sock)

        pool.ConnectionCls = DeadlineConnection
        return pool

    def close(self) -> None:
        for timer in self._timers:
            timer.cancel()
        super().close()

    def _schedule_shutdown(self, connection_socket: socket.socket) -> None:
        def shut_down_socket() -> None:
            with suppress(OSError):
                connection_socket.shutdown(socket.SHUT_RDWR)

        timer = threading.Timer(self._deadline - time.monotonic(), shut_down_socket)
        self._timers.append(timer)
        timer.start()


class PublicAddressAdapter(DeadlineAdapter, IPFilterAdapter):
    """Resolves the host once, refuses a non-public address, and connects to the checked one."""
