"""Exits with one line that names the cause if DATABASE_URL does not accept a connection."""

import psycopg

from dev.settings import DATABASE_URL

try:
    psycopg.connect(DATABASE_URL, connect_timeout=5).close()
except psycopg.OperationalError as error:
    cause = str(error).splitlines()[0]
    raise SystemExit(
        f"PostgreSQL is not ready: start it and run `createdb posy`, or set DATABASE_URL ({cause})"
    ) from None
