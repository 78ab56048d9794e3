{% load backoffice i18n %}
<section class="panel">
  <header>
    <h2>{% translate "Players" %} · {{ roster.bookings|length }}</h2>
    {% if not is_booking_closed %}
      <p class="secondary">{% translate "Attendance opens 30 minutes before the start." %}</p>
    {% elif roster.unmarked_bookings %}
      <form method="post" action="{{ request.path }}">
        {% csrf_token %}
        {% for booking in roster.unmarked_bookings %}<input type="hidden" name="bookings" value="{{ booking.id }}">{% endfor %}
        <button class="action is-small" name="status" value="attended">
          {% render_icon "done_all" %}{% translate "Mark the rest present" %}
        </button>
      </form>
    {% elif roster.bookings %}
      <span class="pill tone-success">{% translate "Everyone is marked" %}</span>
    {% endif %}
  </header>
  <ul>
    {% for booking in roster.bookings %}
      <li class="item" id="booking-{{ booking.id }}">
        {% include "backoffice/includes/roster_member.html" with member=booking.member note=booking.member_pass|default:_("Single visit") %}
        {% if user.is_superuser and not session.has_started %}
          <a class="action is-small" href="{% url 'backoffice:cancel_booking' session.id booking.id %}">{% translate "Cancel booking" %}</a>
        {% endif %}
        {# A session can be postponed after its attendance was marked. #}
        {% if is_booking_closed or booking.status != "booked" %}
          <form method="post" action="{{ request.path }}" class="attendance">
            {% csrf_token %}
            <input type="hidden" name="bookings" value="{{ booking.id }}">
            {% translate "Attended" context "attendance button" as attended_label %}
            {% translate "No-show" context "attendance button" as no_show_label %}
            {% include "backoffice/includes/attendance_button.html" with status="attended" label=attended_label icon="check" tone="success" %}
            {% include "backoffice/includes/attendance_button.html" with status="no_show" label=no_show_label icon="close" tone="danger" %}
          </form>
        {% endif %}
      </li>
    {% empty %}
      <li class="empty-state">{% render_icon "group" %}{% translate "Nobody is booked" %}</li>
    {% endfor %}
  </ul>
</section>
