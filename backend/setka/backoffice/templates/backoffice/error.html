{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="panel empty-state">
    {% render_icon "wrong_location" %}
    <strong>{{ title }}</strong>
    <a class="action" href="{% url 'admin:index' %}">{% translate "Go to today's sessions" %}</a>
  </div>
{% endblock %}
