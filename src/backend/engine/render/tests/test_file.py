"""The format of the finished file."""

import av
import pytest
import pyvips

from engine.render.thumbnail import create_thumbnail
from engine.timeline.tests.builders import build_segment

BT709 = 1


def read_header(path):
    return path.read_bytes().partition(b"mdat")[0]


def test_video_is_full_hd_portrait_high_profile_with_bt709_tags(render_segments, ad_path):
    render_segments(build_segment())

    with av.open(ad_path) as container:
        codec = container.streams.video[0].codec_context
        assert (codec.name, codec.profile, codec.pix_fmt) == ("h264", "High", "yuv420p")
        assert (codec.width, codec.height) == (1080, 1920)
        assert {codec.colorspace, codec.color_primaries, codec.color_trc} == {BT709}


def test_audio_is_stereo_aac_as_long_as_the_video(render_segments, ad_path):
    render_segments(build_segment())

    with av.open(ad_path) as container:
        stream = container.streams.audio[0]
        codec = stream.codec_context
        assert (codec.name, codec.profile, codec.channels, codec.rate) == ("aac", "LC", 2, 48_000)
        assert stream.duration * stream.time_base == pytest.approx(0.5, abs=0.022)


def test_frame_rate_is_constant_across_cuts(render_segments, ad_path):
    render_segments(build_segment(out_ms=533), build_segment(out_ms=850, speed=1.7))

    with av.open(ad_path) as container:
        times = [frame.time for frame in container.decode(video=0)]
    assert times == pytest.approx([index / 30 for index in range(31)])


def test_header_precedes_the_media_data(render_segments, ad_path):
    render_segments(build_segment())

    assert b"moov" in read_header(ad_path)


def test_header_has_no_edit_list(render_segments, ad_path):
    render_segments(build_segment())

    assert b"elst" not in read_header(ad_path)


def test_location_of_the_source_is_not_copied(render_segments, ad_path):
    render_segments(build_segment(keep_original_sound=True))

    with av.open(ad_path) as container:
        assert set(container.metadata) == {
            "major_brand",
            "minor_version",
            "compatible_brands",
            "encoder",
        }


def test_shortest_segments_of_pure_noise_stay_under_12_mbps(render_segments, ad_path):
    render_segments(build_segment(clip_id="noise"), build_segment(clip_id="noise"))

    assert ad_path.stat().st_size * 8 < 11_800_000


def test_original_is_unchanged(render_segments, sources):
    original_bytes = sources["clip"].get_path().read_bytes()

    render_segments(build_segment(keep_original_sound=True, overlay_text="Folds flat"))

    assert sources["clip"].get_path().read_bytes() == original_bytes


def test_thumbnail_is_the_first_frame_at_half_size(render_segments, ad_path, tmp_path):
    render_segments(build_segment(overlay_text="Trail Stool\n$39\nShop now"))

    create_thumbnail(ad_path, tmp_path / "thumbnail.jpg")

    pixels = pyvips.Image.jpegload(str(tmp_path / "thumbnail.jpg")).numpy()
    assert pixels.shape == (960, 540, 3)
    assert pixels[291, 270].tolist() == pytest.approx([0xD6, 0xFF, 0x3D], abs=12)
