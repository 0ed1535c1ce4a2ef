"""The two paths from A to D on the map of the `draw_bypass` fixture."""

DIRECT = "ABNCD"
BYPASS = "ABEFCD"
