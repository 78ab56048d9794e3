{% extends "backoffice/action.html" %}
{% load i18n %}

{% block subject %}
  <div class="panel">
    {% include "backoffice/includes/session_row.html" with session=view.session %}
    <div class="item">{% include "backoffice/includes/member_summary.html" with member=view.member %}</div>
  </div>
{% endblock %}

{% block fields %}
  {% if view.eligible_passes %}
    {{ block.super }}
  {% else %}
    <p class="notice tone-warning">{% translate "This member has no pass that fits this session." %}</p>
  {% endif %}
  {% for pass, reason in view.passes_with_reasons %}
    {% if reason %}
      <div class="spread">{% include "backoffice/includes/pass_summary.html" %}<span class="secondary">{{ reason }}</span></div>
    {% endif %}
  {% endfor %}
{% endblock %}

{% block submit %}
  {% if view.eligible_passes %}
    {{ block.super }}
  {% else %}
    <a class="action is-primary" href="{% url 'backoffice:sell_pass_for_booking' view.session.id view.member.id %}">
      {% translate "Sell a pass" %}
    </a>
  {% endif %}
{% endblock %}
