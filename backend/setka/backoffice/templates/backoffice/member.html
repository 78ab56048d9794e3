{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="stack is-loose">
    {% if member.is_active and member.deletion_requested_at %}
      <div class="notice tone-danger spread">
        <p class="item-text">
          {% blocktranslate trimmed with date=member.deletion_requested_at|date:"j E Y" %}
            Deletion requested on {{ date }}. The data is deleted automatically within 30 days of that date.
          {% endblocktranslate %}
        </p>
        <a class="action" href="{% url 'backoffice:withdraw_deletion' member.id %}">{% translate "Withdraw the request" %}</a>
        <a class="action is-destructive" href="{% url 'backoffice:start_deletion' member.id %}">{% translate "Delete data now" %}</a>
      </div>
    {% endif %}

    <section class="panel">
      <div class="item profile">
        {% include "backoffice/includes/member_summary.html" %}
        {% render_account_state member %}
      </div>
      <div class="item button-row">
        {% if member.is_active %}
          <a class="action is-primary" href="{% url 'backoffice:sell_pass' member.id %}">
            {% render_icon "add_card" %}{% translate "Sell a pass" %}
          </a>
          <a class="action" href="{% url 'backoffice:choose_session' member.id %}">
            {% render_icon "event_available" %}{% translate "Book a session" %}
          </a>
          <a class="action" href="{% url 'backoffice:update_member' member.id %}">
            {% render_icon "edit" %}{% translate "Edit details" %}
          </a>
          <a class="action" href="{% url 'backoffice:verify_email' member.id %}">
            {% render_icon "mark_email_read" %}{% translate "Verify or correct e-mail" %}
          </a>
        {% else %}
          {% translate "Reference" %} <span class="primary">{{ member.id|get_member_reference }}</span>
        {% endif %}
      </div>
    </section>

    <div class="two-columns is-even">
      <div class="stack is-loose">
        <section class="panel">
          <header>
            <h2>{% translate "Passes" %}</h2>
            <a class="link" href="{% url 'admin:passes_pass_changelist' %}?member={{ member.id }}">{% translate "All passes" %}</a>
          </header>
          <div class="item card-grid">
            {% for pass in active_passes %}
              {% include "backoffice/includes/pass_card.html" %}
            {% empty %}
              <p class="secondary">{% translate "No active pass" %}</p>
            {% endfor %}
          </div>
          {% for pass in other_passes %}
            <a class="item" href="{% url 'backoffice:pass' pass.id %}">
              {% include "backoffice/includes/pass_summary.html" %}
              {% render_status pass %}
            </a>
          {% endfor %}
        </section>
        <section class="panel">
          <header>
            <h2>{% translate "Transactions" %}</h2>
            <a class="link" href="{% url 'admin:billing_transaction_changelist' %}?member={{ member.id }}">{% translate "All transactions" %}</a>
          </header>
          {% for transaction in transactions %}
            {% include "backoffice/includes/transaction_row.html" %}
          {% empty %}
            <p class="item secondary">{% translate "No transactions yet" %}</p>
          {% endfor %}
        </section>
      </div>
      <div class="stack is-loose">
        <section class="panel">
          <header><h2>{% translate "Upcoming bookings" %}</h2></header>
          {% include "backoffice/includes/booking_list.html" with bookings=upcoming_bookings %}
        </section>
        <section class="panel">
          <header>
            <h2>{% translate "Past bookings" %}</h2>
            <a class="link" href="{% url 'admin:bookings_booking_changelist' %}?member={{ member.id }}">{% translate "All bookings" %}</a>
          </header>
          {% include "backoffice/includes/booking_list.html" with bookings=past_bookings %}
        </section>
      </div>
    </div>

    <div class="button-row">
      <p class="secondary">{% blocktranslate with date=member.created_at|date:"j E Y" %}Added on {{ date }}{% endblocktranslate %}</p>
      {% if member.is_active and not member.deletion_requested_at %}
        <a class="action is-caution" href="{% url 'backoffice:request_deletion' member.id %}">{% translate "Record a deletion request" %}</a>
      {% endif %}
    </div>
  </div>
{% endblock %}
