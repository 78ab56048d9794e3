{% load backoffice %}
<span class="avatar" aria-hidden="true">{{ member.name|get_initials }}</span>
<span class="item-text">
  <span class="primary">{{ member }}</span>
  <span class="secondary details"><span>{{ member.phone|format_phone }}</span><span>{{ member.email }}</span></span>
</span>
