from core.tests.helpers import start_project


def test_ledger_describes_a_charge_and_its_refunds_after_the_project_is_deleted(user, client):
    project = start_project(user, variant_count=2)
    client.delete(f"/api/v1/projects/{project.id}")

    entries = client.get("/api/v1/credits/ledger").json()["results"]

    names = ("reason", "delta", "job_kind", "item_count", "product_name")
    assert [tuple(entry[name] for name in names) for entry in entries] == [
        ("refund", 12, "generate", 1, "Trail Bottle"),
        ("refund", 12, "generate", 1, "Trail Bottle"),
        ("generate", -24, "generate", 2, "Trail Bottle"),
        ("purchase", 100, None, 1, None),
    ]
