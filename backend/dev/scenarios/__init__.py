"""Valid request sequences that cover every API route, for the contract tests and benchmarks."""
