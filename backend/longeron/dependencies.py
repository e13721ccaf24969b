"""External services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from longeron.modules.llm.provider import LanguageModel


@dataclass
class Dependencies:
    language_model: LanguageModel | None


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
