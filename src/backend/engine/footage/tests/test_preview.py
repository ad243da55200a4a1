import av

from engine.footage.preview import create_preview
from engine.footage.probe import probe_clip
from engine.footage.tests.builders import ROTATE_90, set_display_matrix
from engine.footage.types import ClipProbe
from engine.tests.media import build_video


def build_preview(path):
    output_path = path.with_name("preview.mp4")
    create_preview(path, probe_clip(path), output_path)
    return output_path


def test_preview_is_upright_and_phone_size(tmp_path):
    path = build_video(
        tmp_path / "clip.mp4", duration_sec=1, size=(1280, 720), color="red", tone_hz=440
    )

    preview_path = build_preview(set_display_matrix(path, ROTATE_90))

    assert probe_clip(preview_path) == ClipProbe(1000, width=540, height=960, has_audio=True)


def test_preview_has_a_keyframe_every_ten_frames(tmp_path):
    preview_path = build_preview(build_video(tmp_path / "clip.mp4", duration_sec=1))

    with av.open(str(preview_path)) as container:
        frames = list(container.decode(video=0))
    assert [index for index, frame in enumerate(frames) if frame.key_frame] == [0, 10, 20]


def test_preview_drops_the_recording_location(tmp_path):
    path = build_video(
        tmp_path / "clip.mp4", output_options=("-metadata", "location=+48.85+002.29/")
    )

    with av.open(str(build_preview(path))) as container:
        assert "location" not in container.metadata
