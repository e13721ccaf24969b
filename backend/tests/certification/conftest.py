import pytest


@pytest.fixture
def user(set_time, create_user):
    """A user in Chicago on 2027-01-09."""
    set_time("2027-01-09T12:00:00-06:00")
    return create_user()
