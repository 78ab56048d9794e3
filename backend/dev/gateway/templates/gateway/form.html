{% extends "gateway/base.html" %}

{% block content %}
  <section class="card">
    <p class="overline">{{ text.card }}</p>
    <span class="chip"></span>
    <p class="card-details"><span>•••• 0000</span> <span>12/99</span></p>
  </section>
  <form class="actions" method="post">
    <input id="redirect" type="hidden" name="redirect" value="true">
    <button class="button primary" name="action" value="pay">{{ text.pay }} {{ price }}</button>
    <button class="button secondary" name="action" value="decline">{{ text.decline }}</button>
    <p class="hint">{{ text.closing_hint }}</p>
  </form>
  <script>
    // The browser preview opens this page in a popup and cannot handle the app's URL scheme.
    if (window.opener) document.getElementById("redirect").remove();
  </script>
{% endblock %}
