"""Lets the application factory supply the goals module's resolver without an import cycle."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from flask import Flask, current_app

from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus
from longeron.modules.users.models import User

# Raises an `ApiError` when the user has no open goal with that id.
GoalFocusResolver = Callable[[User, UUID, LearnerState, datetime], QuestionFocus]


def register_goal_focus_resolver(app: Flask, resolver: GoalFocusResolver) -> None:
    app.extensions["goal_focus_resolver"] = resolver


def get_goal_focus_resolver() -> GoalFocusResolver:
    resolver: GoalFocusResolver = current_app.extensions["goal_focus_resolver"]
    return resolver
