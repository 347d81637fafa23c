"""Loopback ports for local servers."""

import atexit
import socket
from functools import cache

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as probe_socket:
        return int(probe_socket.getsockname()[1])


@cache
def reserve_closed_port() -> int:
    """Holds a loopback port without listening, so that connections to it are refused."""
    reserved_socket = socket.socket()
    reserved_socket.bind((LOOPBACK_ADDRESS, 0))
    atexit.register(reserved_socket.close)
    return int(reserved_socket.getsockname()[1])


def get_unreachable_url() -> str:
    return f"http://{LOOPBACK_ADDRESS}:{reserve_closed_port()}"
