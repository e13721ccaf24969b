"""The learner model: mastery, ratings, forecasts and review scheduling."""
