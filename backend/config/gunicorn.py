"""gunicorn --config python:config.gunicorn. WEB_CONCURRENCY sets the number of workers."""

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
