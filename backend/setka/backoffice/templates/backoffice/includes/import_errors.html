{% load i18n %}
<p class="notice tone-danger" role="alert">{% translate "Nothing was imported. Correct these cells and choose the file again." %}</p>
<section class="panel">
  <header>
    <h2>{% translate "Errors" %} · {{ cell_errors|length }}</h2>
    {% if cell_errors|length > 100 %}<p class="secondary">{% translate "The first 100 are shown." %}</p>{% endif %}
  </header>
  <table class="data-table">
    <thead>
      <tr><th>{% translate "Row" %}</th><th>{% translate "Column" %}</th><th>{% translate "Value" %}</th><th>{% translate "Problem" %}</th></tr>
    </thead>
    {% for error in cell_errors|slice:":100" %}
      <tr>
        <td>{{ error.row_number }}</td>
        <td>{{ error.column_label }}</td>
        <td class="primary">{{ error.value|truncatechars:60 }}</td>
        <td>{{ error.message }}</td>
      </tr>
    {% endfor %}
  </table>
</section>
