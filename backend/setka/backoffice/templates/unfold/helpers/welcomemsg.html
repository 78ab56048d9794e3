{# Replaces Unfold's breadcrumbs, which start with the Django app label. #}
{% load admin_urls backoffice i18n %}
<div class="page-heading">
  <button type="button" class="menu-button" aria-label="{% translate 'Menu' %}" x-on:click="sidebarMobileOpen = true">
    {% render_icon "menu" %}
  </button>
  {% for link in breadcrumbs %}
    <a href="{{ link.url }}">{{ link.label }}</a>
  {% endfor %}
  {% if cl %}
    <h1>{{ cl.model_admin.get_list_title|default:cl.opts.verbose_name_plural|capfirst }}</h1>
  {% elif opts.model_name == "school" %}
    <h1>{% translate "Settings" %}</h1>
  {% elif opts %}
    <a href="{% url opts|admin_urlname:'changelist' %}">{{ opts.verbose_name_plural|capfirst }}</a>
    <h1>{% if add %}{% translate "Add" %}{% else %}{% firstof original object title %}{% endif %}</h1>
  {% else %}
    <h1>{{ title }}</h1>
  {% endif %}
</div>
