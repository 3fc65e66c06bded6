"""The demo university's pictures, drawn as SVG from plain shapes and gradients."""
