{% extends "admin/change_form.html" %}
{% load admin_urls i18n %}

{% block nav-global %}{% endblock %}
{% block nav-global-side %}{% endblock %}
{% block footer %}{% endblock %}

{% block after_related_objects %}
  <div class="button-row">
    <button class="action is-primary" name="_save">{% translate "Save" %}</button>
    {% if add %}
      <button class="action" name="_addanother">{% translate "Save and add another" %}</button>
    {% elif has_delete_permission %}
      <a class="action is-caution" href="{% url opts|admin_urlname:'delete' original.pk %}">{% translate "Delete" %}</a>
    {% endif %}
  </div>
{% endblock %}
