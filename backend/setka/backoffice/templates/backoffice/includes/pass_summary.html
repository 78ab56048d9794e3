{% load i18n %}
<span class="item-text">
  <span class="primary">{{ pass.name }}</span>
  <span class="secondary">
    {% blocktranslate with remaining=pass.sessions_remaining total=pass.sessions_total date=pass.valid_until|date:"j E Y" %}{{ remaining }} of {{ total }} left · until {{ date }}{% endblocktranslate %}
  </span>
</span>
