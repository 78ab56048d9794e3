from uuid import uuid4

from django import forms


class SingleUseForm(forms.Form):
    """Each rendering has its own idempotency key."""

    submission_id = forms.UUIDField(initial=uuid4, widget=forms.HiddenInput)
