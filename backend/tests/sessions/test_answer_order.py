"""Any order or repetition in which past answers arrive gives the same learner state."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.practice import (
    build_answer,
    list_question_ids,
    request_offline_session,
    submit_answers,
)

SESSIONS = [{"id": str(UUID(int=number))} for number in (1, 2, 3)]
STATE_TABLES = ("masteries", "ratings", "question_histories", "daily_snapshots")

# Maps a session index and a question index to correctness and days ago. Times often tie.
answer_logs = st.dictionaries(
    keys=st.tuples(st.integers(0, 2), st.integers(0, 3)),
    values=st.tuples(st.booleans(), st.sampled_from([1, 2, 9])),
    min_size=4,
    max_size=8,
)


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(answer_log=answer_logs, data=st.data())
def test_arrival_order_and_repetition_do_not_change_the_state(
    premium_user, catalog, execute_sql, answer_log, data
):
    now = datetime.now(UTC)
    question_ids = [
        *list_question_ids(catalog, "AM.I.A", 2),
        *list_question_ids(catalog, "AM.I.B", 1),
        *list_question_ids(catalog, "AM.II.F", 1),
    ]
    entries = []
    for (session_index, question_index), (is_correct, days_ago) in answer_log.items():
        at = (now - timedelta(days=days_ago)).isoformat()
        answer = build_answer(catalog, question_ids[question_index], is_correct=is_correct, at=at)
        entries.append((SESSIONS[session_index], answer))

    def get_state_after(arrivals):
        execute_sql(";".join(f"DELETE FROM {table}" for table in ("sessions", *STATE_TABLES)))
        for session in SESSIONS:
            request_offline_session(premium_user, question_ids, id=session["id"])
        for session, answer in arrivals:
            assert submit_answers(premium_user, session, [answer]).status_code == 200
        return [execute_sql(f"SELECT * FROM {table} ORDER BY 2, 3") for table in STATE_TABLES]

    chronological = sorted(
        entries, key=lambda entry: (entry[1]["at"], entry[0]["id"], entry[1]["questionId"])
    )
    repeats = data.draw(st.lists(st.sampled_from(entries), max_size=3))
    shuffled = data.draw(st.permutations(entries + repeats))

    assert get_state_after(shuffled) == get_state_after(chronological)
