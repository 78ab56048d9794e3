{% extends "backoffice/session_batch.html" %}
{% load i18n %}

{% block fields %}
  <strong class="notice tone-warning">
    {% blocktranslate count counter=view.recipient_count %}{{ counter }} player will be told.{% plural %}{{ counter }} players will be told.{% endblocktranslate %}
  </strong>
  <p>
    {% blocktranslate trimmed %}
      Each booking returns to its pass, which stays valid for at least 7 days after the session.
      Single visits are refunded. This cannot be undone.
    {% endblocktranslate %}
  </p>
{% endblock %}
