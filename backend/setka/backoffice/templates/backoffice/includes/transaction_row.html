{% load backoffice %}
<div class="item">
  <span class="item-text">
    <span class="primary">{{ transaction.description }}</span>
    <span class="secondary">{{ transaction.occurred_at|date:"j E Y, H:i" }} · {{ transaction.order.get_payment_method_display }}</span>
  </span>
  {% render_refund_button transaction %}
  {% if transaction.status != "completed" %}{% render_status transaction %}{% endif %}
  <span class="primary">{{ transaction|format_cash_flow }}</span>
</div>
