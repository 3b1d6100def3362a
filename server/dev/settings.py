"""Development settings: the shared settings plus stand-ins for mail, store and identity."""

from config import connections
from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, env
from dev.store_keys import PUBLIC_KEY_PEM

SECRET_KEY = "development-only-secret-key"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview is served by Metro on another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]

DATABASE_URL = env.str("DATABASE_URL", default="postgres://localhost/posy")
DATABASES = connections.build_database_settings(
    DATABASE_URL,
    pool_size=env.int("DATABASE_POOL_SIZE", default=10),
)

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CACHES = connections.build_cache_settings(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
    RATE_LIMIT_STORAGE_URL = REDIS_URL
else:
    CELERY_TASK_ALWAYS_EAGER = True
    RATE_LIMIT_STORAGE_URL = "memory://"

# Every test login arrives from one client address.
DISABLED_RATE_LIMIT_SCOPES = ["email_code_client", "console_sign_in_client"]

# The identity provider in dev/routes/identity.py is served by this server itself.
IDENTITY_PROVIDER_URL = f"http://127.0.0.1:{env.int('PORT', default=8000)}/dev/identity"
APPLE_CLIENT_IDS = GOOGLE_CLIENT_IDS = ["app.posy.dev"]
APPLE_JWKS_URL = GOOGLE_JWKS_URL = f"{IDENTITY_PROVIDER_URL}/keys"
APPLE_AUTH_URL = f"{IDENTITY_PROVIDER_URL}/apple"

RECEIPT_PUBLIC_KEY = PUBLIC_KEY_PEM

EMAIL_BACKEND = "dev.inbox.InboxEmailBackend"
INBOX_ROOT = BASE_DIR / "var" / "inbox"

STATIC_ROOT = None  # type: ignore[assignment]
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
