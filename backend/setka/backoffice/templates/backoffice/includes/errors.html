{% if errors %}
  <div class="notice tone-danger" role="alert">
    {% for error in errors %}<p>{{ error }}</p>{% endfor %}
  </div>
{% endif %}
