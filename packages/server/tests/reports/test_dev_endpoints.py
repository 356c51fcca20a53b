import pytest
from fastapi.testclient import TestClient

from dev import seed_community
from dev.mail import MailSink, create_mail_router
from tests.support.reports import MONTEVIDEO


@pytest.fixture
def create_dev_client(client):
    client.app.include_router(seed_community.router)
    client.app.include_router(create_mail_router(MailSink(port=0)))
    return lambda client_host: TestClient(client.app, client=(client_host, 50000))


def test_seeding_twice_creates_each_sample_once(runtime, report_api, clock):
    seed_community.seed_reports(runtime)
    clock.advance(minutes=2)

    seed_community.seed_reports(runtime)

    assert len(report_api.list_ids()) == len(seed_community.SAMPLE_REPORTS)


def test_each_dev_report_comes_from_another_driver(create_dev_client):
    dev_client = create_dev_client("127.0.0.1")
    body = {"type": "closure", "headingDeg": 90} | MONTEVIDEO
    dev_client.post("/dev/reports", json=body)

    assert dev_client.post("/dev/reports", json=body).json()["reporterCount"] == 2


@pytest.mark.parametrize(("client_host", "expected_status"), [("::1", 200), ("192.0.2.1", 404)])
def test_the_mailbox_answers_only_loopback_clients(create_dev_client, client_host, expected_status):
    assert create_dev_client(client_host).get("/dev/mailbox").status_code == expected_status
