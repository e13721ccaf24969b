"""Connects the feature modules to the application."""

from apiflask import APIFlask
from celery.schedules import crontab

from longeron.core.task_queue import delete_delivered_messages
from longeron.modules.account.routes import blueprint as account_blueprint
from longeron.modules.assistant.routes import blueprint as assistant_blueprint
from longeron.modules.assistant.tasks import end_stale_replies
from longeron.modules.auth.routes import blueprint as auth_blueprint
from longeron.modules.auth.signals import request_authenticated
from longeron.modules.auth.sockets import register_socket_authentication
from longeron.modules.billing.routes import blueprint as billing_blueprint
from longeron.modules.billing.tasks import refresh_google_subscriptions
from longeron.modules.certification.routes import blueprint as certification_blueprint
from longeron.modules.certification.service import reopen_expired_areas
from longeron.modules.content.commands import content_commands
from longeron.modules.content.routes import blueprint as content_blueprint
from longeron.modules.conversations.routes import blueprint as conversations_blueprint
from longeron.modules.experience_log.routes import blueprint as experience_log_blueprint
from longeron.modules.exports.routes import blueprint as exports_blueprint
from longeron.modules.goals.recommendations.routes import blueprint as recommendations_blueprint
from longeron.modules.goals.routes import blueprint as goals_blueprint
from longeron.modules.goals.tracking import register_goal_tracking
from longeron.modules.health.routes import blueprint as health_blueprint
from longeron.modules.insights.commands import insight_commands
from longeron.modules.insights.routes import blueprint as insights_blueprint
from longeron.modules.insights.tasks import import_news_feeds, summarize_news
from longeron.modules.mail.smtp import configure_mail
from longeron.modules.milestones.service import record_reopened_achievements
from longeron.modules.passkeys.routes import blueprint as passkeys_blueprint
from longeron.modules.password_reset.routes import blueprint as password_reset_blueprint
from longeron.modules.progress.routes import blueprint as progress_blueprint
from longeron.modules.question_lists.routes import blueprint as question_lists_blueprint
from longeron.modules.quotas.routes import blueprint as quotas_blueprint
from longeron.modules.sessions.routes import blueprint as sessions_blueprint
from longeron.modules.source_import.commands import source_commands
from longeron.modules.users.signals import passed_areas_changed

BLUEPRINTS = (
    account_blueprint,
    assistant_blueprint,
    auth_blueprint,
    billing_blueprint,
    certification_blueprint,
    content_blueprint,
    conversations_blueprint,
    experience_log_blueprint,
    exports_blueprint,
    goals_blueprint,
    health_blueprint,
    insights_blueprint,
    passkeys_blueprint,
    password_reset_blueprint,
    progress_blueprint,
    question_lists_blueprint,
    quotas_blueprint,
    recommendations_blueprint,
    sessions_blueprint,
)

# Celery beat schedules by task name, in UTC.
TASK_SCHEDULES = {
    delete_delivered_messages.name: crontab(hour=9, minute=0),
    end_stale_replies.name: crontab(minute="*"),
    import_news_feeds.name: crontab(minute=7),
    summarize_news.name: crontab(minute="*/5"),
    refresh_google_subscriptions.name: crontab(hour=8, minute=0),
}


def register_modules(app: APIFlask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in (content_commands, insight_commands, source_commands):
        app.cli.add_command(command_group)
    configure_mail(app)
    register_socket_authentication()
    register_goal_tracking(app)
    request_authenticated.connect(reopen_expired_areas)
    passed_areas_changed.connect(record_reopened_achievements)
