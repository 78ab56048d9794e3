{% load backoffice %}
<span class="avatar" aria-hidden="true">{% firstof position member.name|get_initials %}</span>
<span class="item-text">
  {% if user.is_superuser %}
    <span class="primary">{% render_member_link member %}</span>
    <span class="secondary details"><span>{{ member.phone|format_phone }}</span><span>{{ note }}</span></span>
  {% else %}
    <span class="primary">{{ member }}</span>
  {% endif %}
</span>
