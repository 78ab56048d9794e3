{% extends "backoffice/action.html" %}
{% load backoffice %}

{% block subject %}
  <div class="panel">
    <div class="item">{% include "backoffice/includes/member_summary.html" with member=view.member_pass.member %}</div>
    <div class="item">
      <span class="avatar">{% render_icon "credit_card" %}</span>
      {% include "backoffice/includes/pass_summary.html" with pass=view.member_pass %}
      {% render_status view.member_pass %}
    </div>
  </div>
{% endblock %}
