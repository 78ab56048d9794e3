{% extends "backoffice/signed_out.html" %}
{% load i18n %}

{% block content %}
  <form method="post" action="{{ app_path }}" class="stack">
    {% csrf_token %}
    {% include "backoffice/includes/errors.html" with errors=form.non_field_errors %}
    {% include "backoffice/includes/field.html" with field=form.username %}
    {% include "backoffice/includes/field.html" with field=form.password %}
    <button class="action is-primary">{% translate "Sign in" %}</button>
    <p class="secondary">{% translate "Forgot your password? An administrator can set a new one." %}</p>
  </form>
{% endblock %}
