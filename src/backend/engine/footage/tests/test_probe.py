import pytest

from engine.errors import EngineError
from engine.footage.probe import probe_clip
from engine.footage.tests.builders import ROTATE_90, set_display_matrix
from engine.footage.types import ClipProbe
from engine.tests.media import build_photo, build_tone, build_video, run_ffmpeg


def get_error_code(path):
    with pytest.raises(EngineError) as error:
        probe_clip(path)
    return error.value.code


def test_probe_reports_duration_size_and_audio(tmp_path):
    path = build_video(tmp_path / "clip.mp4", tone_hz=440)

    assert probe_clip(path) == ClipProbe(duration_ms=2000, width=180, height=320, has_audio=True)


def test_rotated_clip_reports_its_upright_size(tmp_path):
    path = set_display_matrix(build_video(tmp_path / "clip.mp4", size=(320, 180)), ROTATE_90)

    probe = probe_clip(path)

    assert (probe.width, probe.height) == (180, 320)


def test_non_square_pixels_widen_the_reported_size(tmp_path):
    path = build_video(tmp_path / "clip.mp4", video_filter="setsar=2")

    assert probe_clip(path).width == 360


def test_pixel_aspect_ratio_that_inflates_the_frame_past_8k_is_refused(tmp_path):
    path = build_video(
        tmp_path / "clip.mp4", size=(640, 640), frame_rate=2, video_filter="setsar=100"
    )

    assert get_error_code(path) == "not_video"


def test_duration_comes_from_packets_when_the_container_has_none(tmp_path):
    path = build_video(tmp_path / "clip.mkv", frame_rate=25, output_options=("-live", "1"))

    assert probe_clip(path).duration_ms == 2000


def test_audio_that_outlasts_the_picture_does_not_count(tmp_path):
    video_path = build_video(tmp_path / "video.mp4")
    tone_path = build_tone(tmp_path / "tone.wav", duration_sec=5)
    run_ffmpeg("-i", video_path, "-i", tone_path, "-c:v", "copy", tmp_path / "clip.mp4")

    assert probe_clip(tmp_path / "clip.mp4").duration_ms == 2000


@pytest.mark.parametrize(("duration_sec", "expected_ms"), [(1, 1000), (180, 180_000)])
def test_durations_at_the_limits_are_accepted(tmp_path, duration_sec, expected_ms):
    path = build_video(
        tmp_path / "clip.mp4", duration_sec=duration_sec, size=(32, 32), frame_rate=5
    )

    assert probe_clip(path).duration_ms == expected_ms


@pytest.mark.parametrize(("duration_sec", "code"), [(0.8, "too_short"), (180.2, "too_long")])
def test_durations_past_the_limits_are_refused(tmp_path, duration_sec, code):
    path = build_video(
        tmp_path / "clip.mp4", duration_sec=duration_sec, size=(32, 32), frame_rate=5
    )

    assert get_error_code(path) == code


@pytest.mark.parametrize(
    ("name", "options"),
    [("index-last.mp4", ()), ("index-first.mp4", ("-movflags", "+faststart")), ("clip.mkv", ())],
)
def test_truncated_file_is_refused(tmp_path, name, options):
    path = build_video(tmp_path / name, duration_sec=4, output_options=options)
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])

    assert get_error_code(path) == "not_video"


def test_renamed_photo_is_refused(tmp_path):
    assert get_error_code(build_photo(tmp_path / "photo.mp4")) == "not_video"


def test_refusal_does_not_name_the_file_path(tmp_path):
    (tmp_path / "clip.mp4").write_text("plain text")

    with pytest.raises(EngineError) as raised:
        probe_clip(tmp_path / "clip.mp4")

    assert "clip.mp4" not in raised.value.message


def test_audio_with_cover_art_is_refused(tmp_path):
    inputs = ("-i", build_tone(tmp_path / "tone.wav"), "-i", build_photo(tmp_path / "cover.jpg"))
    run_ffmpeg(*inputs, "-c:v", "copy", "-disposition:v", "attached_pic", tmp_path / "song.mp4")

    assert get_error_code(tmp_path / "song.mp4") == "not_video"


@pytest.mark.parametrize(
    "content",
    [
        "",
        "ffconcat version 1.0\nfile other.mp4\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.mp4\n#EXT-X-ENDLIST\n",
    ],
)
def test_empty_file_and_playlists_are_refused(tmp_path, content):
    build_video(tmp_path / "other.mp4")
    (tmp_path / "clip.mp4").write_text(content)

    assert get_error_code(tmp_path / "clip.mp4") == "not_video"
