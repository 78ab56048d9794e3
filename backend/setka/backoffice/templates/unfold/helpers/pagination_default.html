{# Unfold puts the model's name after the count, which has the wrong grammatical case in Russian. #}
{% load i18n unfold_list %}
{% if pagination_required %}
  {% for page_number in page_range %}
    <div class="pr-4">
      {% if page_number == cl.page_num %}
        <span class="pill tone-info" aria-current="page">{{ page_number }}</span>
      {% else %}
        {% paginator_number cl page_number %}
      {% endif %}
    </div>
  {% endfor %}
{% endif %}
<div class="py-4 secondary">{% blocktranslate with total=cl.result_count %}Total: {{ total }}{% endblocktranslate %}</div>
