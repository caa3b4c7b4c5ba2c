"""Responses that clients and a CDN may cache."""

import hashlib

from fastapi import Request, Response


def create_cacheable_response(request: Request, content: bytes, media_type: str) -> Response:
    """Respond with `content` and its ETag, or with 304 if the request already has that ETag.

    `no-cache` lets a cache store the response but makes it revalidate, so an import takes effect at once.
    """
    etag = f'"{hashlib.sha256(content).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "public, no-cache"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(content, media_type=media_type, headers=headers)
