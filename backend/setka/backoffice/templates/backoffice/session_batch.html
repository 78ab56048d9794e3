{% extends "backoffice/action.html" %}

{% block subject %}
  <div class="panel">
    {% for session in view.sessions %}{% include "backoffice/includes/session_row.html" %}{% endfor %}
  </div>
{% endblock %}
