"""Generating, storing, accepting and dismissing recommendations."""
