# Angles for any product. Each phrase suits goods and services, in the singular and the plural.
# ../phrases.py describes the fields and placeholders.

problem_and_fix:
  shot_intent: use
  hooks:
    - Still haven't found the right one?
    - Too many tabs open? Start here.
    - Tired of comparing options?
    - Still making do?
  intros:
    - Try $name.
    - Check out $name.
  closer: You can stop looking now.
  calls_to_action:
    - Follow the link to get started.
  end_card: Find out more

three_reasons:
  is_list: true
  min_fact_count: 3
  max_fact_count: 4
  shot_intent: detail
  hooks:
    - Need a reason? Here are three.
    - Three things you should know.
    - Three reasons to stop scrolling.
  intros:
    - Meet $name.
  closer: And you only needed one.
  calls_to_action:
    - Pick your reason, and tap the link.
  end_card: Tap the link

close_up:
  shot_intent: detail
  hooks:
    - You almost scrolled past this.
    - Look closer. No, closer.
    - This is worth a second look.
  intros:
    - You're looking at $name.
  closer: A video can only show you so much.
  calls_to_action:
    - See every detail at the link.
  end_card: See the details

daily_routine:
  shot_intent: use
  hooks:
    - Try one new thing this week.
    - Make this week a little different.
    - Same week, every week?
  intros:
    - Start with $name.
  closer: Do it now, before the day runs away with you.
  calls_to_action:
    - Head to the link today.
  end_card: Take a look

value:
  shot_intent: detail
  hooks:
    - Guess the price before we say it.
    - Can you guess the price?
    - What would you pay for this?
  intros:
    - We're talking about $name.
  closer: Okay, lock in your guess.
  calls_to_action:
    - If that sounds fair, visit the link.
  end_card: Find out more

first_look:
  shot_intent: detail
  hooks:
    - You'll want to save this one.
    - Be the friend who found it first.
    - Here's your find of the day.
  intros:
    - Say hello to $name.
    - Introducing $name.
  closer: If a friend just came to mind, send them this.
  calls_to_action:
    - There's more behind the link.
  end_card: Find out more

checklist:
  is_list: true
  min_fact_count: 3
  max_fact_count: 6
  shot_intent: detail
  hooks:
    - Picky? Get your list out.
    - What's on your must-have list?
    - Got high standards? Keep them.
  intros:
    - Up next, $name.
  closer: That's a lot of boxes checked.
  calls_to_action:
    - "Last step: open the link."
  end_card: Tap the link

treat_yourself:
  shot_intent: detail
  hooks:
    - Long week? This one's for you.
    - Been waiting for a sign?
  intros:
    - How about $name?
  closer: You don't need anyone's permission.
  calls_to_action:
    - Go on, give that link a tap.
  end_card: Take a look

questions:
  is_list: true
  max_fact_count: 6
  shot_intent: use
  hooks:
    - Before you decide, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  intros:
    - Let's talk about $name.
  closer: If we missed your question, ask in the comments.
  calls_to_action:
    - For the full story, follow the link.
  end_card: Learn more
