"""One drawing function per illustration, grouped by subject."""
