"""Measurements of rendered pictures and sound."""

import re
import subprocess

import av
import cv2
import numpy as np

from engine.tests.media import read_counter

SAMPLE_RATE = 48_000
ACCENT_RGB = (0xD6, 0xFF, 0x3D)
DARK_RGB = (0x13, 0x13, 0x15)
WHITE_RGB = (0xFF, 0xFF, 0xFF)


def build_sine(frequency_hz, duration_sec, amplitude):
    times = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    return (amplitude * np.sin(2 * np.pi * frequency_hz * times)).astype(np.float32)


def read_counters(path):
    """Return the source frame index that each frame shows."""
    with av.open(path) as container:
        return [read_counter(frame.to_ndarray()[:1920, :8]) for frame in container.decode(video=0)]


def find_bounds(mask):
    """Return the left, top, right and bottom edges of the set pixels."""
    x, y, width, height = cv2.boundingRect(mask.astype(np.uint8))
    return x, y, x + width, y + height


def find_marker(frame):
    """Return the horizontal centre and the width of the white marker."""
    left, _, right, _ = find_bounds(frame[..., 1] > 148)
    return (left + right) / 2, right - left


def find_text_mask(frame):
    """Return the pixels that differ from the grey clip."""
    return cv2.inRange(frame, (104,) * 3, (152,) * 3) == 0


def find_color_mask(frame, rgb):
    return cv2.inRange(frame, np.subtract(rgb, 12), np.add(rgb, 12)) > 0


def find_pitch_hz(samples):
    return np.fft.rfftfreq(len(samples), 1 / SAMPLE_RATE)[np.abs(np.fft.rfft(samples)).argmax()]


def measure_tone_db(samples, frequency_hz, start_sec):
    """Return the level of one frequency during the 100 ms from `start_sec`."""
    window = samples[round(start_sec * SAMPLE_RATE) :][: SAMPLE_RATE // 10]
    amplitude = 2 * np.abs(np.fft.rfft(window)[frequency_hz // 10]) / len(window)
    return 20 * np.log10(amplitude + 1e-9)


def measure_levels(path):
    """Return the loudness in LUFS and the true peak in dBTP, as the ffmpeg program reads them."""
    command = ["ffmpeg", "-nostdin", "-i", path, "-af", "ebur128=peak=true", "-f", "null", "-"]
    log = subprocess.run(command, capture_output=True, text=True, check=True).stderr
    summary = log.rpartition("Summary:")[2]
    return tuple(float(value) for value in re.findall(r"(?:I|Peak):\s+(\S+)", summary))
