{% extends "unfold/layouts/skeleton.html" %}
{% load i18n %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block base %}
  <main class="signed-out">
    <header>
      <img src="{{ site_icon }}" alt="" width="72" height="72">
      <h1>{{ site_header }}</h1>
      <p>{{ site_subheader }}</p>
    </header>
    <div class="panel panel-body stack">{% block content %}{% endblock %}</div>
    <form method="post" action="{% url 'set_language' %}">
      {% csrf_token %}
      {% get_available_languages as languages %}
      {% for code, name in languages %}
        <button name="language" value="{{ code }}" lang="{{ code }}">{{ code|language_name_local|capfirst }}</button>
      {% endfor %}
    </form>
  </main>
{% endblock %}
