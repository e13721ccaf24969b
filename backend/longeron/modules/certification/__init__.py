"""The certification profile, the checklist and written test results."""
