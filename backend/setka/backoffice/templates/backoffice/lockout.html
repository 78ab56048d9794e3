{% extends "backoffice/signed_out.html" %}
{% load i18n %}

{% block content %}
  <h2 class="heading">{{ title }}</h2>
  <p>{% translate "Signing in with this e-mail is paused for 15 minutes." %}</p>
  <a class="action" href="{% url 'admin:login' %}">{% translate "Back" %}</a>
{% endblock %}
