{% extends "privacy/base.html" %}
{% load i18n %}

{% block language_switch %}
  {% if language == "ru" %}
    <a href="?language=en" lang="en">English</a>
  {% else %}
    <a href="?language=ru" lang="ru">Русский</a>
  {% endif %}
{% endblock %}
{% block overline %}{% translate "Step 1 of 2" %}{% endblock %}
{% block heading %}{% translate "Delete your account" %}{% endblock %}

{% block content %}
  <form class="card" method="post" novalidate>
    {% csrf_token %}
    <p>{% translate "We will e-mail you a code to check that the account is yours. Deletion takes at most 30 days." %}</p>
    <label for="{{ form.email.id_for_label }}">{{ form.email.label }}</label>
    {{ form.email }}
    {{ form.email.errors }}
    <button>{% translate "Send code" %}</button>
  </form>
  {% include "privacy/consequences.html" %}
{% endblock %}
