# Angles for any product. Each phrase suits goods and services, in the singular and the plural.
# ../phrases.py describes the fields and placeholders.

problem_and_fix:
  focus:
    Never slips:
      \b(no|not|never|without|non|anti)\b|n't|free$|proof|resist|cancel
    Protects your desk:
      \b(stops?|keeps?|saves?|so you)\b|prevent|protect|\bfix
  hooks:
    - Still haven't found the right one?
    - Too many tabs open? Start here.
    - Tired of comparing options?
    - Still making do?
  intros:
    - Try $name.
    - Check out $name.
  opener: Here's why.
  closer: You could keep making do. Or you could try something else.
  calls_to_action:
    - Follow the link to get started.
  end_card: Find out more

three_reasons:
  min_fact_count: 3
  max_fact_count: 4
  hooks:
    - Need a reason? Here are three.
    - Three things you should know.
    - Three reasons to stop scrolling.
  intros:
    - Meet $name.
  closer: Which reason would be yours?
  is_closer_about_facts: true
  calls_to_action:
    - Pick your reason, and tap the link.
  end_card: Tap the link

close_up:
  focus:
    Stitched by hand:
      \bmade (of|from|in)|\bcut from|hand[- ]?(made|\w+ed\b)|by hand|stitch|\bsewn?\b|woven|weave|knit
    Solid oak:
      cotton|linen|wool|silk|leather|steel|brass|gold|silver|\boak|walnut|beech|wood|glass|stoneware
    Matte finish:
      finish|glaze|paint|texture|seams?\b|edges?\b|corners|notes of|origin|\d%
  hooks:
    - You almost scrolled past this.
    - Look closer. No, closer.
    - This is worth a second look.
  intros:
    - You're looking at $name.
  opener: Start with the details.
  closer: That's what you'd have missed by scrolling.
  is_closer_about_facts: true
  calls_to_action:
    - See every detail at the link.
  end_card: See the details

daily_routine:
  focus:
    Charges in 5 minutes:
      \b(day|daily|min|minutes?|seconds)\b|night|morning|charg|battery|^we're open
    Easy to clean:
      wash|clean|\bfits?\b|\bfold|pocket|eas(y|ily)|quick|\bslip|carry|portable|\bmade for
  hooks:
    - Try one new thing this week.
    - Make this week a little different.
    - Same week, every week?
  intros:
    - Start with $name.
  opener: Here's what counts from day to day.
  closer: Think about your week. Where would this fit in?
  calls_to_action:
    - Head to the link today.
  end_card: Take a look

value:
  focus:
    Includes a strap:
      includ|comes? with|\bpack\b|\bset of|^\d+ \w+ \w+s\b|servings|^free\b|for free
    Lasts for years:
      warranty|guarantee|for life|\blasts?\b|battery|per charge|reusable|refill|doubles as
  hooks:
    - Guess the price before we say it.
    - Can you guess the price?
    - What would you pay for this?
  intros:
    - We're talking about $name.
  opener: First, here's what your money buys.
  closer: Okay, lock in your guess.
  calls_to_action:
    - If that sounds fair, visit the link.
  end_card: Find out more

first_look:
  focus:
    Designed in Oslo:
      ^we |\bour\b|design|\bfirst\b|\bonly\b|origin|\bno two|inspired|patent
    Certified organic:
      certified|vegan|organic|recycl|compost
  hooks:
    - You'll want to save this one.
    - Be the friend who found it first.
    - Here's your find of the day.
  intros:
    - Say hello to $name.
    - Introducing $name.
  opener: Here's the story.
  closer: If a friend just came to mind, send them this.
  calls_to_action:
    - Tap the link to see more.
  end_card: Find out more

checklist:
  min_fact_count: 3
  max_fact_count: 6
  hooks:
    - Picky? Get your list out.
    - What's on your must-have list?
    - Got high standards? Keep them.
  intros:
    - Up next, $name.
  closer: How many of those were on your list?
  is_closer_about_facts: true
  calls_to_action:
    - "Last step: open the link."
  end_card: Tap the link

treat_yourself:
  focus:
    Feels soft:
      soft|comf|co[sz]y|warm|feel|silk|cashmere|linen|breath|smooth|glow|beautiful|luxur|relax|quiet|noise
    Smells like pine:
      scent|smell|notes of|taste|flavo|sweet|rich
  hooks:
    - Long week? This one's for you.
    - Been waiting for a sign?
  intros:
    - How about $name?
  opener: Here's what's in it for you.
  closer: You don't need anyone's permission.
  calls_to_action:
    - Go on, give that link a tap.
  end_card: Take a look

questions:
  max_fact_count: 6
  hooks:
    - Before you decide, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  intros:
    - Let's talk about $name.
  closer: If we missed your question, ask in the comments.
  is_closer_about_facts: true
  calls_to_action:
    - For the full story, follow the link.
  end_card: Learn more
