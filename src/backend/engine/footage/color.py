"""3D lookup tables that map HDR and wide-gamut RGB to SDR BT.709.

They follow FFmpeg's `zscale=t=linear:npl=203` with `tonemap=mobius`, which PyAV's build lacks.
"""

from functools import cache

import numpy as np
from av.video.reformatter import ColorPrimaries, ColorTrc
from numpy.typing import NDArray

LUT_SIZE = 33
# ITU-R BT.2408: the HDR luminance that corresponds to SDR white.
REFERENCE_WHITE_NITS = 203
PEAK_NITS = 1000
# Linear values below this pass through the tone curve unchanged.
TONE_CURVE_KNEE = 0.3
DISPLAY_GAMMA = 2.4

HDR_TRANSFERS = frozenset({ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67})
BT2020_LUMA_WEIGHTS = (0.2627, 0.6780, 0.0593)
LINEAR_MATRICES_TO_BT709: dict[int, list[list[float]]] = {
    ColorPrimaries.BT2020: [
        [1.6605, -0.5876, -0.0728],
        [-0.1246, 1.1329, -0.0083],
        [-0.0182, -0.1006, 1.1187],
    ],
    # Display P3
    ColorPrimaries.SMPTE432: [
        [1.2249, -0.2249, 0.0],
        [-0.0421, 1.0421, 0.0],
        [-0.0196, -0.0786, 1.0983],
    ],
}

Colors = NDArray[np.float64]


def needs_lut(transfer: int, primaries: int) -> bool:
    return transfer in HDR_TRANSFERS or primaries in LINEAR_MATRICES_TO_BT709


@cache
def build_lut(transfer: int, primaries: int) -> str:
    """Return the table in the .cube format, in which red varies fastest."""
    signal = np.indices((LUT_SIZE,) * 3).reshape(3, -1).T[:, ::-1] / (LUT_SIZE - 1)
    matrix = np.array(LINEAR_MATRICES_TO_BT709.get(primaries, np.eye(3)))
    linear = np.maximum(_convert_to_linear(signal, transfer) @ matrix.T, 0)
    if transfer in HDR_TRANSFERS:
        linear = _compress_highlights(linear)
    colors = np.minimum(linear, 1) ** (1 / DISPLAY_GAMMA)
    rows = (f"{red:.4f} {green:.4f} {blue:.4f}\n" for red, green, blue in colors.tolist())
    return f"LUT_3D_SIZE {LUT_SIZE}\n{''.join(rows)}"


def _convert_to_linear(signal: Colors, transfer: int) -> Colors:
    """Return display light, where 1 is SDR white. The constants are those of ITU-R BT.2100."""
    if transfer == ColorTrc.SMPTE2084:
        power = signal ** (1 / 78.84375)
        ratio = np.maximum(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)
        return np.asarray(ratio ** (1 / 0.1593017578125) * 10_000 / REFERENCE_WHITE_NITS)
    if transfer == ColorTrc.ARIB_STD_B67:
        highlights = (np.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12
        scene_light = np.where(signal <= 0.5, signal**2 / 3, highlights)
        gain = (scene_light @ np.array(BT2020_LUMA_WEIGHTS))[:, None] ** 0.2
        return np.asarray(scene_light * gain * PEAK_NITS / REFERENCE_WHITE_NITS)
    return signal**DISPLAY_GAMMA


def _compress_highlights(linear: Colors) -> Colors:
    """Scale each colour so that PEAK_NITS reaches 1, keeping its hue and the slope at the knee."""
    brightest = np.maximum(linear.max(axis=1, keepdims=True), TONE_CURVE_KNEE)
    excess = brightest - TONE_CURVE_KNEE
    peak_excess = PEAK_NITS / REFERENCE_WHITE_NITS - TONE_CURVE_KNEE
    curvature = 1 / (1 - TONE_CURVE_KNEE) - 1 / peak_excess
    return np.asarray(linear * (TONE_CURVE_KNEE + excess / (1 + curvature * excess)) / brightest)
