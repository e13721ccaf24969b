"""Questions that a new chat suggests."""

from datetime import datetime
from random import Random

from longeron.modules.assistant.replies.follow_ups import list_open_questions
from longeron.modules.assistant.schemas import SuggestedQuestion
from longeron.modules.assistant.study_record import StoredStudyRecord
from longeron.modules.content.catalog import Catalog
from longeron.modules.users.models import User

SUGGESTION_COUNT = 3


def list_suggestions(user: User, catalog: Catalog, now: datetime) -> list[SuggestedQuestion]:
    """Return one question from each of the weakest subjects. The selection changes daily."""
    random = Random(f"{user.id}:{user.get_local_date(now)}")
    suggestions = []
    for code in StoredStudyRecord(user, catalog).list_weak_subtopics():
        if stems := [item.stem for item in list_open_questions(catalog) if item.subtopic == code]:
            title = catalog.subtopics[code].title
            suggestions.append(
                SuggestedQuestion(text=random.choice(stems), subtopic=code, subtopic_title=title)
            )
    return suggestions[:SUGGESTION_COUNT]
