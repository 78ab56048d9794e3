{% extends "backoffice/action.html" %}
{% load backoffice i18n %}

{% block fields %}
  <dl class="facts">
    <dt>{% translate "Member" %}</dt><dd>{% render_member_link view.refund.member %}</dd>
    <dt>{% translate "Reference" %}</dt><dd>{{ view.refund.member_id|get_member_reference }}</dd>
    <dt>{% translate "Description" %}</dt><dd>{{ view.refund.description }}</dd>
    <dt>{% translate "Status" %}</dt><dd>{% render_status view.refund %}</dd>
    <dt class="primary">{% translate "To refund" %}</dt><dd class="heading">{{ view.refund.amount|format_price }}</dd>
  </dl>
  {% if view.refund.status == "completed" %}
    <p class="notice tone-warning">{% translate "This refund has already been paid." %}</p>
  {% endif %}
{% endblock %}

{% block submit %}{% if view.refund.status == "pending" %}{{ block.super }}{% endif %}{% endblock %}
