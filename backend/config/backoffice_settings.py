"""Settings of the back office. config.settings includes them."""

BACKOFFICE_APPS = ["setka.backoffice", "unfold", "django.contrib.admin"]
BACKOFFICE_MIDDLEWARE: list[str] = []
