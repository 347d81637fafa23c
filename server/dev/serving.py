"""Serves an application from the running event loop, for tests and benchmarks."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from dev.ports import LOOPBACK_ADDRESS


@asynccontextmanager
async def serve_app(app: FastAPI, port: int = 0) -> AsyncIterator[str]:
    """Yields the loopback `host:port` of `app`. The default `port` is any free one."""
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    with socket.create_server((LOOPBACK_ADDRESS, port)) as server_socket:
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server_task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"{LOOPBACK_ADDRESS}:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task
