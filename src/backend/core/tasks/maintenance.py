"""Recovery and clean-up tasks."""

from celery.signals import task_postrun

from core.services import account_deletion, deletions, idempotency, recovery, sign_in_codes, uploads
from core.storage import scratch
from hookline.celery import app


@app.task
def recover_lost_work() -> None:
    recovery.recover_lost_work()


@app.task
def delete_expired_data() -> None:
    sign_in_codes.delete_expired_codes()
    idempotency.delete_expired_records()
    uploads.delete_abandoned_uploads()
    deletions.delete_due_files()
    account_deletion.revoke_apple_tokens()


@app.task
def delete_due_files() -> None:
    deletions.delete_due_files()


@app.task
def revoke_apple_tokens() -> None:
    account_deletion.revoke_apple_tokens()


@task_postrun.connect
def prune_scratch_directory(**kwargs: object) -> None:
    """Runs after tasks on every worker, because a scheduled task would reach only one host."""
    if scratch.is_pruning_due():
        scratch.prune_scratch_directory()
        account_deletion.delete_copies_of_deleted_users()
