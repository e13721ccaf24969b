"""The assistant's projects and their conversations."""
