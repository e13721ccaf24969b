import pytest

from tests.support.assistant import Chat


@pytest.fixture
def chat(user):
    return Chat(user)
