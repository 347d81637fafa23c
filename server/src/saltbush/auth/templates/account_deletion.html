{% extends "layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>In Saltbush, open Settings and choose <strong>Delete account</strong>. Your account, trips, reviews, comments and photos are removed straight away.</p>
<p>No longer have the app? Write to <a href="mailto:{{ support_email }}" style="color: #c2410c">{{ support_email }}</a> from the address you sign in with, and we’ll delete them for you.</p>
<p>Deleting your account doesn’t cancel a subscription. Cancel that in the App Store or Google Play.</p>
{% endblock %}
