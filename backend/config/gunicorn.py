"""gunicorn --config python:config.gunicorn. WEB_CONCURRENCY sets the number of workers."""

import gc
from importlib import import_module

wsgi_app = "config.wsgi:application"
# Workers share the imported code, and an invalid setting stops the master process at start-up.
preload_app = True
# The longest request is the import of a full-size file.
timeout = 120
control_socket_disable = True

logconfig_dict = {
    "formatters": {"redacting": {"()": "setka.core.log_formatting.RedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The proxy writes the access log.
    "loggers": {"gunicorn.error": {"level": "INFO", "propagate": True}, "gunicorn.access": {"level": "WARNING"}},
}


def when_ready(server: object) -> None:
    """Import the views before the workers fork, and exclude the imported objects from garbage collection."""
    import_module("config.urls")
    gc.collect()
    gc.freeze()
    # Resets the count of long-lived objects. With the old count, full collections would be too rare to bound memory.
    gc.collect()
