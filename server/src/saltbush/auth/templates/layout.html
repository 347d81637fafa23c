<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f7f5f2; color: #211e1b; font: 16px/24px Inter, -apple-system, Roboto, Arial, sans-serif">
    <div style="max-width: 400px; margin: 0 auto; padding: 28px 24px; background: #ffffff; border-radius: 24px">
      <p style="margin: 0; color: #c2410c; font-size: 19px; font-weight: 700">Saltbush</p>
      <h1 style="margin: 20px 0 8px; font-size: 26px; line-height: 32px">{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
