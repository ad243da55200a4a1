# Angles for any product. Each phrase suits goods and services, in the singular and the plural.
# ../phrases.py describes the fields and placeholders.

problem_and_fix:
  shot_intent: use
  hooks:
    - Still shopping around?
    - Tired of settling?
    - Been searching for ages?
    - Ready for something different?
    - Can't make up your mind?
    - Bored of the usual options?
  intros:
    - Check out $name.
    - Time to try $name.
  closers:
    - You could stick with what you know, or you could try something new.
    - So why not start here?
  calls_to_action:
    - Ready? Follow the link.
  end_card: Find out more

three_reasons:
  min_fact_count: 3
  max_fact_count: 4
  shot_intent: detail
  hooks:
    - Need a reason? Here are three.
    - Three things you should know.
    - Got time for three quick points?
  intros:
    - Take a look at $name.
  closers:
    - So, which reason matters most to you?
  calls_to_action:
    - Convinced? Tap the link.
  end_card: Tap the link

close_up:
  shot_intent: detail
  hooks:
    - Let's get a closer look.
    - Look closer. No, closer.
    - It's all in the details.
  intros:
    - You're looking at $name.
  openers:
    - Let's go through the details.
  closers:
    - Take your time, and have a good look.
    - Like what you see so far?
  calls_to_action:
    - Tap the link to see more.
  end_card: See the details

daily_routine:
  shot_intent: use
  hooks:
    - Here's an idea for this week.
    - Got a minute to spare today?
    - Here's one for your list.
  intros:
    - Say hello to $name.
  closers:
    - It's easy to say next week, but next week is just as busy.
    - So why not now?
  calls_to_action:
    - Head to the link today.
  end_card: Take a look

value:
  shot_intent: detail
  hooks:
    - What do you get for your money?
    - Stick around for the price.
    - Can you guess the price?
  intros:
    - We're talking about $name.
    - Have a look at $name.
  openers:
    - Let's add it all up.
  closers:
    - Think about what that's worth to you.
    - Got a figure in mind?
  calls_to_action:
    - Sound fair? Visit the link.
  end_card: Find out more

first_look:
  shot_intent: detail
  hooks:
    - Stop scrolling. You'll want to see this.
    - Here's your find of the day.
    - Wait, what's this?
    - Okay, we have to show you this.
  intros:
    - Introducing $name.
    - Get to know $name.
  openers:
    - Here's the quick rundown.
  closers:
    - If a friend just came to mind, send them this.
    - And save it, so you can find us again.
  calls_to_action:
    - Curious? Find out more at the link.
  end_card: Find out more

checklist:
  min_fact_count: 3
  max_fact_count: 6
  shot_intent: detail
  hooks:
    - Picky? Good. Get your list out.
    - Let's run through the checklist.
    - What's on your must-have list?
    - Got high standards? Keep watching.
  intros:
    - Time to size up $name.
    - Consider $name.
  openers:
    - Ready? Here goes.
  closers:
    - So, how does that compare with your list?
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
    - Say yes to $name.
  closers:
    - You don't need a special occasion.
  calls_to_action:
    - Go on, give that link a tap.
  end_card: Take a look

questions:
  max_fact_count: 6
  shot_intent: use
  hooks:
    - Before you decide, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  intros:
    - Let's talk about $name.
  closers:
    - Anything else? Ask in the comments.
  calls_to_action:
    - Want the full story? Follow the link.
  end_card: Learn more
