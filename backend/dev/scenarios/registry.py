"""Lists the scenarios and prepares what they require. Each can be repeated for one user."""

from flask import Flask

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.mail_outbox import MailOutbox
from dev.scenarios import accounts, assistant, goals, practice, records
from dev.scenarios.client import ScenarioClient
from longeron.dependencies import Dependencies
from longeron.modules.billing.receipts import Store

SCENARIOS = (
    accounts.use_account_settings,
    accounts.use_password,
    accounts.reset_password,
    accounts.use_passkey,
    accounts.create_accounts,
    accounts.purchase_premium,
    practice.use_question_bank,
    practice.practice_online,
    practice.practice_offline,
    practice.take_diagnostic,
    goals.use_own_goal,
    goals.use_recommendation,
    records.use_experience_log,
    records.use_checklist,
    records.use_test_result,
    assistant.use_assistant,
    assistant.read_insights,
)


def create_scenario_dependencies() -> Dependencies:
    return Dependencies(
        language_model=None,
        mail_sender=MailOutbox(),
        receipt_verifiers={Store.APPLE: FakeReceiptVerifier()},
    )


def create_premium_client(app: Flask) -> ScenarioClient:
    client = ScenarioClient(app)
    client.sign_up()
    accounts.purchase_premium(client)
    return client
