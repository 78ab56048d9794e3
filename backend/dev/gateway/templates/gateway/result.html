{% extends "gateway/base.html" %}

{% block content %}
  <p class="outcome {{ outcome }}" role="status">{{ outcome_text }}</p>
  <div class="actions">
    <a id="return" class="button primary" href="{{ payment.return_url }}">{{ text.return_to_app }}</a>
  </div>
  <script>
    if (window.opener) {
      document.getElementById("return").addEventListener("click", (event) => {
        event.preventDefault();
        window.close();
      });
      {% if request.method == "POST" %}window.close();{% endif %}
    }
  </script>
{% endblock %}
