"""Checks for the server's packages before importing them, to say plainly what is missing."""

try:
    from dev.server import run_server
except ModuleNotFoundError as error:
    raise SystemExit(
        f"The server did not start: the Python package {error.name!r} is missing."
        " Run `npm run install:server`."
    ) from None

run_server()
