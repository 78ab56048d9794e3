"""Messages of django-unfold, which ships no translations. Listing them here adds them to this app's catalog."""

from django.utils.translation import gettext_lazy as _

UNFOLD_MESSAGES = [
    _("Cancel"),
    _("Choose file to upload"),
    _("Click to cancel"),
    _("Click to download"),
    _("False"),
    _("Filters"),
    _("Image preview"),
    _("Run"),
    _("Select action"),
    _("Select action to run"),
    _("Select all rows"),
    _("Select record"),
    _("Select value"),
    _("True"),
    _("Type to search"),
]
