"""The pure stages that turn a `LearnerSnapshot` into recommendations."""
