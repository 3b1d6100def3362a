from importlib import import_module
from typing import Any

from django.apps import apps
from django.utils.module_loading import module_has_submodule


def merge_app_declarations(module_name: str, attribute_name: str) -> dict[str, Any]:
    """Merge the dict `attribute_name` of every `posy.<app>.<module_name>` that defines it."""
    merged: dict[str, Any] = {}
    for app in apps.get_app_configs():
        if app.name.startswith("posy.") and module_has_submodule(app.module, module_name):
            merged |= getattr(import_module(f"{app.name}.{module_name}"), attribute_name, {})
    return merged
