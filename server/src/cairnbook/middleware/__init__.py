"""Pure ASGI middleware: request limits and the access log."""
