{% load backoffice %}
<a class="item {{ session.level|get_level_class }}" href="{% url 'backoffice:roster' session.id %}">
  <span class="item-time">
    <span class="primary">{{ session.starts_at|date:"H:i" }}</span>
    <span class="secondary">{{ session.ends_at|date:"H:i" }}</span>
  </span>
  <span class="item-text">
    <span class="primary">{% if not hides_date %}{{ session.starts_at|date:"D, j E" }} · {% endif %}{{ session.level }}</span>
    <span class="secondary">{{ session.hall }} · {{ session.coach }}</span>
  </span>
  {% render_occupancy session %}
</a>
