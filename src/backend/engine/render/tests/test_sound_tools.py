"""Each editor tool that changes the sound, measured in the rendered file."""

import numpy as np
import pytest

from engine.render.tests.measurements import find_pitch_hz, measure_tone_db
from engine.tests.media import read_audio
from engine.timeline.tests.builders import build_line, build_segment

CLIP_HZ = 1000
TAKE_HZ = 300


def test_original_sound_is_silent_unless_kept(render_segments, ad_path):
    render_segments(build_segment(keep_original_sound=False))

    assert not read_audio(ad_path).any()


def test_kept_sound_of_a_clip_without_audio_is_silence(render_segments, ad_path):
    render_segments(build_segment(clip_id="counter", keep_original_sound=True))

    assert not read_audio(ad_path).any()


@pytest.mark.parametrize(("speed", "out_ms"), [(0.5, 250), (1, 500), (2, 1000)])
def test_original_sound_keeps_its_pitch_at_any_speed(render_segments, ad_path, speed, out_ms):
    render_segments(build_segment(out_ms=out_ms, speed=speed, keep_original_sound=True))

    assert find_pitch_hz(read_audio(ad_path)) == pytest.approx(1000, abs=5)


def test_original_sound_is_ducked_under_the_voice(render_segments, ad_path):
    segment = build_segment(out_ms=1000, keep_original_sound=True)

    render_segments(segment, voice_lines=(build_line(),))

    samples = read_audio(ad_path)
    ducking_db = measure_tone_db(samples, CLIP_HZ, 0.2) - measure_tone_db(samples, CLIP_HZ, 0.85)
    assert ducking_db == pytest.approx(-10, abs=1)


def test_voiceover_waits_for_a_talking_segment(render_segments, ad_path):
    talking = build_segment(keep_original_sound=True, is_talking=True)

    render_segments(talking, build_segment(id="second"), voice_lines=(build_line(),))

    samples = read_audio(ad_path)
    assert (find_pitch_hz(samples[:24_000]), find_pitch_hz(samples[24_000:48_000])) == (1000, 300)


def test_talking_segment_is_as_loud_as_the_voiceover(render_segments, ad_path):
    talking = build_segment(keep_original_sound=True, is_talking=True)

    render_segments(talking, build_segment(id="second"), voice_lines=(build_line(),))

    samples = read_audio(ad_path)
    voice_db = measure_tone_db(samples, TAKE_HZ, 0.6)
    assert measure_tone_db(samples, CLIP_HZ, 0.2) == pytest.approx(voice_db, abs=1.5)


def test_muted_voiceover_leaves_only_the_original_sound(render_segments, ad_path):
    segment = build_segment(keep_original_sound=True)

    render_segments(segment, voice_lines=(build_line(),), is_voiceover_muted=True)

    samples = read_audio(ad_path)
    assert measure_tone_db(samples, TAKE_HZ, 0.2) < -60
    assert measure_tone_db(samples, CLIP_HZ, 0.2) > -20


def test_new_take_replaces_the_cached_one(render_segments, ad_path):
    render_segments(build_segment(), voice_lines=(build_line(take_id="take"),))

    render_segments(build_segment(), voice_lines=(build_line(take_id="retake"),))

    assert find_pitch_hz(read_audio(ad_path)) == pytest.approx(500, abs=5)


def test_line_starts_on_the_first_frame_of_its_segment(render_segments, ad_path):
    segments = [build_segment(id=str(index)) for index in range(24)]

    render_segments(*segments, voice_lines=(build_line(segment_id="23"),))

    onset_sec = np.argmax(np.abs(read_audio(ad_path)) > 0.02) / 48_000
    assert onset_sec == pytest.approx(11.5, abs=0.005)


def test_cut_does_not_click(render_segments, ad_path):
    # 16 frames end a third of the way through a period of the tone, near its peak.
    render_segments(build_segment(out_ms=533, keep_original_sound=True), build_segment(id="second"))

    steps = np.abs(np.diff(read_audio(ad_path)))
    assert steps.max() < 1.2 * steps[9600:14_400].max()


def test_split_does_not_interrupt_the_original_sound(render_segments, ad_path):
    first = build_segment(keep_original_sound=True)
    second = build_segment(id="second", in_ms=500, out_ms=1000, keep_original_sound=True)

    render_segments(first, second)

    period_peaks = read_audio(ad_path)[19_200:28_800].reshape(-1, 48).max(axis=1)
    assert period_peaks.min() > 0.9 * period_peaks.max()
