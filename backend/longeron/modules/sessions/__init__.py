"""Practice sessions, diagnostics and practice tests."""
