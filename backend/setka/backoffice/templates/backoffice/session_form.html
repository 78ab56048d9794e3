{% extends "backoffice/action.html" %}
{% load i18n %}

{% block fields %}
  <div class="field-grid">{{ block.super }}</div>
  {% if needs_confirmation %}
    <div class="notice tone-warning" role="alert">
      <strong>{% blocktranslate count counter=view.recipient_count %}{{ counter }} player will be told.{% plural %}{{ counter }} players will be told.{% endblocktranslate %}</strong>
      <p>{% translate "The time or the hall changes, so they may cancel free until the start. Nothing is saved yet." %}</p>
    </div>
  {% elif view.recipient_count %}
    <p class="notice tone-info">{% translate "Players are told only if the time or the hall changes." %}</p>
  {% endif %}
{% endblock %}

{% block submit %}
  {% if needs_confirmation %}
    <button class="action is-primary" name="is_confirmed">{% translate "Save and notify players" %}</button>
  {% else %}
    {{ block.super }}
  {% endif %}
{% endblock %}
