<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block document_title %}{{ context.department_name }}{% endblock %}</title>
  <style>
    {% include "printing/layout.css" %}
    {% block styles %}{% endblock %}
  </style>
</head>
<body>
  <header>
    <p class="department">{{ context.department_name }}</p>
    <div>
      <h1>{% block title %}{% endblock %}</h1>
      <p class="reference">{% block reference %}{% endblock %}</p>
    </div>
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    Printed {{ context.format_date_time(context.printed_at) }} by {{ context.printed_by }}.
    Times are local, on the 24-hour clock.
  </footer>
</body>
</html>
