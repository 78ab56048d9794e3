{% load i18n %}
<section class="card">
  <h2>{% translate "What deletion does" %}</h2>
  <ul>
    <li>{% translate "Your name, phone, e-mail, password and notifications are erased." %}</li>
    <li>{% translate "Upcoming bookings are cancelled free of charge." %}</li>
    <li>{% translate "Active passes are refunded, less the sessions used at the single-visit price." %}</li>
    <li>{% translate "Payment and visit records stay in the school’s books without your name." %}</li>
  </ul>
</section>
