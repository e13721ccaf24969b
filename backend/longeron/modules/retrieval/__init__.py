"""Finds the sentences of the reference sources that answer a question."""
