from datetime import datetime
from typing import Self

from longeron.core.areas import Area
from longeron.core.schemas import ResponseSchema
from longeron.modules.learner.forecast import MIN_FIRST_ATTEMPTS, Forecast, ForecastLabel
from longeron.modules.learner.mastery import MasteryBand


class SubtopicMastery(ResponseSchema):
    subtopic: str
    area: Area
    title: str
    short_title: str
    score: float
    attempts: int
    band: MasteryBand
    last_answered_at: datetime | None
    question_count: int


class AreaForecast(ResponseSchema):
    """Scores are in percent, and null while `label` is `not_measured`."""

    area: Area
    score: int | None
    lower_bound: int | None
    upper_bound: int | None
    label: ForecastLabel
    first_attempt_count: int
    required_first_attempt_count: int

    @classmethod
    def from_forecast(cls, area: Area, forecast: Forecast) -> Self:
        return cls(
            area=area,
            score=round(forecast.score) if forecast.is_measured else None,
            lower_bound=forecast.lower_bound if forecast.is_measured else None,
            upper_bound=forecast.upper_bound if forecast.is_measured else None,
            label=forecast.label,
            first_attempt_count=forecast.first_attempt_count,
            required_first_attempt_count=MIN_FIRST_ATTEMPTS,
        )
