"""The demo university's people, terms, classes and enrollments, as rows of import files."""
