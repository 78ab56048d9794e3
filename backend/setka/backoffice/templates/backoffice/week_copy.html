{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="narrow-page stack">
    {% include "backoffice/includes/errors.html" with errors=form.non_field_errors %}
    <form method="get" class="panel panel-body stack" data-preview="copy-preview" novalidate>
      <p>{% translate "Repeat a week's sessions in the weeks after it. Bookings and cancelled sessions are not copied." %}</p>
      <div class="field-grid">
        {% for field in form %}{% include "backoffice/includes/field.html" %}{% endfor %}
      </div>
      <div class="button-row">
        <button class="action{% if not new_count %} is-primary{% endif %}">{% translate "Preview" %}</button>
      </div>
    </form>

    {% if weeks %}
      <form method="post" class="stack" id="copy-preview">
        {% csrf_token %}
        {% for week in weeks %}
          <details class="panel">
            <summary class="item">
              {% render_icon "expand_more" %}
              <span class="item-text primary">{{ week.dates.0|date:"j E" }} – {{ week.dates.6|date:"j E Y" }}</span>
              {% if week.rejected_count %}
                <span class="pill tone-danger">{% translate "Cannot be copied" %}: {{ week.rejected_count }}</span>
              {% endif %}
              {% if week.duplicate_count %}
                <span class="pill tone-neutral">{% translate "Already there" %}: {{ week.duplicate_count }}</span>
              {% endif %}
              <span class="pill tone-success">{% translate "To create" %}: {{ week.new_copies|length }}</span>
            </summary>
            {% for copy in week.copies %}
              <div class="item">
                <span class="item-text">
                  <span class="primary">{{ copy.details.starts_at|date:"D, j E, H:i" }} · {{ copy.details.level }}</span>
                  <span class="secondary">{{ copy.details.hall }} · {{ copy.details.coach }}</span>
                </span>
                {% if copy.outcome == "new" %}<span class="pill tone-success">{% translate "To create" %}</span>
                {% elif copy.outcome == "duplicate" %}<span class="pill tone-neutral">{% translate "Already there" %}</span>
                {% elif copy.outcome == "past" %}<span class="pill tone-danger">{% translate "The time has passed" %}</span>
                {% elif copy.outcome == "hall_clash" %}<span class="pill tone-danger">{% translate "The hall is taken" %}</span>
                {% else %}<span class="pill tone-danger">{% translate "The coach is busy" %}</span>
                {% endif %}
              </div>
            {% endfor %}
          </details>
        {% endfor %}
        {% if exceeds_limit %}
          <p class="notice tone-warning">{{ view.limit_message }}</p>
        {% elif new_count %}
          <div class="button-row">
            <button class="action is-primary">
              {% blocktranslate count counter=new_count %}Create {{ counter }} session{% plural %}Create {{ counter }} sessions{% endblocktranslate %}
            </button>
          </div>
        {% else %}
          <p class="notice tone-info">{% translate "There is nothing new to create." %}</p>
        {% endif %}
      </form>
    {% elif form.is_valid %}
      <p class="notice tone-info" id="copy-preview">{% translate "That week has no sessions to copy." %}</p>
    {% endif %}
  </div>
{% endblock %}
