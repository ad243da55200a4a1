"""Runs cases.json, which the app's tests run too."""

import json
from dataclasses import asdict
from pathlib import Path

import pytest
from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python

from engine.timeline.arithmetic import compute_duration_ms, count_segment_frames, schedule_lines
from engine.timeline.issues import find_timeline_issues
from engine.timeline.motion import MOTION_KEYFRAMES, compute_crop
from engine.timeline.styles import END_CARD_STYLE, SAFE_AREA, TEXT_BOXES, TEXT_STYLES
from engine.timeline.subtitles import schedule_cues
from engine.timeline.tests.builders import build_segment
from engine.timeline.text_layout import build_overlay_blocks, get_subtitle_position
from engine.timeline.types import Segment, Timeline

CASES = json.loads((Path(__file__).parent.parent / "cases.json").read_text())
parse_timeline = TypeAdapter(Timeline).validate_python


def parametrize_cases(section):
    return pytest.mark.parametrize("case", CASES[section], ids=lambda case: case["name"])


def test_config_of_the_cases_is_current():
    config = {
        "motion_keyframes": MOTION_KEYFRAMES,
        "text_styles": TEXT_STYLES,
        "end_card_style": END_CARD_STYLE,
        "text_boxes": TEXT_BOXES,
        "safe_area": SAFE_AREA,
    }

    assert to_jsonable_python(config) == CASES["config"]


@parametrize_cases("timelines")
def test_segment_frame_counts_match_the_case(case):
    timeline = parse_timeline(case["timeline"])

    frame_counts = [count_segment_frames(segment) for segment in timeline.segments]

    assert frame_counts == case["expected"]["segment_frame_counts"]


@parametrize_cases("timelines")
def test_duration_matches_the_case(case):
    duration_ms = compute_duration_ms(parse_timeline(case["timeline"]))

    assert duration_ms == case["expected"]["duration_ms"]


@parametrize_cases("timelines")
def test_line_schedule_matches_the_case(case):
    lines = schedule_lines(parse_timeline(case["timeline"]))

    assert [
        {"id": item.line.id, "start_frame": item.start_frame, "end_frame": item.end_frame}
        for item in lines
    ] == case["expected"]["lines"]


@parametrize_cases("timelines")
def test_visible_cues_match_the_case(case):
    cues = schedule_cues(parse_timeline(case["timeline"]))

    assert to_jsonable_python(cues) == case["expected"]["cues"]


@parametrize_cases("timelines")
def test_issues_match_the_case(case):
    timeline = parse_timeline(case["timeline"])

    issues = find_timeline_issues(timeline, case["target_length_sec"], case["clip_durations_ms"])

    assert to_jsonable_python(issues) == case["expected"]["issues"]


@parametrize_cases("crops")
def test_crop_matches_the_case(case):
    aspect_ratio = case["clip_width"] / case["clip_height"]

    crop = compute_crop(Segment(**case["segment"]), aspect_ratio, case["progress"])

    assert asdict(crop) == pytest.approx(case["expected"], abs=1e-6)


@parametrize_cases("overlays")
def test_overlay_blocks_match_the_case(case):
    segment = Segment(**case["segment"])
    timeline = Timeline((segment,) if case["is_last_segment"] else (segment, build_segment()))

    blocks = build_overlay_blocks(timeline, segment)

    assert [
        {
            "text": block.text,
            "font_size": round(block.style.font_size * block.scale, 2),
            "background_color": block.style.background_color,
        }
        for block in blocks
    ] == case["expected"]["blocks"]


@parametrize_cases("overlays")
def test_subtitle_position_matches_the_case(case):
    position = get_subtitle_position(Segment(**case["segment"]))

    assert position == case["expected"]["subtitle_position"]
