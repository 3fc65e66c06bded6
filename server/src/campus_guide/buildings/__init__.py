"""Buildings from OpenStreetMap and from the university's own list."""
