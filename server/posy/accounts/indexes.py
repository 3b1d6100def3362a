from django.db import models

DISCOVER_INDEXES: list[models.Index] = []
