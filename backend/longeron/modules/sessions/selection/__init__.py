"""Question selection: pure functions of the learner state, the time and a random generator."""
