{# Unfold's account menu displays the e-mail twice and cannot be opened with a keyboard. #}
{% load backoffice i18n %}
<details class="account-menu" x-on:click.outside="$el.open = false">
  <summary class="item">
    <span class="avatar" aria-hidden="true">{{ user.email|get_initials }}</span>
    <span class="item-text">
      <span class="primary">{{ user.email }}</span>
      <span>{% if user.is_superuser %}{% translate "Administrator" %}{% else %}{% translate "Coach" %}{% endif %}</span>
    </span>
    {% render_icon "unfold_more" %}
  </summary>
  <div class="panel">
    <div class="chips">
      <button x-on:click="switchTheme('light')" x-bind:aria-current="adminTheme == 'light'">{% translate "Light" %}</button>
      <button x-on:click="switchTheme('dark')" x-bind:aria-current="adminTheme == 'dark'">{% translate "Dark" %}</button>
      <button x-on:click="switchTheme('auto')" x-bind:aria-current="adminTheme == 'auto'">{% translate "Auto" %}</button>
    </div>
    {% include "unfold/helpers/language_switch.html" %}
    {% include "unfold/helpers/account_links.html" %}
  </div>
</details>
