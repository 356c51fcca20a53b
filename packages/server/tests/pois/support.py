"""Reads the response of a price import."""


def get_counts(response):
    summary = response.raise_for_status().json()
    return summary["importedCount"], summary["unchangedCount"], summary["skippedCount"]


def list_problem_codes(response):
    return [detail["code"] for detail in response.json()["details"]]
