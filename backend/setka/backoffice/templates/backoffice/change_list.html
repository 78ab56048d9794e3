{% extends "admin/change_list.html" %}
{% load admin_urls backoffice i18n %}

{% block object-tools-items %}
  {% for link in cl.model_admin.list_links %}
    <a class="action{% if forloop.last %} is-primary{% endif %}" href="{{ link.url }}">
      {% render_icon link.icon %}<span class="action-label">{{ link.label }}</span>
    </a>
  {% endfor %}
  {% if has_add_permission %}
    <a class="action is-primary" href="{% url cl.opts|admin_urlname:'add' %}">
      {% render_icon "add" %}<span class="action-label">{% translate "Add" %}</span>
    </a>
  {% endif %}
{% endblock %}
