"""Severities, and the categories that a device can subscribe to."""

from dataclasses import dataclass
from typing import Literal

Severity = Literal["emergency", "advisory", "info"]

RANK_BY_SEVERITY = {"info": 0, "advisory": 1, "emergency": 2}


@dataclass(frozen=True)
class Category:
    id: str
    label: str
    severity: Severity


CATEGORIES = (
    Category("safety", "Safety", "advisory"),
    Category("weather", "Weather", "advisory"),
    Category("transit", "Transit", "advisory"),
    Category("closures", "Closures", "advisory"),
    Category("campus-life", "Campus life", "info"),
    Category("it-services", "IT services", "info"),
)
