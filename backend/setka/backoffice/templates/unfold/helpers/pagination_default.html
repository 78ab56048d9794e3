{# Unfold puts the model's name after the count, which has the wrong grammatical case in Russian. #}
{% load i18n unfold_list %}
{% if pagination_required %}
  {% for page_number in page_range %}
    <div class="pr-4">{% paginator_number cl page_number %}</div>
  {% endfor %}
{% endif %}
<div class="py-4 secondary">{% blocktranslate with total=cl.result_count %}Total: {{ total }}{% endblocktranslate %}</div>
