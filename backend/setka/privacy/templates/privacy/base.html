{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% translate "Delete your account" %} · Setka</title>
    <link rel="icon" href="{% static 'privacy/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'privacy/page.css' %}">
  </head>
  <body>
    <header>
      <div class="column">
        <div class="brand">
          <img src="{% static 'privacy/logo.svg' %}" width="36" height="36" alt="">
          <span>Setka</span>
          {% block language_switch %}{% endblock %}
        </div>
        <p class="overline">{% block overline %}{% endblock %}</p>
        <h1>{% block heading %}{% endblock %}</h1>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <span>{{ school.name }}</span>
      {% if school.phone %}<a href="tel:{{ school.phone|cut:' ' }}">{{ school.phone }}</a>{% endif %}
      {% if school.email %}<a href="mailto:{{ school.email }}">{{ school.email }}</a>{% endif %}
      {% if school.privacy_policy_url %}
        <a href="{{ school.privacy_policy_url }}">{% translate "Privacy policy" %}</a>
      {% endif %}
    </footer>
  </body>
</html>
