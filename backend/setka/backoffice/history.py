from django.contrib.admin.models import CHANGE, LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model
from django.utils import translation
from django_stubs_ext import StrOrPromise

from setka.accounts.models import User


def record_action(*, user: User, target: Model, message: StrOrPromise) -> None:
    """Add an entry to the activity log. The lazy `message` is stored untranslated and translated on each read."""
    with translation.override(None):
        message_id = str(message)
    LogEntry.objects.create(
        user=user,
        content_type=ContentType.objects.get_for_model(target),
        object_id=str(target.pk),
        object_repr=str(target),
        action_flag=CHANGE,
        change_message=message_id,
    )
