{% if member.first_name %}<bdi>{{ member.first_name }}</bdi>{% if member.age %}, {{ member.age }}{% endif %}{% elif member.state == "deleted" %}Deleted member{% else %}New member{% endif %}
