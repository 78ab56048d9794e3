{% extends "backoffice/action.html" %}
{% load i18n %}

{% block subject %}
  <div class="panel">
    {% include "backoffice/includes/session_row.html" with session=view.session %}
    <div class="item">{% include "backoffice/includes/member_summary.html" with member=view.booking.member %}</div>
  </div>
{% endblock %}

{% block fields %}
  {% if form.visible_fields %}
    {{ block.super }}
  {% elif view.booking.member_pass_id %}
    <p>{% translate "Cancellation is free. The session returns to the member's pass." %}</p>
  {% else %}
    <p>{% translate "Cancellation is free. The single visit is refunded." %}</p>
  {% endif %}
{% endblock %}
