"""Convert decoded frames to upright, square-pixel, limited-range BT.709 yuv420p."""

from tempfile import NamedTemporaryFile

from av import VideoFrame
from av.filter import Graph

from engine.footage.color import build_lut, needs_lut
from engine.footage.types import ClipProbe

Size = tuple[int, int]
Filter = tuple[str, str | None]

# FFmpeg's AVCOL_SPC_UNSPECIFIED, for which PyAV has no name.
UNSPECIFIED_COLORSPACE = 2
ROTATION_FILTERS: dict[int, list[Filter]] = {
    0: [],
    90: [("transpose", "clock")],
    180: [("vflip", None), ("hflip", None)],
    270: [("transpose", "cclock")],
}
METADATA_FILTERS: list[Filter] = [
    ("setsar", "1"),
    ("setparams", "color_primaries=bt709:color_trc=bt709"),
    # Removes the display matrix and HDR metadata, which no longer apply.
    ("sidedata", "mode=delete"),
]


def fit_size(probe: ClipProbe, max_width: int, max_height: int) -> Size:
    """Return the clip's size reduced to fit inside the given size."""
    return scale_size(probe, min(max_width / probe.width, max_height / probe.height))


def scale_size(probe: ClipProbe, scale: float) -> Size:
    """Return the clip's size times `scale`, never upscaled, and even as 4:2:0 requires."""
    width, height = (
        max(2, round(length * min(1, scale)) // 2 * 2) for length in (probe.width, probe.height)
    )
    return width, height


class FrameConverter:
    """Converts the frames of one clip to `size`. An instance is not thread-safe."""

    def __init__(self, probe: ClipProbe, size: Size, thread_count: int = 1) -> None:
        self._probe = probe
        self._size = size
        self._thread_count = thread_count
        self._input_format: tuple[int, int, str] | None = None
        self._graph = Graph()

    def convert_frame(self, frame: VideoFrame) -> VideoFrame:
        # Browser and screen recordings can change resolution in mid-stream.
        input_format = (frame.width, frame.height, frame.format.name)
        if input_format != self._input_format:
            self._graph = self._build_graph(frame)
            self._input_format = input_format
        self._graph.vpush(frame)
        return self._graph.vpull()

    def _build_graph(self, frame: VideoFrame) -> Graph:
        graph = Graph()
        graph.threads = self._thread_count
        source = graph.add(
            "buffer",
            video_size=f"{frame.width}x{frame.height}",
            pix_fmt=frame.format.name,
            time_base="1/1000",
            colorspace=str(int(frame.colorspace)),
            range=str(int(frame.color_range)),
        )
        # The lut3d filter reads its file once, when it is added.
        with NamedTemporaryFile("w", suffix=".cube") as lut_file:
            lut_path = None
            if needs_lut(frame.color_trc, frame.color_primaries):
                lut_file.write(build_lut(frame.color_trc, frame.color_primaries))
                lut_file.flush()
                lut_path = lut_file.name
            filters = [*self._list_color_filters(frame, lut_path), *self._list_rotation_filters()]
            nodes = [graph.add(name, arguments) for name, arguments in filters + METADATA_FILTERS]
        graph.link_nodes(source, *nodes, graph.add("buffersink")).configure()
        return graph

    def _list_color_filters(self, frame: VideoFrame, lut_path: str | None) -> list[Filter]:
        """Scale first, so that the colour conversion handles the fewest pixels."""
        width, height = self._size[::-1] if self._probe.rotation_clockwise % 180 else self._size
        scaling = f"{width}:{height}:flags=bicubic:in_color_matrix={_get_color_matrix(frame)}"
        output_colors = "out_color_matrix=bt709:out_range=tv"
        if lut_path is None:
            return [("scale", f"{scaling}:{output_colors}"), ("format", "yuv420p")]
        return [
            ("scale", scaling),
            # The pixel format for which lut3d has SIMD code.
            ("format", "gbrp16le"),
            ("lut3d", f"file='{lut_path}'"),
            ("scale", output_colors),
            ("format", "yuv420p"),
        ]

    def _list_rotation_filters(self) -> list[Filter]:
        flips: list[Filter] = [("hflip", None)] if self._probe.is_mirrored else []
        return [*ROTATION_FILTERS[self._probe.rotation_clockwise], *flips]


def _get_color_matrix(frame: VideoFrame) -> str:
    """Treat untagged video as players do: BT.709 from 720p up, and BT.601 below."""
    if frame.colorspace != UNSPECIFIED_COLORSPACE:
        return "auto"
    return "bt709" if min(frame.width, frame.height) >= 720 else "bt601"
