{% load backoffice %}
{# Pressing the selected button clears the mark. #}
<button name="status"
  {% if booking.status == status %}
    class="action tone-{{ tone }}" value="booked" aria-pressed="true"
  {% else %}
    class="action" value="{{ status }}" aria-pressed="false"
  {% endif %}>
  {% render_icon icon %}<span class="action-label">{{ label }}</span>
</button>
