import pytest

from longeron.modules.assistant.tasks import end_stale_replies


@pytest.mark.parametrize(
    ("age", "expected_status", "expected_used_count"),
    [("5 seconds", "streaming", 1), ("31 seconds", "failed", 0)],
)
def test_task_fails_and_refunds_only_a_stale_reply(
    app, chat, execute_sql, age, expected_status, expected_used_count
):
    with chat.post_message("What is tare weight?"):
        execute_sql("UPDATE messages SET updated_at = updated_at - CAST(:age AS interval)", age=age)

        with app.app_context():
            end_stale_replies()

        ((status,),) = execute_sql("SELECT status FROM messages WHERE role = 'assistant'")
        assert (status, chat.count_used_messages()) == (expected_status, expected_used_count)
