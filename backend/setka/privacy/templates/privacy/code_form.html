{% extends "privacy/base.html" %}
{% load i18n %}

{% block overline %}{% translate "Step 2 of 2" %}{% endblock %}
{% block heading %}{% translate "Check your e-mail" %}{% endblock %}

{% block content %}
  <form class="card" method="post" novalidate>
    {% csrf_token %}
    <p>
      {% blocktranslate trimmed with email=form.email.value|default:"" %}
        If the school knows <strong>{{ email }}</strong>, we have sent a 6-digit code to it. It works for 15 minutes.
      {% endblocktranslate %}
    </p>
    {{ form.email.as_hidden }}
    {{ form.email.errors }}
    <label for="{{ form.code.id_for_label }}">{{ form.code.label }}</label>
    {{ form.code }}
    {{ form.code.errors }}
    <button class="danger">{% translate "Request data deletion" %}</button>
    <a href="?language={{ language }}">{% translate "No code? Start again" %}</a>
  </form>
  {% include "privacy/consequences.html" %}
{% endblock %}
