import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engine.timeline.motion import MOTION_KEYFRAMES, compute_crop
from engine.timeline.tests.builders import build_segment

fractions = st.floats(0, 1)
segments = st.builds(
    build_segment,
    motion_preset=st.sampled_from(list(MOTION_KEYFRAMES)),
    zoom=st.floats(1, 1.5),
    focus_x=st.none() | fractions,
    focus_y=st.none() | fractions,
    follow_product=st.booleans(),
)


@settings(derandomize=True, deadline=None, database=None)
@given(segments, st.floats(0.2, 4), fractions)
def test_crop_stays_inside_the_frame(segment, aspect_ratio, progress):
    crop = compute_crop(segment, aspect_ratio, progress)

    assert min(crop.x, crop.y, 1 - crop.x - crop.width, 1 - crop.y - crop.height) >= -1e-9


@settings(derandomize=True, deadline=None, database=None)
@given(segments, st.floats(0.2, 4), fractions)
def test_crop_has_the_output_aspect_ratio(segment, aspect_ratio, progress):
    crop = compute_crop(segment, aspect_ratio, progress)

    assert aspect_ratio * crop.width / crop.height == pytest.approx(9 / 16)
