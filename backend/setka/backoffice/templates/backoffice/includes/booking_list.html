{% load i18n %}
{% for booking in bookings %}
  {% include "backoffice/includes/booking_row.html" %}
{% empty %}
  <p class="item secondary">{% translate "No bookings" %}</p>
{% endfor %}
