"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "content_revision",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_revision")),
    )
    op.create_table(
        "figures",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("svg", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "svg LIKE '%<svg%' AND length(svg) <= 20000", name=op.f("ck_figures_small_svg")
        ),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_figures")),
    )
    op.create_table(
        "knowledge_tests",
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("pass_percent", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint("area IN ('G', 'A', 'P')", name=op.f("ck_knowledge_tests_known_area")),
        sa.CheckConstraint(
            "pass_percent BETWEEN 1 AND 100", name=op.f("ck_knowledge_tests_pass_percent_range")
        ),
        sa.CheckConstraint(
            "question_count > 0 AND duration_minutes > 0",
            name=op.f("ck_knowledge_tests_positive_size"),
        ),
        sa.PrimaryKeyConstraint("area", name=op.f("pk_knowledge_tests")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("reference", "news", name="sourcekind", native_enum=False, length=40),
            server_default="reference",
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("last_reviewed_at", sa.Date(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "btrim(title) <> '' AND btrim(text) <> ''", name=op.f("ck_sources_text_not_blank")
        ),
        sa.CheckConstraint(
            "kind <> 'news' OR published_at IS NOT NULL", name=op.f("ck_sources_news_has_date")
        ),
        sa.CheckConstraint("kind IN ('reference', 'news')", name=op.f("ck_sources_known_kind")),
        sa.CheckConstraint("url ~ '^https?://'", name=op.f("ck_sources_http_url")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "premium", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trial_used", sa.Boolean(), nullable=False),
        sa.Column("weekly_goal", sa.Integer(), nullable=False),
        sa.Column(
            "target_areas",
            sa.ARRAY(sa.Enum("G", "A", "P", name="area", native_enum=False, length=40)),
            nullable=False,
        ),
        sa.Column(
            "passed_areas",
            sa.ARRAY(sa.Enum("G", "A", "P", name="area", native_enum=False, length=40)),
            nullable=False,
        ),
        sa.Column("passed_areas_valid_until", sa.Date(), nullable=True),
        sa.CheckConstraint("weekly_goal BETWEEN 1 AND 7", name=op.f("ck_users_weekly_goal_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "certification_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "eligibility_basis",
            sa.Enum(
                "school",
                "work_experience",
                "military",
                name="eligibilitybasis",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("has_jsamtcc_certificate", sa.Boolean(), nullable=False),
        sa.Column(
            "held_rating",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("prior_experience_months", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "held_rating IN ('A', 'P')", name=op.f("ck_certification_profiles_known_rating")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_certification_profiles_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_certification_profiles")),
    )
    op.create_table(
        "checklist_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "key",
            sa.Enum(
                "eligibility",
                "general_curriculum",
                "experience",
                "authorization",
                "written_general",
                "written_airframe",
                "written_powerplant",
                "oral",
                "practical",
                "custom",
                name="stepkey",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("todo", "in_progress", "done", name="stepstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("done_at", sa.Date(), nullable=True),
        sa.Column("planned_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checklist_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_checklist_items")),
    )
    op.create_table(
        "daily_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("readiness", sa.Integer(), nullable=False),
        sa.Column("forecast_score", sa.Double(), nullable=True),
        sa.Column("total_answer_count", sa.Integer(), nullable=False),
        sa.Column("masteries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtopics", sa.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("mean", sa.LargeBinary(), nullable=False),
        sa.Column("covariance", sa.LargeBinary(), nullable=False),
        sa.Column("first_attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_session_id", sa.Uuid(), nullable=False),
        sa.Column("last_question_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "area", "day", name=op.f("pk_daily_snapshots")),
    )
    op.create_table(
        "device_logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_logins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_logins")),
    )
    op.create_index(op.f("ix_device_logins_user_id"), "device_logins", ["user_id"], unique=False)
    op.create_table(
        "exam_dates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exam_dates_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "area", name=op.f("pk_exam_dates")),
    )
    op.create_table(
        "experience_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "general",
                "airframe",
                "powerplant",
                name="logcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("task", sa.Text(), nullable=False),
        sa.Column("aircraft", sa.Text(), nullable=True),
        sa.Column("hours", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("supervisor", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "hours BETWEEN 0.1 AND 24", name=op.f("ck_experience_entries_hours_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_experience_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_experience_entries")),
    )
    op.create_index(
        op.f("ix_experience_entries_user_id_date"),
        "experience_entries",
        ["user_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_experience_entries_user_id_revision"),
        "experience_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "experience_entry_deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_experience_entry_deletions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "entry_id", name=op.f("pk_experience_entry_deletions")),
    )
    op.create_index(
        op.f("ix_experience_entry_deletions_user_id_revision"),
        "experience_entry_deletions",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "goal_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("study_days", sa.ARRAY(sa.Integer(), as_tuple=True), nullable=False),
        sa.Column("minutes_per_day", sa.Integer(), nullable=False),
        sa.Column(
            "muted_kinds",
            sa.ARRAY(
                sa.Enum(
                    "take_diagnostic",
                    "practice_subtopic",
                    "review_missed_questions",
                    "assess_undersampled_subtopics",
                    "complete_sessions",
                    "take_practice_test",
                    "schedule_exam",
                    "reschedule_exam",
                    "review_test_report",
                    "complete_checklist_item",
                    "log_experience",
                    "complete_log_entries",
                    name="goalkind",
                    native_enum=False,
                    length=40,
                ),
                as_tuple=True,
            ),
            nullable=False,
        ),
        sa.Column("was_prompted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goal_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_goal_preferences")),
    )
    op.create_table(
        "goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "done", "dismissed", name="goalstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "reminder", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("target_value", sa.Integer(), nullable=False),
        sa.Column("progress_value", sa.Double(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "take_diagnostic",
                "practice_subtopic",
                "review_missed_questions",
                "assess_undersampled_subtopics",
                "complete_sessions",
                "take_practice_test",
                "schedule_exam",
                "reschedule_exam",
                "review_test_report",
                "complete_checklist_item",
                "log_experience",
                "complete_log_entries",
                name="goalkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("scope", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("texts_by_target", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("credits_by_session", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=True),
        sa.Column("start_progress_value", sa.Double(), nullable=False),
        sa.Column(
            "dismiss_reason",
            sa.Enum(
                "deferred",
                "too_large",
                "already_mastered",
                "not_relevant",
                name="dismissreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "close_reason",
            sa.Enum(
                "area_passed",
                "area_not_targeted",
                "exam_date_passed",
                "forecast_improved",
                "not_eligible_to_test",
                "premium_ended",
                "test_result_changed",
                "oral_test_done",
                "step_removed",
                "experience_not_needed",
                "entries_deleted",
                name="closereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goals")),
    )
    op.create_index(
        op.f("ix_goals_user_id_closed_at"), "goals", ["user_id", "closed_at"], unique=False
    )
    op.create_index(op.f("ix_goals_user_id_status"), "goals", ["user_id", "status"], unique=False)
    op.create_table(
        "insights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("source_revision", sa.BigInteger(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "testing",
                "directive",
                "regulation",
                "guidance",
                "other",
                name="insighttopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("sentences", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["sources.id"],
            name=op.f("fk_insights_source_id"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insights")),
        sa.UniqueConstraint("source_id", name=op.f("uq_insights_source_id")),
    )
    op.create_index(
        op.f("ix_insights_published_at_id"), "insights", ["published_at", "id"], unique=False
    )
    op.create_table(
        "log_exports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_log_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_log_exports")),
    )
    op.create_table(
        "masteries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("last_answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recent_results", sa.ARRAY(sa.Boolean(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_masteries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "subtopic", name=op.f("pk_masteries")),
    )
    op.create_table(
        "milestone_achievements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "try_every_subtopic",
                "answer_questions",
                "half_green",
                "all_green",
                name="milestonekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_milestone_achievements_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "area", "kind", name=op.f("pk_milestone_achievements")),
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_up",
                "sign_in",
                "add_passkey",
                "confirm_identity",
                name="challengepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passkey_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_expires_at"), "passkey_challenges", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_passkey_challenges_user_id"), "passkey_challenges", ["user_id"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.Text(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("provider_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remaining_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "pending_refreshers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("away_day_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_refreshers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pending_refreshers")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_projects_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_user_id"), "projects", ["user_id"], unique=False)
    op.create_table(
        "question_histories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("miss_count", sa.Integer(), nullable=False),
        sa.Column("correct_streak", sa.Integer(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_correct_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("review_stability", sa.Double(), nullable=True),
        sa.Column("review_difficulty", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_question_histories_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_question_histories")),
    )
    op.create_table(
        "ratings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subtopics", sa.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("mean", sa.LargeBinary(), nullable=False),
        sa.Column("covariance", sa.LargeBinary(), nullable=False),
        sa.Column("first_attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_session_id", sa.Uuid(), nullable=False),
        sa.Column("last_question_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ratings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "area", name=op.f("pk_ratings")),
    )
    op.create_table(
        "recommendation_sets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("is_model_worded", sa.Boolean(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("superseded_ids", sa.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_recommendation_sets_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_recommendation_sets")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "practice",
                "drill",
                "refresher",
                "diagnostic",
                "practice_test",
                name="sessionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "completed",
                "abandoned",
                name="sessionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("question_ids", sa.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("skipped_question_ids", sa.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("is_shortened", sa.Boolean(), nullable=False),
        sa.Column(
            "area", sa.Enum("G", "A", "P", name="area", native_enum=False, length=40), nullable=True
        ),
        sa.Column("subtopic", sa.Text(), nullable=True),
        sa.Column("goal_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("week_key", sa.Text(), nullable=False),
        sa.Column("month_key", sa.Text(), nullable=False),
        sa.Column("last_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("elapsed_seconds", sa.Integer(), nullable=True),
        sa.Column("answer_count", sa.Integer(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("draft_answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("scores_before", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("scores_after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("readiness_before", sa.Integer(), nullable=True),
        sa.Column("readiness_after", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(
        op.f("ix_sessions_user_id_kind_completed_at"),
        "sessions",
        ["user_id", "kind", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sessions_user_id_started_at"), "sessions", ["user_id", "started_at"], unique=False
    )
    op.create_index(
        op.f("ix_sessions_user_id_status_completed_at"),
        "sessions",
        ["user_id", "status", "completed_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan_id",
            sa.Enum(
                "premium_monthly", "premium_annual", name="planid", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "subtopics",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("short_title", sa.Text(), nullable=False),
        sa.Column("question_label", sa.Text(), nullable=False),
        sa.Column("min_test_percent", sa.Integer(), nullable=False),
        sa.Column("max_test_percent", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "min_test_percent BETWEEN 1 AND max_test_percent",
            name=op.f("ck_subtopics_test_percent_range"),
        ),
        sa.ForeignKeyConstraint(["area"], ["knowledge_tests.area"], name=op.f("fk_subtopics_area")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_subtopics")),
    )
    op.create_table(
        "test_results",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("taken_on", sa.Date(), nullable=False),
        sa.Column("is_passed", sa.Boolean(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("missed_acs_codes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("cleared_exam_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_test_results_score_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_test_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_test_results")),
    )
    op.create_table(
        "usage_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column(
            "quota",
            sa.Enum(
                "session",
                "diagnostic",
                "assistant_message",
                "export",
                name="quota",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "used_count >= 0", name=op.f("ck_usage_counters_used_count_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "period_key", "quota", name=op.f("pk_usage_counters")),
    )
    op.create_table(
        "acs_elements",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "starts_with(code, subtopic || '.')", name=op.f("ck_acs_elements_code_in_subtopic")
        ),
        sa.ForeignKeyConstraint(
            ["subtopic"], ["subtopics.code"], name=op.f("fk_acs_elements_subtopic")
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_acs_elements")),
    )
    op.create_table(
        "answers",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chosen_index", sa.Integer(), nullable=False),
        sa.Column("is_correct", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "area",
            sa.Enum("G", "A", "P", name="area", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("acs_code", sa.Text(), nullable=False),
        sa.Column("difficulty", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_answers_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "question_id", name=op.f("pk_answers")),
    )
    op.create_index(
        op.f("ix_answers_user_id_answered_at"), "answers", ["user_id", "answered_at"], unique=False
    )
    op.create_index(
        op.f("ix_answers_user_id_question_id"), "answers", ["user_id", "question_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_conversations_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_project_id"), "conversations", ["project_id"], unique=False
    )
    op.create_index(op.f("ix_conversations_user_id"), "conversations", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "streaming", "done", "failed", name="messagestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=True),
        sa.Column("chosen_index", sa.Integer(), nullable=True),
        sa.Column("prompt_id", sa.Uuid(), nullable=True),
        sa.Column("sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("follow_ups", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("dialogue_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quota_period_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("conversation_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
    )
    op.create_index(
        op.f("ix_messages_status_user_id"), "messages", ["status", "user_id"], unique=False
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("acs_code", sa.Text(), nullable=False),
        sa.Column("stem", sa.Text(), nullable=False),
        sa.Column("choices", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("choice_explanations", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("difficulty", sa.Integer(), nullable=False),
        sa.Column("figure_name", sa.Text(), nullable=True),
        sa.Column("figure_description", sa.Text(), nullable=True),
        sa.Column("published", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("loaded_checksum", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "btrim(stem) <> '' AND btrim(explanation) <> ''",
            name=op.f("ck_questions_text_not_blank"),
        ),
        sa.CheckConstraint(
            "cardinality(choices) = 3 AND ('' <> ALL (choices) AND choices[1] <> choices[2] AND choices[1] <> choices[3] AND choices[2] <> choices[3]) IS TRUE",
            name=op.f("ck_questions_three_distinct_choices"),
        ),
        sa.CheckConstraint("id ~ '^[a-z0-9-]{1,64}$'", name=op.f("ck_questions_id_format")),
        sa.CheckConstraint(
            "starts_with(acs_code, subtopic || '.')", name=op.f("ck_questions_acs_code_in_subtopic")
        ),
        sa.CheckConstraint(
            "(figure_name IS NULL) = (figure_description IS NULL)",
            name=op.f("ck_questions_figure_described"),
        ),
        sa.CheckConstraint(
            "cardinality(choice_explanations) = 3 AND array_positions(choice_explanations, NULL) = ARRAY[correct_index + 1]",
            name=op.f("ck_questions_wrong_choices_explained"),
        ),
        sa.CheckConstraint(
            "correct_index BETWEEN 0 AND 2", name=op.f("ck_questions_correct_index_range")
        ),
        sa.CheckConstraint(
            "difficulty BETWEEN 1 AND 3", name=op.f("ck_questions_difficulty_range")
        ),
        sa.ForeignKeyConstraint(
            ["acs_code"], ["acs_elements.code"], name=op.f("fk_questions_acs_code")
        ),
        sa.ForeignKeyConstraint(
            ["figure_name"], ["figures.name"], name=op.f("fk_questions_figure_name")
        ),
        sa.ForeignKeyConstraint(["source_id"], ["sources.id"], name=op.f("fk_questions_source_id")),
        sa.ForeignKeyConstraint(
            ["subtopic"], ["subtopics.code"], name=op.f("fk_questions_subtopic")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(op.f("ix_questions_source_id"), "questions", ["source_id"], unique=False)
    op.create_table(
        "question_bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_question_bookmarks_question_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_question_bookmarks_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_question_bookmarks")),
    )
    op.create_table(
        "question_reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "wrong_answer",
                "unclear",
                "typo",
                "figure",
                "reference",
                "other",
                name="questionproblem",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_question_reports_question_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_question_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_question_reports")),
    )


def downgrade() -> None:
    op.drop_table("question_reports")
    op.drop_table("question_bookmarks")
    op.drop_index(op.f("ix_questions_source_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_messages_status_user_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_conversations_user_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_project_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_answers_user_id_question_id"), table_name="answers")
    op.drop_index(op.f("ix_answers_user_id_answered_at"), table_name="answers")
    op.drop_table("answers")
    op.drop_table("acs_elements")
    op.drop_table("usage_counters")
    op.drop_table("test_results")
    op.drop_table("subtopics")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sessions_user_id_status_completed_at"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_user_id_started_at"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_user_id_kind_completed_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("recommendation_sets")
    op.drop_table("ratings")
    op.drop_table("question_histories")
    op.drop_index(op.f("ix_projects_user_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_table("pending_refreshers")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_index(op.f("ix_passkey_challenges_user_id"), table_name="passkey_challenges")
    op.drop_index(op.f("ix_passkey_challenges_expires_at"), table_name="passkey_challenges")
    op.drop_table("passkey_challenges")
    op.drop_table("milestone_achievements")
    op.drop_table("masteries")
    op.drop_table("log_exports")
    op.drop_index(op.f("ix_insights_published_at_id"), table_name="insights")
    op.drop_table("insights")
    op.drop_index(op.f("ix_goals_user_id_status"), table_name="goals")
    op.drop_index(op.f("ix_goals_user_id_closed_at"), table_name="goals")
    op.drop_table("goals")
    op.drop_table("goal_preferences")
    op.drop_index(
        op.f("ix_experience_entry_deletions_user_id_revision"),
        table_name="experience_entry_deletions",
    )
    op.drop_table("experience_entry_deletions")
    op.drop_index(op.f("ix_experience_entries_user_id_revision"), table_name="experience_entries")
    op.drop_index(op.f("ix_experience_entries_user_id_date"), table_name="experience_entries")
    op.drop_table("experience_entries")
    op.drop_table("exam_dates")
    op.drop_index(op.f("ix_device_logins_user_id"), table_name="device_logins")
    op.drop_table("device_logins")
    op.drop_table("daily_snapshots")
    op.drop_table("checklist_items")
    op.drop_table("certification_profiles")
    op.drop_table("users")
    op.drop_table("sources")
    op.drop_table("knowledge_tests")
    op.drop_table("figures")
    op.drop_table("content_revision")
