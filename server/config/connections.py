"""Builds the settings for PostgreSQL and Redis from their addresses."""

from typing import Any

import environ

REDIS_TIMEOUT_SECONDS = 3


def build_database_settings(database_url: str, *, pool_size: int) -> dict[str, Any]:
    database: dict[str, Any] = dict(environ.Env.db_url_config(database_url))
    # CONN_MAX_AGE leaks one connection per request thread under ASGI, so a pool is required.
    pool = {"min_size": 2, "max_size": pool_size, "timeout": 5}
    database["OPTIONS"] = {**database.get("OPTIONS", {}), "pool": pool}
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_cache_settings(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        }
    }
