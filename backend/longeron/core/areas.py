"""The three knowledge tests."""

from enum import StrEnum


class Area(StrEnum):
    GENERAL = "G"
    AIRFRAME = "A"
    POWERPLANT = "P"

    @property
    def label(self) -> str:
        """The user-facing name, such as "Airframe"."""
        return self.name.capitalize()
