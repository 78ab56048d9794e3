{% extends "privacy/base.html" %}
{% load i18n %}

{% block overline %}{% translate "Data deletion" %}{% endblock %}
{% block heading %}{% translate "Request sent" %}{% endblock %}

{% block content %}
  <section class="card result">
    <svg viewBox="0 0 56 56" width="56" height="56" aria-hidden="true"><path d="m18 29 7 7 13-15"/></svg>
    <h2>{% blocktranslate with date=requested_at|date:"j E Y" %}Received on {{ date }}{% endblocktranslate %}</h2>
    <p>
      {% blocktranslate trimmed %}
        We will delete your data within 30 days of that date and confirm it by e-mail.
        Until then your account works, and you can withdraw the request in the app, under Profile.
      {% endblocktranslate %}
    </p>
  </section>
  {% include "privacy/consequences.html" %}
{% endblock %}
