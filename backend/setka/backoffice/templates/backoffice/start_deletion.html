{% extends "backoffice/action.html" %}
{% load i18n %}

{% block fields %}
  <p>
    {% blocktranslate trimmed %}
      The member is signed out and gets a last e-mail. Their name, phone and e-mail are erased.
      Orders and transactions stay, without a name.
    {% endblocktranslate %}
  </p>
  <dl class="facts">
    <dt>{% translate "Bookings to cancel free" %}</dt><dd>{{ booking_count }}</dd>
    <dt>{% translate "Passes to cancel and refund" %}</dt><dd>{{ pass_count }}</dd>
  </dl>
  {{ block.super }}
{% endblock %}
