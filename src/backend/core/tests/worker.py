"""Runs Celery tasks in the test's own thread."""

from dataclasses import dataclass

from hookline.celery import app


@dataclass(frozen=True)
class Message:
    task_name: str
    args: list
    queue: str


class InlineWorker:
    def __init__(self):
        self.messages = []

    def receive_task(self, name, args, queue, **options):
        self.messages.append(Message(name, args, queue))

    def is_queue_empty(self, queue):
        return all(message.queue != queue for message in self.messages)

    def run_next(self, *queues):
        """Run the oldest message of `queues`, or of any queue. Return False if there is none."""
        app.loader.import_default_modules()
        for message in self.messages:
            if not queues or message.queue in queues:
                self.messages.remove(message)
                app.tasks[message.task_name].run(*message.args)
                return True
        return False

    def run_all(self, *queues):
        while self.run_next(*queues):
            pass
