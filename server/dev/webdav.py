"""`python -m dev.webdav`: a WebDAV server over HTTPS for trying and testing the app's sync."""

import signal
from pathlib import Path
from tempfile import TemporaryDirectory

import trustme
import typer
from cheroot.ssl.builtin import BuiltinSSLAdapter
from cheroot.wsgi import Server
from wsgidav.wsgidav_app import WsgiDAVApp

HOST = "127.0.0.1"
USERNAME = "hiker"
PASSWORD = "Gämse-2468"

# The browser preview has another origin than this server. The phone app needs no CORS.
CORS_OPTIONS = {
    "allow_origin": "*",
    "allow_methods": ["PROPFIND", "GET", "PUT", "MKCOL", "DELETE"],
    "allow_headers": ["Authorization", "Cache-Control", "Content-Type", "Depth"],
}


def serve_webdav(port: int = 8443) -> None:
    """Serve an empty directory with a new certificate. Both are removed at exit."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    certificate = trustme.CA().issue_cert(HOST, "localhost")
    with (
        TemporaryDirectory(prefix="cairnbook-webdav-") as directory,
        certificate.private_key_and_cert_chain_pem.tempfile() as pem_path,
    ):
        server = Server((HOST, port), _create_app(Path(directory)))
        server.ssl_adapter = BuiltinSSLAdapter(pem_path, pem_path)
        server.prepare()
        typer.echo(f"WebDAV at https://localhost:{port}, user name {USERNAME}, password {PASSWORD}")
        try:
            server.serve()
        finally:
            server.stop()


def _create_app(directory: Path) -> WsgiDAVApp:
    return WsgiDAVApp(
        {
            "provider_mapping": {"/": str(directory)},
            "simple_dc": {"user_mapping": {"*": {USERNAME: {"password": PASSWORD}}}},
            "http_authenticator": {"accept_basic": True, "accept_digest": False, "default_to_digest": False},
            "cors": CORS_OPTIONS,
            "verbose": 1,
        }
    )


if __name__ == "__main__":
    typer.run(serve_webdav)
