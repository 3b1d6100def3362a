"""Production settings. docs/deployment.md lists the environment variables."""

from config import connections
from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK, env

SECRET_KEY = env.str("SECRET_KEY")
DATABASES = connections.build_database_settings(
    env.str("DATABASE_URL"), pool_size=env.int("DATABASE_POOL_SIZE", default=20)
)
REDIS_URL = env.str("REDIS_URL")
CACHES = connections.build_cache_settings(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
RATE_LIMIT_STORAGE_URL = REDIS_URL

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[])

EMAIL_HOST = env.str("EMAIL_HOST", default="localhost")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Without a proxy in front, a client could forge this header.
if REST_FRAMEWORK["NUM_PROXIES"] > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
