{% extends "backoffice/action.html" %}
{% load backoffice i18n %}

{% block fields %}
  <dl class="facts">
    <dt>{% translate "Member" %}</dt><dd>{% render_member_link view.order.member %}</dd>
    <dt>{% translate "Description" %}</dt><dd>{{ view.order.description }}</dd>
    <dt>{% translate "Date" %}</dt><dd>{{ view.order.created_at|date:"j E Y, H:i" }}</dd>
    <dt>{% translate "Amount" %}</dt><dd>{{ view.order.amount|format_price }}</dd>
    <dt>{% translate "Status" %}</dt><dd>{% render_status view.order %}</dd>
    <dt>{% translate "Order number" %}</dt><dd>{{ view.order.id }}</dd>
  </dl>
{% endblock %}
