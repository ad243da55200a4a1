"""The text of voice previews, and the texts and limits of voice enrolment."""

PREVIEW_TEXT = "Looking for something new? Take a closer look. This is how your ads will sound."

CONSENT_PHRASE = "This is my own voice, and I give permission to make a copy of it for my videos."

# Contains every phoneme of American English. It takes 35 s at 200 words a minute and 54 s at 130.
ENROLMENT_PASSAGE = (
    "Good morning, and welcome to my little shop. "
    "Each day I choose a few things that are a real pleasure to use. "
    "There are yellow mugs, soft beige towels, wooden toys and jars of fresh orange jam. "
    "I check every edge, wrap each gift in thick paper, and tie it with a bright blue ribbon. "
    "Would you like to see how it all works? "
    "Just point at the one you enjoy, and I will show you around. "
    "Some people visit on Thursday, while others order from home at night. "
    "Large or small, your parcel should reach you within a week. "
    "Thank you for watching, and have a very happy afternoon."
)

MIN_CONSENT_DURATION_MS = 2_000
MAX_CONSENT_DURATION_MS = 20_000
MIN_SAMPLE_DURATION_MS = 30_000
MAX_SAMPLE_DURATION_MS = 60_000
