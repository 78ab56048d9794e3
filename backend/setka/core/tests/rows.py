def reload_row(instance):
    """Return a new instance with the row's current values."""
    return type(instance).objects.get(pk=instance.pk)
