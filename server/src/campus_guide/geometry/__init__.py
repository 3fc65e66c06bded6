"""Distances, bearings and projections, shared by the map, routing and transit."""
