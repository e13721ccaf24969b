"""Progress Home and the coach report."""
