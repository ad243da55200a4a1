import pytest

from core.tests.helpers import get_balance, start_project
from engine.errors import EngineError

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def test_five_ads_become_ready(user, worker):
    project = start_project(user, variant_count=5)

    worker.run_all()

    assert [ad.state for ad in project.ads.all()] == ["ready"] * 5


def test_five_ads_have_different_hooks(user, worker):
    project = start_project(user, variant_count=5)

    worker.run_all("default")

    assert len({ad.hook for ad in project.ads.all()}) == 5


def test_new_ad_is_not_outdated(user, worker):
    project = start_project(user)

    worker.run_all()

    assert project.ads.get().is_render_outdated is False


def test_first_ad_renders_before_the_others_are_voiced(user, worker):
    project = start_project(user, variant_count=2)

    worker.run_next("default")
    worker.run_all("render")

    assert [ad.state for ad in project.ads.all()] == ["ready", "queued"]


def test_second_project_of_a_product_avoids_used_hooks(user, worker):
    start_project(user, variant_count=3)
    start_project(user, clip=user.clips.get(), variant_count=3)

    worker.run_all("default")

    assert len(set(user.projects.values_list("ads__hook", flat=True))) == 6


def test_script_uses_the_product_as_it_was_at_the_charge(user, worker, renderer):
    start_project(user).product.save_fields(price_text="$99")

    worker.run_all()

    assert "$29" in renderer.call_args.args[0].segments[-1].overlay_text


def test_project_without_subtitles_renders_none(user, worker, renderer):
    start_project(user, include_subtitles=False)

    worker.run_all()

    assert renderer.call_args.args[0].subtitle_style is None


def test_progress_never_decreases(user, worker, renderer):
    project = start_project(user)
    percentages = []

    def report_progress(timeline, on_progress):
        for fraction in (0, 0.5, 0.25, 1):
            on_progress(fraction)
            percentages.append(project.ads.get().progress_percent)

    renderer.side_effect = report_progress

    worker.run_all()

    assert percentages == [12, 55, 55, 99]


def test_failed_ad_is_refunded_its_share(user, worker, renderer):
    renderer.side_effect = [EngineError("render_failed", "encoder failed"), None]
    project = start_project(user, variant_count=2)

    worker.run_all()

    outcomes = list(project.ads.values_list("state", "error_code", "refunded_credits"))
    assert outcomes == [("failed", "render_failed", 12), ("ready", None, 0)]
    assert get_balance(user) == 88


def test_transient_error_is_retried(user, worker, renderer):
    renderer.side_effect = [OSError("storage is unreachable"), None]
    project = start_project(user)

    worker.run_all()

    assert project.ads.get().state == "ready"


def test_persistent_error_fails_after_three_attempts(user, worker, renderer):
    renderer.side_effect = OSError("no space left on device")
    project = start_project(user)

    worker.run_all()

    assert (renderer.call_count, project.ads.get().error_code) == (3, "internal_error")


def test_encoder_error_from_a_full_disk_is_retried(user, worker, renderer):
    error = EngineError("render_failed", "encoder failed")
    error.__cause__ = OSError("no space left on device")
    renderer.side_effect = [error, None]
    project = start_project(user)

    worker.run_all()

    assert project.ads.get().state == "ready"


def test_stalled_render_is_retried(user, worker, renderer):
    renderer.side_effect = [EngineError("render_stalled", "no progress"), None]
    project = start_project(user)

    worker.run_all()

    assert project.ads.get().state == "ready"
