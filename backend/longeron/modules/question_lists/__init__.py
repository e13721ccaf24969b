"""Missed and saved questions, and problem reports."""
