{% extends "admin/base_site.html" %}
{% load backoffice i18n %}

{% block content %}
  <div class="stack is-loose">
    {% include "backoffice/includes/errors.html" %}
    {% if cell_errors %}{% include "backoffice/includes/import_errors.html" %}{% endif %}

    {% if plan %}
      {% include "backoffice/includes/import_plan.html" %}
    {% else %}
      <div class="two-columns is-even">
        <form method="post" enctype="multipart/form-data" class="panel panel-body stack" novalidate>
          {% csrf_token %}
          <p>
            {% blocktranslate trimmed %}
              Bring in your members and their passes, one pass a row. You will see a preview before anything is saved,
              and importing the same file again creates no duplicates.
            {% endblocktranslate %}
          </p>
          {% for field in form %}{% include "backoffice/includes/field.html" %}{% endfor %}
          <div class="button-row">
            <button class="action is-primary">{% translate "Preview" %}</button>
            <a class="action" href="{% url 'backoffice:import_template' %}">{% render_icon "download" %}{% translate "Download template" %}</a>
          </div>
        </form>
        <section class="panel">
          <header><h2>{% translate "Columns" %}</h2></header>
          <table class="data-table">
            {% for column in columns %}
              <tr><th scope="row">{{ column.label }}</th><td>{{ column.help_text }}</td></tr>
            {% endfor %}
          </table>
        </section>
      </div>
    {% endif %}
  </div>
{% endblock %}
