{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="narrow-page stack">
    <div class="panel">{% include "backoffice/includes/session_row.html" with session=view.session %}</div>
    {% include "backoffice/includes/member_search.html" with search_url=request.path has_focus=True %}
    {% if query %}
      <div class="panel">
        {% for member in members %}
          <a class="item" href="{% url 'backoffice:create_booking' view.session.id member.id %}">
            {% include "backoffice/includes/member_summary.html" %}
            {% if not member.active_passes %}<span class="pill tone-warning">{% translate "No active pass" %}</span>{% endif %}
            {% render_icon "chevron_right" %}
          </a>
        {% empty %}
          <div class="empty-state">
            {% render_icon "person_search" %}{% translate "No member matches this search" %}
            <a class="action" href="{% url 'backoffice:create_member' %}">{% translate "New member" %}</a>
          </div>
        {% endfor %}
      </div>
      {% if is_truncated %}<p class="secondary">{% translate "More members match. Type more to narrow the search." %}</p>{% endif %}
    {% endif %}
  </div>
{% endblock %}
