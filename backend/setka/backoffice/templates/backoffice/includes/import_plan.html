{% load backoffice i18n %}
{% if is_imported %}
  <p class="notice tone-success" role="status">{% translate "The import is complete." %}</p>
{% elif plan.accepted_records %}
  <p class="notice tone-info">{% translate "The file has no errors. Nothing is saved until you confirm." %}</p>
{% else %}
  <p class="notice tone-info">{% translate "There is nothing new to create." %}</p>
{% endif %}
{% if ignored_headers %}
  <p class="notice tone-warning">{% translate "These columns are not imported:" %} {{ ignored_headers|join:", " }}</p>
{% endif %}

<dl class="statistics">
  <div><dt>{% translate "New members" %}</dt><dd>{{ plan.new_members|length }}</dd></div>
  <div><dt>{% translate "New passes" %}</dt><dd>{{ plan.new_passes|length }}</dd></div>
  <div><dt>{% translate "Rows with nothing new" %}</dt><dd>{{ plan.unchanged_count }}</dd></div>
  <div><dt>{% translate "Skipped rows" %}</dt><dd>{{ plan.skipped_records|length }}</dd></div>
</dl>

<form method="post" class="button-row">
  {% if is_imported %}
    <a class="action is-primary" href="{% url 'admin:accounts_member_changelist' %}">{% translate "Open the member list" %}</a>
  {% elif plan.accepted_records %}
    {% csrf_token %}
    <input type="hidden" name="table" value="{{ serialized_table }}">
    <button class="action is-primary">{% translate "Confirm import" %}</button>
  {% endif %}
  <a class="action" href="{{ request.path }}">{% translate "Choose another file" %}</a>
</form>

{% if plan.skipped_records %}
  <section class="panel">
    <header>
      <h2>{% translate "Skipped rows" %}</h2>
      <p class="secondary">{% translate "They do not block the other rows. Once you have dealt with them, import the file again." %}</p>
    </header>
    <table class="data-table">
      <thead>
        <tr><th>{% translate "Row" %}</th><th>{% translate "Member" %}</th><th>{% translate "E-mail" %}</th><th>{% translate "Reason" %}</th></tr>
      </thead>
      {% for skipped in plan.skipped_records %}
        <tr>
          <td>{{ skipped.record.row_number }}</td>
          <td class="primary">{{ skipped.record.name }}</td>
          <td>{{ skipped.record.email }}</td>
          <td>
            {{ skipped.reason }}
            {% if skipped.unverified_member %}
              <a class="link" target="_blank" href="{% url 'backoffice:verify_email' skipped.unverified_member.id %}">{% translate "Verify or correct e-mail" %}</a>
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    </table>
  </section>
{% endif %}

{% if plan.accepted_records and not is_imported %}
  <section class="panel">
    <header>
      <h2>{% translate "Rows to import" %} · {{ plan.accepted_records|length }}</h2>
      {% if plan.accepted_records|length > 100 %}<p class="secondary">{% translate "The first 100 are shown." %}</p>{% endif %}
    </header>
    <table class="data-table">
      <thead>
        <tr>
          <th>{% translate "Row" %}</th><th>{% translate "Member" %}</th><th>{% translate "Phone" %}</th>
          <th>{% translate "Pass" %}</th><th>{% translate "Sessions left" %}</th>
          <th>{% translate "Valid from" %}</th><th>{% translate "Valid until" %}</th><th>{% translate "Price paid" %}</th>
        </tr>
      </thead>
      {% for record in plan.accepted_records|slice:":100" %}
        <tr>
          <td>{{ record.row_number }}</td>
          <td><p class="primary">{{ record.name }}</p><p class="secondary">{{ record.email }}</p></td>
          <td>{{ record.phone|format_phone }}</td>
          {% with pass=record.pass_record %}
            {% if pass %}
              <td>{{ pass.product }}</td>
              <td>{% blocktranslate with count=pass.sessions_remaining total=pass.sessions_total %}{{ count }} of {{ total }}{% endblocktranslate %}</td>
              <td>{{ pass.valid_from|date:"j E Y" }}</td>
              <td>{{ pass.valid_until|date:"j E Y" }}</td>
              <td>{{ pass.price_paid|format_price }}</td>
            {% else %}
              <td colspan="5">—</td>
            {% endif %}
          {% endwith %}
        </tr>
      {% endfor %}
    </table>
  </section>
{% endif %}
