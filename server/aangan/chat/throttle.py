BURST_SECONDS = 5


class FrameThrottle:
    """A token bucket. Excess frames are delayed, not refused, so they keep their order."""

    def __init__(self, frames_per_second: int, now: float) -> None:
        self.frames_per_second = frames_per_second
        self.capacity = frames_per_second * BURST_SECONDS
        self.token_count = float(self.capacity)
        self.updated_at = now

    def consume_token(self, now: float) -> float:
        """Return the number of seconds by which to delay a frame that arrived at `now`."""
        refill = (now - self.updated_at) * self.frames_per_second
        self.token_count = min(self.capacity, self.token_count + refill) - 1
        self.updated_at = now
        return max(0, -self.token_count / self.frames_per_second)
