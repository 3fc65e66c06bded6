"""JSON parsing that refuses NaN, unpaired surrogates and nesting deeper than 200 levels."""

from typing import Any

import pydantic_core
from flask.json.provider import DefaultJSONProvider


class StrictJsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # An empty body reads as null, which APIFlask validates as an empty object.
        return pydantic_core.from_json(s or "null", allow_inf_nan=False)
