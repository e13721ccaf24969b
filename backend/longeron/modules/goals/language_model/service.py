"""Asks the language model for advice. Any failure leaves the built-in advice in place."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from limits import RateLimitItemPerHour
from pydantic import ValidationError

from longeron.core.rate_limits import limiter
from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.language_model.output_schema import ModelOutput
from longeron.modules.goals.language_model.prompt import build_messages
from longeron.modules.goals.language_model.validation import (
    InvalidModelOutputError,
    validate_output,
)
from longeron.modules.goals.pipeline.rendering import Advice, render_recommendation_text
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.llm.provider import LanguageModel, LanguageModelError

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 8
MAX_CANDIDATE_COUNT = 8
RATE_LIMIT = RateLimitItemPerHour(12)


def try_consume_rate_limit(user_id: UUID) -> bool:
    """Count one model request. Return False when the user has reached RATE_LIMIT."""
    return limiter.limiter.hit(RATE_LIMIT, "goal-advice", str(user_id))


def request_advice(
    model: LanguageModel,
    snapshot: LearnerSnapshot,
    ranked_candidates: Sequence[Candidate],
    default: Advice,
    note: str | None,
) -> Advice | None:
    """Return None when the model fails, times out or returns anything invalid."""
    default_keys = {goal.candidate.scope.key for goal in default.plan}
    candidates = [
        candidate
        for index, candidate in enumerate(ranked_candidates)
        if index < MAX_CANDIDATE_COUNT or candidate.scope.key in default_keys
    ]
    messages = build_messages(snapshot, candidates, default, note)
    try:
        reply = model.generate_json(messages, timeout_seconds=TIMEOUT_SECONDS)
        output = ModelOutput.model_validate_json(reply)
        plan = validate_output(snapshot, candidates, default, output)
    except ValidationError as error:
        # The error's text quotes the reply, which may repeat the user's note.
        logger.warning("model advice rejected: %d schema errors", error.error_count())
        return None
    except (LanguageModelError, InvalidModelOutputError) as error:
        logger.warning("model advice rejected: %s", error)
        return None
    return replace(render_recommendation_text(snapshot, plan), summary=output.summary)
