{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="stack">
    <section class="banner dark">
      <div class="item-text">
        <p class="eyebrow">{{ session.starts_at|date:"l, j E Y" }}</p>
        <h2 class="figure">{{ session.starts_at|date:"H:i" }} – {{ session.ends_at|date:"H:i" }}</h2>
        <p>{{ session.level }} · {{ session.hall }} · {{ session.coach }}</p>
      </div>
      {% render_occupancy session %}
    </section>

    {% if user.is_superuser %}
      <div class="button-row">
        {% if session.status == "scheduled" %}
          {% if not is_booking_closed %}
            <a class="action is-primary" href="{% url 'backoffice:choose_member' session.id %}">
              {% render_icon "person_add" %}{% translate "Book a member" %}
            </a>
          {% endif %}
          <a class="action" href="{% url 'backoffice:update_session' session.id %}">
            {% render_icon "edit" %}{% translate "Edit session" %}
          </a>
        {% endif %}
        <a class="action" href="{% url 'backoffice:export_roster' session.id %}">
          {% render_icon "download" %}{% translate "Export to XLSX" %}
        </a>
        {% if session.status == "scheduled" %}
          <a class="action is-caution" href="{% url 'backoffice:cancel_sessions' %}?id={{ session.id }}">
            {% translate "Cancel session" %}
          </a>
        {% endif %}
      </div>
    {% endif %}

    {% if session.status == "scheduled" %}
      {% include "backoffice/includes/roster_bookings.html" %}
    {% endif %}

    {% if roster.reservations %}
      <section class="panel">
        <header><h2>{% translate "Paying now" %} · {{ roster.reservations|length }}</h2></header>
        {% for reservation in roster.reservations %}
          <div class="item">
            {% include "backoffice/includes/roster_member.html" with member=reservation.member note=_("Single visit") %}
            <span class="pill tone-warning">
              {% blocktranslate with time=reservation.expires_at|date:"H:i" %}Place held until {{ time }}{% endblocktranslate %}
            </span>
          </div>
        {% endfor %}
      </section>
    {% endif %}

    {% if roster.waitlist_entries %}
      <section class="panel">
        <header><h2>{% translate "Waitlist" %} · {{ roster.waitlist_entries|length }}</h2></header>
        {% for entry in roster.waitlist_entries %}
          <div class="item">
            {% include "backoffice/includes/roster_member.html" with member=entry.member position=forloop.counter %}
          </div>
        {% endfor %}
      </section>
    {% endif %}

    {% if roster.cancelled_bookings %}
      <section class="panel">
        <header><h2>{% translate "Cancelled bookings" %} · {{ roster.cancelled_bookings|length }}</h2></header>
        {% for booking in roster.cancelled_bookings %}
          <div class="item" id="booking-{{ booking.id }}">
            {% include "backoffice/includes/roster_member.html" with member=booking.member note=booking.cancelled_at|date:"j E, H:i" %}
            {% if booking.is_charged %}<span class="pill tone-warning">{% translate "Charged" %}</span>{% endif %}
            {% render_status booking %}
          </div>
        {% endfor %}
      </section>
    {% endif %}
  </div>
{% endblock %}
