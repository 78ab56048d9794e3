{% extends "admin/base_site.html" %}
{% load admin_urls i18n %}

{% block content %}
  <form method="post" class="narrow-page stack">
    {% csrf_token %}
    <div class="panel panel-body stack is-tight">
      <h2 class="heading">{% blocktranslate with name=object %}Delete “{{ name }}”?{% endblocktranslate %}</h2>
      <p>{% translate "This cannot be undone." %}</p>
    </div>
    <div class="button-row">
      <button class="action is-destructive" name="post" value="yes">{% translate "Delete" %}</button>
      <a class="action" href="{% url opts|admin_urlname:'change' object.pk %}">{% translate "Back" %}</a>
    </div>
  </form>
{% endblock %}
