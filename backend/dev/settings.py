"""Development settings: the production settings over plain HTTP, with the stand-ins added."""

import warnings

import dev.environment
from config.settings import *

DEBUG = True
ALLOWED_HOSTS = [*ALLOWED_HOSTS, "localhost", "127.0.0.1"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev", "dev.gateway"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE, "dev.faults.middleware.FaultMiddleware"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
ALLOWED_URL_SCHEMES = ["https", "http"]

# The browser preview runs on another port, and watches the payment page's window until it closes.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

# uvicorn serves HTTP here with a new thread for each request, so persistent connections would accumulate.
DATABASES["default"]["CONN_MAX_AGE"] = 0

# Django warns for each file that it serves under uvicorn. Production does not serve files that way.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

RATE_LIMITS = {scope: (request_count * 100, window) for scope, (request_count, window) in RATE_LIMITS.items()}

FAKE_PAYMENT_DELAY_SECONDS: float = env.float("FAKE_PAYMENT_DELAY_SECONDS", 2)
