"""JSON parsing that refuses NaN, unpaired surrogates and nesting deeper than 200 levels."""

from typing import Any

import pydantic_core
from flask.json.provider import DefaultJSONProvider


class StrictJsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)
