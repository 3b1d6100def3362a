import pkgutil

from django.urls import include, path

from config.urls import handler404, handler500
from config.urls import urlpatterns as release_urlpatterns
from dev import routes

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *release_urlpatterns,
    *(
        path("", include(f"dev.routes.{module.name}"))
        for module in pkgutil.iter_modules(routes.__path__)
    ),
]
