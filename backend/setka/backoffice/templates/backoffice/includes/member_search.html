{% load i18n %}
<form method="get" action="{{ search_url }}" class="input-field search-form" role="search">
  <input type="search" name="q" value="{{ query }}" placeholder="{% translate 'Name, phone or e-mail' %}"
         aria-label="{% translate 'Name, phone or e-mail' %}"{% if has_focus %} autofocus{% endif %}>
  <button class="action">{% translate "Find member" %}</button>
</form>
