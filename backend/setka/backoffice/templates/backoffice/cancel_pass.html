{% extends "backoffice/pass_action.html" %}
{% load backoffice i18n %}

{% block fields %}
  {% if refusal %}
    <p class="notice tone-warning">{{ refusal }}</p>
  {% elif preview.future_bookings %}
    <p class="notice tone-warning">{% translate "Cancel these bookings first." %}</p>
    <div class="panel">
      {% for booking in preview.future_bookings %}{% include "backoffice/includes/booking_row.html" %}{% endfor %}
    </div>
  {% else %}
    <input type="hidden" name="expected_refund_amount" value="{{ preview.refund_amount }}">
    <dl class="facts">
      <dt>{% translate "Price paid" %}</dt><dd>{{ preview.price_paid|format_price }}</dd>
      <dt>{% translate "Sessions used" %}: {{ preview.sessions_used }} × {{ preview.refund_session_price|format_price }}</dt>
      <dd>{% if preview.used_amount %}−{% endif %}{{ preview.used_amount|format_price }}</dd>
      <dt class="primary">{% translate "To refund" %}</dt><dd class="heading">{{ preview.refund_amount|format_price }}</dd>
    </dl>
    {% if preview.refund_amount %}
      <p class="notice tone-info">
        {% if preview.payment_method == "desk" %}
          {% translate "Pay the refund at the desk, then confirm it under Transactions." %}
        {% else %}
          {% translate "The refund goes back to the member's card." %}
        {% endif %}
      </p>
    {% endif %}
  {% endif %}
{% endblock %}

{% block submit %}{% if preview and not preview.future_bookings %}{{ block.super }}{% endif %}{% endblock %}
