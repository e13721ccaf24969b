"""The built-in reply engine. It reads no database and no clock."""
