<div class="input-field">
  {% if field.use_fieldset %}
    <fieldset class="choices">
      <legend>{{ field.label }}</legend>
      {% for option in field %}<label>{{ option.tag }}{{ option.choice_label }}</label>{% endfor %}
    </fieldset>
  {% elif field.widget_type == "checkbox" %}
    <div class="choices"><label>{{ field }}{{ field.label }}</label></div>
  {% else %}
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
  {% endif %}
  {{ field.errors }}
  {% if field.help_text %}<p class="secondary" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
</div>
