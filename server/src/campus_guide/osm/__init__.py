"""Reads OpenStreetMap extracts into paths, footprints and the campus layer."""
