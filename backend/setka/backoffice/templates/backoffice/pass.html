{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="two-columns is-even">
    <div class="stack">
      {% include "backoffice/includes/pass_card.html" with pass=member_pass %}
      {% if member_pass.member.is_active and member_pass.status != "cancelled" and member_pass.status != "pending_payment" %}
        <div class="button-row">
          <a class="action" href="{% url 'backoffice:adjust_pass' member_pass.id %}">{% render_icon "tune" %}{% translate "Adjust pass" %}</a>
          {% if member_pass.current_status == "active" %}
            <a class="action is-caution" href="{% url 'backoffice:cancel_pass' member_pass.id %}">{% translate "Cancel pass" %}</a>
          {% endif %}
        </div>
      {% endif %}
      <dl class="panel panel-body facts">
        <dt>{% translate "Member" %}</dt><dd>{% render_member_link member_pass.member %}</dd>
        <dt>{% translate "Levels" %}</dt><dd>{{ levels|join:", "|default:_("Any level") }}</dd>
        <dt>{% translate "Price paid" %}</dt><dd>{{ member_pass.price_paid|format_price }}</dd>
        {% if member_pass.imported_sessions_used %}
          <dt>{% translate "Used before the import" %}</dt><dd>{{ member_pass.imported_sessions_used }}</dd>
        {% endif %}
      </dl>
      <section class="panel">
        <header><h2>{% translate "Transactions" %}</h2></header>
        {% for transaction in transactions %}{% include "backoffice/includes/transaction_row.html" %}{% endfor %}
      </section>
      {% if adjustments %}
        <section class="panel">
          <header><h2>{% translate "Adjustments" %}</h2></header>
          {% for adjustment in adjustments %}
            <div class="item">
              <span class="item-text">
                <span class="primary">{{ adjustment.reason }}</span>
                <span class="secondary">{{ adjustment.created_at|date:"j E Y, H:i" }} · {{ adjustment.author }}</span>
              </span>
              {% if adjustment.valid_until != adjustment.previous_valid_until %}
                <span class="pill tone-neutral">{{ adjustment.previous_valid_until|date:"j E" }} → {{ adjustment.valid_until|date:"j E" }}</span>
              {% endif %}
              {% if adjustment.session_delta %}<span class="pill tone-info">{{ adjustment }}</span>{% endif %}
            </div>
          {% endfor %}
        </section>
      {% endif %}
    </div>

    <section class="panel">
      <header><h2>{% translate "Bookings" %}</h2></header>
      {% include "backoffice/includes/booking_list.html" %}
    </section>
  </div>
{% endblock %}
