"""Draws questions from subtopics without repeating one."""

from collections import Counter, deque
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from random import Random

from longeron.core.areas import Area
from longeron.modules.learner.state import LearnerState


class _Priority(IntEnum):
    DUE_MISS = 0
    UNSEEN = 1
    SEEN = 2


@dataclass
class DueMissBudget:
    """Limits the due misses of one session."""

    limit: int
    # The lower limit that applies in a subtopic that still has unseen questions.
    limit_with_unseen: int
    used_count: int = 0

    def has_capacity(self, *, has_unseen: bool) -> bool:
        return self.used_count < (self.limit_with_unseen if has_unseen else self.limit)


class QuestionPicker:
    """Records its picks, so that sessions selected with one picker never overlap."""

    def __init__(
        self, state: LearnerState, study_areas: Collection[Area], now: datetime, random: Random
    ) -> None:
        self.state = state
        self.bank = state.bank
        self.study_subtopics = state.bank.list_subtopics(study_areas)
        self.now = now
        self.random = random
        self.picked_counts: Counter[str] = Counter()
        self._picked_ids: set[str] = set()
        self._ordered_ids_by_subtopic: dict[str, list[str]] = {}

    def list_available(self, question_ids: Iterable[str]) -> list[str]:
        """Keep the published questions that are not picked and that the seven-day rule allows."""
        return [
            question_id
            for question_id in dict.fromkeys(question_ids)
            if question_id in self.bank.questions
            and question_id not in self._picked_ids
            and self.state.is_eligible(question_id, self.now)
        ]

    def order_by_priority(self, question_ids: Iterable[str]) -> list[str]:
        """Return the available questions: due misses, unseen ones, then the least recently seen."""
        available_ids = self.list_available(question_ids)
        self.random.shuffle(available_ids)
        return sorted(available_ids, key=self._get_priority)

    def pick_from_subtopics(
        self, subtopics: Iterable[str], count: int, budget: DueMissBudget | None = None
    ) -> list[str]:
        """Pick up to `count` questions round-robin. Without `budget`, due misses are unlimited."""
        budget = budget or DueMissBudget(limit=count, limit_with_unseen=count)
        picked_ids: list[str] = []
        queue = deque(subtopics)
        while queue and len(picked_ids) < count:
            subtopic = queue.popleft()
            question_id = self._find_next(subtopic, budget)
            if question_id is not None:
                picked_ids += self.pick_first([question_id], 1)
                budget.used_count += self.state.is_due(question_id, self.now)
                queue.append(subtopic)
        return picked_ids

    def pick_first(self, question_ids: Iterable[str], count: int) -> list[str]:
        """Pick the first `count` available questions of `question_ids`."""
        picked_ids = self.list_available(question_ids)[:count]
        for question_id in picked_ids:
            self._picked_ids.add(question_id)
            self.picked_counts[self.bank.questions[question_id].subtopic] += 1
        return picked_ids

    def count_unseen(self, subtopic: str) -> int:
        """Count the questions of `subtopic` that are neither answered nor picked."""
        return sum(
            question_id not in self.state.histories and question_id not in self._picked_ids
            for question_id in self.bank.question_ids_by_subtopic[subtopic]
        )

    def interleave_subtopics(self, question_ids: Sequence[str]) -> list[str]:
        """Spread each subtopic's questions evenly over the session, keeping their order."""
        groups: dict[str, list[str]] = {}
        for question_id in question_ids:
            groups.setdefault(self.bank.questions[question_id].subtopic, []).append(question_id)
        positions = {}
        for group in groups.values():
            offset = self.random.random()
            for index, question_id in enumerate(group):
                positions[question_id] = (index + offset) / len(group)
        return sorted(question_ids, key=lambda question_id: positions[question_id])

    def _find_next(self, subtopic: str, budget: DueMissBudget) -> str | None:
        if subtopic not in self._ordered_ids_by_subtopic:
            question_ids = self.bank.question_ids_by_subtopic[subtopic]
            self._ordered_ids_by_subtopic[subtopic] = self.order_by_priority(question_ids)
        allows_due = budget.has_capacity(has_unseen=self.count_unseen(subtopic) > 0)
        for question_id in self._ordered_ids_by_subtopic[subtopic]:
            if question_id in self._picked_ids:
                continue
            if allows_due or not self.state.is_due(question_id, self.now):
                return question_id
        return None

    def _get_priority(self, question_id: str) -> tuple[_Priority, datetime]:
        history = self.state.histories.get(question_id)
        if history is None:
            return _Priority.UNSEEN, self.now
        if history.due_at and history.is_due(self.now):
            return _Priority.DUE_MISS, history.due_at
        return _Priority.SEEN, history.last_seen_at
