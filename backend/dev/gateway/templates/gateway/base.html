<!doctype html>
<html lang="{{ payment.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>{{ text.title }} · Setka</title>
    <link rel="icon" href="data:,">
    <style>{% include "gateway/page.css" %}</style>
  </head>
  <body>
    <p class="test-notice" role="note">{{ text.test_notice }}</p>
    <main>
      <header>
        <p class="overline">Setka</p>
        <h1>{{ text.title }}</h1>
      </header>
      <section class="summary">
        <h2>{{ payment.item }}</h2>
        <p class="total">{{ text.total }} <strong>{{ price }}</strong></p>
      </section>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
