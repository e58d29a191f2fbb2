import ctypes
import gc
import platform

# A parameter of glibc's mallopt(3).
M_MMAP_THRESHOLD = -3


def configure_memory() -> None:
    """Tune a web worker for large responses, such as snapshots and reports."""
    # The default of 700 allocations causes several full collections per response.
    gc.set_threshold(50_000)
    if platform.libc_ver()[0] == "glibc":
        # By default the threshold grows, and each request thread's arena keeps freed buffers.
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, 1024 * 1024)
