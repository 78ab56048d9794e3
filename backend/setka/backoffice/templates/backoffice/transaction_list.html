{% extends "backoffice/change_list.html" %}
{% load backoffice i18n %}

{% block object-tools-items %}
  <a class="action" href="{% url 'admin:billing_transaction_export' %}{{ cl.get_query_string }}">
    {% render_icon "download" %}<span class="action-label">{% translate "Export to XLSX" %}</span>
  </a>
{% endblock %}
