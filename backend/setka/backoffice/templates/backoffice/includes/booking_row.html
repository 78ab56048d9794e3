{% load backoffice i18n %}
<a class="item" href="{% url 'backoffice:roster' booking.session_id %}#booking-{{ booking.id }}">
  <span class="item-text">
    <span class="primary">{{ booking.session.starts_at|date:"D, j E, H:i" }}</span>
    <span class="secondary">
      {{ booking.session.level }} · {{ booking.session.hall }} · {{ booking.member_pass|default:_("Single visit") }}
    </span>
  </span>
  {% if booking.is_charged and not booking.is_live %}<span class="pill tone-warning">{% translate "Charged" %}</span>{% endif %}
  {% render_status booking %}
</a>
