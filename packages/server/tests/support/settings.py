"""The settings of an application under test."""

from clearway.config import Settings


def create_test_settings(database_url, data_directory):
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        jwt_secret="a-test-secret-of-at-least-32-bytes",
        smtp_host="127.0.0.1",
        smtp_security="none",
        smtp_sender="clearway@example.com",
    )
