"""Random sequences of everything that changes a balance, checked against a model of it."""

from django.db.models import Sum

from hypothesis import HealthCheck, stateful
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from core.models import Ad
from core.services import jobs
from core.services.locks import lock_user
from core.tests.helpers import (
    build_project_payload,
    create_client,
    create_ready_ad,
    create_user_with_credits,
    get_balance,
    revoice_hook,
)
from core.tests.purchases.helpers import (
    build_pack,
    configure_stores,
    post_notification,
    post_transaction,
    sign_notification,
)

AD_CREDITS_BY_LENGTH_SEC = {15: 12, 30: 14, 60: 18}
TRANSACTION_IDS = st.sampled_from(["1", "2"])


class CreditMachine(stateful.RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.expected_balance = 60
        self.user = create_user_with_credits(60)
        self.client = create_client(self.user)
        self.is_refunded_by_transaction_id = {}

    def check_charge(self, response, price):
        if price > self.expected_balance:
            assert response.status_code == 402
        else:
            assert response.status_code < 300
            self.expected_balance -= price

    def find_queued_job(self):
        return self.user.jobs.filter(state="queued").order_by("created_at").last()

    def find_failed_ad(self):
        failed_ads = Ad.objects.filter(project__user=self.user, state="failed")
        return failed_ads.order_by("created_at").first()

    @stateful.rule(variant_count=st.integers(1, 5), length_sec=st.sampled_from([15, 30, 60]))
    def create_project(self, variant_count, length_sec):
        payload = build_project_payload(
            self.user, variant_count=variant_count, target_length_sec=length_sec
        )
        response = self.client.post("/api/v1/projects", payload)
        self.check_charge(response, variant_count * AD_CREDITS_BY_LENGTH_SEC[length_sec])

    @stateful.precondition(find_queued_job)
    @stateful.rule()
    def fail_job(self):
        job = self.find_queued_job()
        with lock_user(self.user.id):
            jobs.fail_job(job, "internal_error")
        self.expected_balance += job.credits_charged

    @stateful.precondition(find_failed_ad)
    @stateful.rule()
    def retry_ad(self):
        ad = self.find_failed_ad()
        response = self.client.post(f"/api/v1/ads/{ad.id}/retry")
        self.check_charge(response, AD_CREDITS_BY_LENGTH_SEC[ad.project.target_length_sec])

    @stateful.rule()
    def revoice_line(self):
        self.check_charge(revoice_hook(self.client, create_ready_ad(self.user), "New words."), 1)

    @stateful.rule()
    def request_caption(self):
        ad = create_ready_ad(self.user)
        self.check_charge(self.client.post(f"/api/v1/ads/{ad.id}/caption"), 1)

    @stateful.rule(transaction_id=TRANSACTION_IDS)
    def purchase_pack(self, transaction_id):
        post_transaction(self.client, self.build_transaction(transaction_id))
        if transaction_id not in self.is_refunded_by_transaction_id:
            self.is_refunded_by_transaction_id[transaction_id] = False
            self.expected_balance += 100

    @stateful.rule(transaction_id=TRANSACTION_IDS)
    def refund_pack(self, transaction_id):
        post_notification(sign_notification("REFUND", self.build_transaction(transaction_id)))
        if self.is_refunded_by_transaction_id.get(transaction_id) is False:
            self.expected_balance = max(0, self.expected_balance - 100)
        self.is_refunded_by_transaction_id[transaction_id] = True

    def build_transaction(self, transaction_id):
        return build_pack(self.user, transactionId=f"{self.user.id}-{transaction_id}")

    @stateful.invariant()
    def check_balance(self):
        ledger_sum = self.user.ledger_entries.aggregate(total=Sum("delta"))["total"]
        assert get_balance(self.user) == ledger_sum == self.expected_balance >= 0


def test_balance_equals_the_ledger_sum_and_is_never_negative(settings):
    configure_stores(settings)

    stateful.run_state_machine_as_test(
        CreditMachine,
        settings=hypothesis_settings(
            max_examples=10,
            stateful_step_count=25,
            derandomize=True,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
