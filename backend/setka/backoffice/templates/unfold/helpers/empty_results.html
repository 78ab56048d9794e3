{% load backoffice i18n %}
<div class="panel empty-state">
  {% render_icon "inbox" %}
  {% if cl.params %}
    <strong>{% translate "Nothing matches this search or these filters" %}</strong>
    <a class="action" href="?">{% translate "Reset filters" %}</a>
  {% else %}
    <strong>{% translate "Nothing here yet" %}</strong>
  {% endif %}
</div>
