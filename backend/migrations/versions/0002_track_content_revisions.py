"""Track content revisions with triggers, so that console edits reach phones.

Incrementing the single content_revision row locks it. Content transactions therefore commit in
revision order, and a sync cursor never skips a change.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

CONTENT_TABLES = ("knowledge_tests", "subtopics", "acs_elements", "sources", "figures", "questions")


def upgrade() -> None:
    op.execute("""
        INSERT INTO content_revision (id, revision) VALUES (1, 0);

        CREATE FUNCTION increment_content_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE content_revision SET revision = revision + 1;
            RETURN NULL;
        END $$;

        CREATE FUNCTION set_row_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.revision := (SELECT revision FROM content_revision);
            RETURN NEW;
        END $$;

        CREATE FUNCTION reject_question_removal() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = 'question ' || OLD.id
                || ' cannot be deleted or renamed; set published = false';
        END $$;

        CREATE TRIGGER reject_delete BEFORE DELETE ON questions
            FOR EACH ROW EXECUTE FUNCTION reject_question_removal();
        CREATE TRIGGER reject_rename BEFORE UPDATE ON questions
            FOR EACH ROW WHEN (NEW.id <> OLD.id) EXECUTE FUNCTION reject_question_removal();
    """)
    for table_name in CONTENT_TABLES:
        op.execute(f"""
            CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE ON {table_name}
                FOR EACH STATEMENT EXECUTE FUNCTION increment_content_revision();
            CREATE TRIGGER set_revision BEFORE INSERT OR UPDATE ON {table_name}
                FOR EACH ROW EXECUTE FUNCTION set_row_revision();
        """)


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION increment_content_revision, set_row_revision, reject_question_removal CASCADE;
        DELETE FROM content_revision;
    """)
