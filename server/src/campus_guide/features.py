"""Finds the modules that feature packages contribute by convention."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

import campus_guide


def import_feature_modules(
    module_name: Literal["models", "views", "commands", "jobs"],
) -> list[ModuleType]:
    """Import `campus_guide.<feature>.<module_name>` from each feature that has that module."""
    qualified_names = [
        f"campus_guide.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(campus_guide.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
