"""Pictures and container changes for footage tests."""

import struct

import cv2
import numpy as np

from engine.footage.ingest import ingest_clip
from engine.tests.media import build_clip_source, build_video_from_frames

# The a, b, c and d of an MP4 display matrix.
ROTATE_90 = (0, 1, -1, 0)
ROTATE_180 = (-1, 0, 0, -1)
ROTATE_270 = (0, -1, 1, 0)
MIRROR = (-1, 0, 0, 1)
TRANSPOSE = (0, 1, 1, 0)


def set_display_matrix(path, matrix):
    """Overwrite the matrix in the first track header, as a phone writes it."""
    a, b, c, d = (value << 16 for value in matrix)
    content = bytearray(path.read_bytes())
    struct.pack_into(">5i", content, content.index(b"tkhd") + 44, a, b, 0, c, d)
    path.write_bytes(content)
    return path


def draw_texture(width=180, height=320, seed=0):
    """Return a greyscale picture of sharp random squares."""
    cells = np.random.default_rng(seed).integers(30, 226, (height // 20, width // 20), np.uint8)
    return cv2.resize(cells, (width, height), interpolation=cv2.INTER_NEAREST)


def draw_product(frame_size, center_x, product_size):
    """Return a plain RGB frame with a red patterned rectangle at half height."""
    (frame_width, frame_height), (width, height) = frame_size, product_size
    frame = np.full((frame_height, frame_width, 3), 150, np.uint8)
    left, top = round(center_x * frame_width - width / 2), (frame_height - height) // 2
    frame[top : top + height, left : left + width] = (220, 0, 40)
    frame[top : top + height, left : left + width, 1] = draw_texture(width, height)
    return frame


def ingest_frames(directory, frames, **options):
    path = build_video_from_frames(directory / "clip.mp4", frames, **options)
    return ingest_clip(build_clip_source(path), directory)


def analyze_frames(directory, frames, **options):
    return ingest_frames(directory, frames, **options).analysis
