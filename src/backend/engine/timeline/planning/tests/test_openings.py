from engine.timeline.planning.tests.builders import build_clip, build_clips, plan_ad, plan_variants


def list_openings(timelines):
    return [timeline.segments[0] for timeline in timelines]


def test_with_as_many_clips_as_ads_each_opens_on_its_own_clip():
    openings = list_openings(plan_variants(build_clips(5), variant_count=5))

    assert len({segment.clip_id for segment in openings}) == 5


def test_with_one_clip_ads_differ_in_in_point_and_motion_preset():
    openings = list_openings(plan_variants(build_clips(1), variant_count=4))

    assert len({segment.in_ms // 1000 for segment in openings}) == 4
    assert len({segment.motion_preset for segment in openings}) == 4


def test_ads_that_share_an_opening_clip_differ_in_in_point_and_motion_preset():
    openings = list_openings(plan_variants(build_clips(3), variant_count=5))

    assert len({(segment.clip_id, segment.in_ms) for segment in openings}) == 5
    assert len({(segment.clip_id, segment.motion_preset) for segment in openings}) == 5


def test_hook_gets_the_range_with_action():
    clip = build_clip(get_measurements=lambda time_ms: {"motion": float(9000 <= time_ms < 12_000)})

    opening = plan_ad([clip]).segments[0]

    assert 9000 <= opening.in_ms < opening.out_ms <= 12_000


def test_planning_again_gives_equal_timelines():
    assert plan_variants(build_clips(3), seed=7) == plan_variants(build_clips(3), seed=7)


def test_ids_are_unique_across_variants():
    timelines = plan_variants(build_clips(2))

    ids = [item.id for timeline in timelines for item in timeline.segments + timeline.voice_lines]
    assert len(set(ids)) == len(ids)
