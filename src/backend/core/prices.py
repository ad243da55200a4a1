"""Credit prices. The app reads them from GET /config."""

WELCOME_CREDITS = 60
AD_BASE_CREDITS = 10
LENGTH_STEP_CREDITS = 2
LENGTH_STEP_SEC = 15
CLONED_VOICE_CREDITS = 2
REVOICE_CREDITS = 1
CAPTION_CREDITS = 1


def compute_ad_credits(target_length_sec: int, *, is_cloned_voice: bool) -> int:
    length_credits = LENGTH_STEP_CREDITS * target_length_sec // LENGTH_STEP_SEC
    return AD_BASE_CREDITS + length_credits + (CLONED_VOICE_CREDITS if is_cloned_voice else 0)
