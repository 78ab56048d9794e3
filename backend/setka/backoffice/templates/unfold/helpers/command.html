{# Disables Unfold's command palette, which lists Django app labels. #}
