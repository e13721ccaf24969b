from longeron.core.task_queue import create_celery_app, delete_delivered_messages


def test_cleanup_deletes_only_delivered_messages(app, execute_sql):
    with create_celery_app(app, {}).connection() as connection:
        queue = connection.SimpleQueue("sample", no_ack=True)
        queue.put("delivered")
        queue.put("pending")
        queue.get_nowait()

        delete_delivered_messages()

    assert execute_sql("SELECT visible FROM kombu_message") == [(True,)]
