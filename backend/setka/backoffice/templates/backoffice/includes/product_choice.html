{% load backoffice i18n %}
<span class="item-text">
  <span class="primary">{{ product.name }}</span>
  <span class="secondary details">
    <span>{% blocktranslate count counter=product.sessions_total %}{{ counter }} session{% plural %}{{ counter }} sessions{% endblocktranslate %}</span>
    <span>{% blocktranslate count counter=product.valid_days %}{{ counter }} day{% plural %}{{ counter }} days{% endblocktranslate %}</span>
    <span>{{ product.levels.all|join:", "|default:_("Any level") }}</span>
  </span>
</span>
<span class="primary">{{ product.price|format_price }}</span>
