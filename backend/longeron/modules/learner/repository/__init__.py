"""SQL of the learner module. Rows are read as tuples and written in bulk, without the ORM."""
