{% extends "admin/base_site.html" %}
{% load i18n %}

{% block content %}
  <form method="post" class="narrow-page stack" novalidate>
    {% csrf_token %}
    {{ form.submission_id }}
    {% include "backoffice/includes/errors.html" with errors=form.non_field_errors %}
    {% block subject %}
      {% if view.member %}
        <div class="panel item">{% include "backoffice/includes/member_summary.html" with member=view.member %}</div>
      {% endif %}
    {% endblock %}
    <div class="panel panel-body stack">
      {% if view.description %}<p>{{ view.description }}</p>{% endif %}
      {% block fields %}
        {% for field in form.visible_fields %}{% include "backoffice/includes/field.html" %}{% endfor %}
      {% endblock %}
    </div>
    <div class="button-row">
      {% block submit %}
        <button class="action {{ view.is_destructive|yesno:'is-destructive,is-primary' }}">{{ view.submit_label }}</button>
      {% endblock %}
      <a class="action" href="{{ view.get_parent_url }}">{% translate "Back" %}</a>
    </div>
  </form>
{% endblock %}
