"""Makes a large account, for trying long lists."""

from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError

from core.models import User
from core.storage.scratch import create_scratch_directory
from dev.sample_account import Sample, fill_account

SAMPLE_DIRECTORY = Path(__file__).resolve().parents[4] / "mobile" / "dev" / "samples"


class Command(BaseCommand):
    help = "Add finished projects and clips to each account, creating the account if it is absent."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("emails", nargs="+", type=str.lower)
        parser.add_argument("--project-count", type=int, default=1000)
        parser.add_argument("--clip-count", type=int, default=2000)

    def handle(self, *args: Any, **options: Any) -> None:
        project_count, clip_count = options["project_count"], options["clip_count"]
        if min(project_count, clip_count) < 1:
            raise CommandError("--project-count and --clip-count must be at least 1.")
        paths = sorted(SAMPLE_DIRECTORY.glob("*.mp4"))[:clip_count]
        with create_scratch_directory() as directory:
            samples = [Sample(path, directory / path.stem) for path in paths]
            for email in options["emails"]:
                user, _ = User.objects.get_or_create(email=email)
                fill_account(user, samples, project_count, clip_count)
                self.stdout.write(f"{email}: added {project_count} projects, {clip_count} clips.")
