{% load backoffice i18n %}
<a class="pass-card{% if pass.current_status == 'active' %} is-active{% endif %}" href="{% url 'backoffice:pass' pass.id %}">
  <span class="spread"><strong>{{ pass.name }}</strong>{% render_status pass %}</span>
  <span>
    <span class="figure">{{ pass.sessions_remaining }}</span>
    {% blocktranslate with total=pass.sessions_total %}of {{ total }} left{% endblocktranslate %}
  </span>
  <progress value="{{ pass.sessions_remaining }}" max="{{ pass.sessions_total }}" aria-hidden="true"></progress>
  <span>{{ pass.valid_from|date:"j E Y" }} – {{ pass.valid_until|date:"j E Y" }}</span>
</a>
