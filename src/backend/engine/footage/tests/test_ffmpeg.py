from pathlib import Path

import pytest

from engine.footage.ffmpeg import run_ffmpeg


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="needs /dev/full")
@pytest.mark.parametrize("duration_sec", [0.1, 10], ids=["last write", "earlier write"])
def test_write_to_a_full_disk_raises_os_error(duration_sec):
    noise_input = ("-f", "lavfi", "-i", f"anoisesrc=duration={duration_sec}")

    with pytest.raises(OSError, match="No space left on device"):
        run_ffmpeg(*noise_input, "-f", "flac", "/dev/full")
