"""Campus layouts in local meters, and their conversion to the importers' file formats."""
