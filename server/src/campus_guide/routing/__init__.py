"""Walking routes over the imported paths."""
