{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block nav-global-side %}
  {% if user.is_superuser and not view.member %}
    <a class="action" href="{% url 'backoffice:copy_week' %}?source_date={{ first_date.isoformat }}&amp;hall={{ selected_hall.id }}">
      {% render_icon "content_copy" %}<span class="action-label">{% translate "Copy week" %}</span>
    </a>
    <a class="action is-primary" href="{% url 'backoffice:create_session' %}{% querystring hall=None %}">
      {% render_icon "add" %}<span class="action-label">{% translate "New session" %}</span>
    </a>
  {% endif %}
{% endblock %}

{% block content %}
  <div class="stack">
    <div class="spread">
      <div class="button-row">
        <a class="action is-icon" href="{% querystring date=previous_date.isoformat %}" aria-label="{% translate 'Previous week' %}">
          {% render_icon "chevron_left" %}
        </a>
        <a class="action" href="{% querystring date=today.isoformat %}">{% translate "This week" %}</a>
        <a class="action is-icon" href="{% querystring date=next_date.isoformat %}" aria-label="{% translate 'Next week' %}">
          {% render_icon "chevron_right" %}
        </a>
        <h2 class="heading">{{ first_date|date:"j E" }} – {{ last_date|date:"j E Y" }}</h2>
      </div>
      <div class="chips">
        <a href="{% querystring date=first_date.isoformat hall=None %}"{% if not selected_hall %} aria-current="true"{% endif %}>
          {% translate "All halls" %}
        </a>
        {% for hall in halls %}
          <a href="{% querystring hall=hall.id %}"{% if hall == selected_hall %} aria-current="true"{% endif %}>{{ hall }}</a>
        {% endfor %}
      </div>
    </div>

    <div class="week">
      {% for day, sessions in days %}
        <section>
          <h3{% if day == today %} aria-current="date"{% endif %}>{{ day|date:"D" }} <strong>{{ day.day }}</strong></h3>
          {% for session, url in sessions %}
            <a class="session-card {{ session.level|get_level_class }}{% if session.has_started or session.status == 'cancelled' %} is-inactive{% endif %}" href="{{ url }}">
              <span class="primary">{{ session.starts_at|date:"H:i" }}–{{ session.ends_at|date:"H:i" }}</span>
              <span class="level-name">{{ session.level }}</span>
              <span class="secondary">{{ session.hall }}</span>
              <span class="secondary">{{ session.coach }}</span>
              {% render_occupancy session %}
            </a>
          {% empty %}
            <p class="secondary">{% translate "No sessions" %}</p>
          {% endfor %}
        </section>
      {% endfor %}
    </div>
  </div>
{% endblock %}
