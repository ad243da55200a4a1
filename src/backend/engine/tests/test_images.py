import numpy as np
import pillow_heif
import pytest
import pyvips
from PIL import ExifTags, Image

from engine import images
from engine.errors import EngineError


@pytest.fixture
def heic_path(tmp_path):
    """A photo as a phone saves it: tiled, sideways and in Display P3. Its upper half is white."""
    pixels = np.zeros((128, 256, 3), np.uint8)
    pixels[:, :128] = 255
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    icc_profile = pyvips.Image.profile_load("p3")
    path = tmp_path / "upload"
    pillow_heif.from_bytes("RGB", (256, 128), pixels.tobytes()).save(
        path, exif=exif.tobytes(), icc_profile=icc_profile, tile_size=64
    )
    return path


def convert_and_load(path):
    images.convert_image(path, path.with_name("image.jpg"))
    return pyvips.Image.jpegload(str(path.with_name("image.jpg")))


def test_heic_photo_is_turned_upright(heic_path):
    image = convert_and_load(heic_path)

    assert (image.width, image.height) == (128, 256)
    assert image.crop(0, 0, 128, 120).min() > 240


def test_heic_photo_keeps_its_color_profile(heic_path):
    assert convert_and_load(heic_path).get("icc-profile-data") == pyvips.Image.profile_load("p3")


def test_heic_photo_loses_its_metadata(heic_path):
    assert "exif-data" not in convert_and_load(heic_path).get_fields()


def test_truncated_heic_photo_is_refused(heic_path):
    heic_path.write_bytes(heic_path.read_bytes()[:600])

    with pytest.raises(EngineError, match="not_image"):
        convert_and_load(heic_path)


def test_heic_photo_over_the_pixel_limit_is_refused(heic_path, monkeypatch):
    monkeypatch.setattr(images, "MAX_BUFFERED_PIXEL_COUNT", 1000)

    with pytest.raises(EngineError, match="too_large"):
        convert_and_load(heic_path)
