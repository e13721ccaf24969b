"""The optional step in which a language model selects and words the candidates."""
