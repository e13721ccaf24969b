"""Milestones per target area."""
