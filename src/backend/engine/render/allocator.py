"""Makes the process return freed frame buffers to the operating system."""

import ctypes
import platform
from functools import cache

# The parameter number in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 2 * 1024**2


@cache
def configure_allocator() -> None:
    """Fix glibc's mmap threshold below the size of a frame.

    By default the threshold grows to 32 MB, after which each codec thread's arena keeps the frames
    that it has freed: about 300 MB after a render of 4K footage.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
