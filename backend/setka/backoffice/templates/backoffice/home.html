{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="stack is-loose">
    <div class="spread">
      <h2 class="heading">{{ today|date:"l, j E" }}</h2>
      {% if user.is_superuser %}
        {% url "admin:accounts_member_changelist" as search_url %}
        {% include "backoffice/includes/member_search.html" %}
      {% endif %}
    </div>

    {% if user.is_superuser %}
      <dl class="statistics">
        <div><dt>{% translate "Sessions today" %}</dt><dd>{{ session_count }}</dd></div>
        <div>
          <dt>{% translate "Places booked" %}</dt>
          <dd>{% blocktranslate with count=booked_count total=capacity %}{{ count }} of {{ total }}{% endblocktranslate %}</dd>
        </div>
        <div><dt>{% translate "Payments today" %}</dt><dd>{{ payment_total|format_price }}</dd></div>
        <div><dt>{% translate "Active passes" %}</dt><dd>{{ active_pass_count }}</dd></div>
      </dl>
    {% endif %}

    <div class="two-columns">
      <section class="panel">
        <header>
          <h2>{% translate "Today's sessions" %}</h2>
          <a class="link" href="{% url 'backoffice:timetable' %}">{% translate "Whole week" %}</a>
        </header>
        {% for session in sessions %}
          {% include "backoffice/includes/session_row.html" with hides_date=True %}
        {% empty %}
          <div class="empty-state">{% render_icon "event_busy" %}{% translate "No sessions today" %}</div>
        {% endfor %}
      </section>

      <section class="panel">
        {% if user.is_superuser %}
          <header><h2>{% translate "Needs attention" %}</h2></header>
          {% for alert in alerts %}
            <a class="item" href="{{ alert.link.url }}">
              <span class="avatar tone-warning">{% render_icon alert.link.icon %}</span>
              <span class="item-text primary">{{ alert.link.label }}</span>
              <span class="pill tone-neutral">{{ alert.item_count }}</span>
            </a>
          {% empty %}
            <div class="empty-state">{% render_icon "task_alt" %}{% translate "Nothing needs attention" %}</div>
          {% endfor %}
        {% else %}
          <header><h2>{% translate "Next 7 days" %}</h2></header>
          {% for session in next_sessions %}
            {% include "backoffice/includes/session_row.html" %}
          {% empty %}
            <div class="empty-state">{% render_icon "event_busy" %}{% translate "No sessions" %}</div>
          {% endfor %}
        {% endif %}
      </section>
    </div>
  </div>
{% endblock %}
