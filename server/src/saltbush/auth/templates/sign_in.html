{% extends "layout.html" %}
{% block title %}Sign in to Saltbush{% endblock %}
{% block content %}
<p style="margin: 0 0 20px; color: #6b655e">Tap the button on the phone that has Saltbush.</p>
<a href="{{ link }}" style="display: block; padding: 14px; background: #c2410c; color: #ffffff; border-radius: 12px; font-weight: 600; text-align: center; text-decoration: none">Open Saltbush</a>
<p style="margin: 24px 0 8px; color: #6b655e">Or type this code into the app:</p>
<p style="margin: 0; padding: 14px; background: #f7f5f2; border-radius: 12px; font: 600 24px/32px Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center">{{ code }}</p>
<p style="margin: 24px 0 0; color: #6b655e; font-size: 13px; line-height: 18px">
  It works once, for {{ lifetime_min }} minutes. If you didn’t ask to sign in, you can ignore this.
</p>
{% endblock %}
