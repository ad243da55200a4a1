# Angles for services. engine/script/phrases.py describes the fields and placeholders.

problem_and_fix:
  shot_intent: use
  hooks:
    - Still putting it off?
    - Not sure who to call?
    - Been meaning to book it?
    - Trying to do it all yourself?
  intros:
    - Time to try $name.
    - That's what $name (is|are) for.
  closers:
    - It's easy to say next week, but next week is just as busy.
    - So why not now?
  calls_to_action:
    - Make a start. Book today.
  end_card: Book today

three_reasons:
  min_fact_count: 3
  max_fact_count: 4
  shot_intent: detail
  hooks:
    - Three reasons to book with us.
    - Need a reason? Here are three.
    - Why us? Three quick reasons.
  intros:
    - (This is|These are) $name.
  closers:
    - So, which reason matters most to you?
  calls_to_action:
    - Convinced? Tap the link.
  end_card: Book now

how_it_works:
  shot_intent: use
  hooks:
    - Never booked with us before?
    - Wondering where to start?
    - New here? Here's what we do.
  intros:
    - Check out $name.
  closers:
    - Start by telling us what you need.
    - We'll go from there.
  calls_to_action:
    - Your move. Get in touch.
  end_card: Get in touch

close_up:
  shot_intent: detail
  hooks:
    - Take a closer look at our work.
    - Curious what we do?
    - Here's what we do all day.
  intros:
    - Welcome to $name.
  openers:
    - Let's go through the details.
  closers:
    - It's all in a day's work.
  calls_to_action:
    - Want to be next? Message us.
  end_card: Message us

daily_routine:
  shot_intent: use
  hooks:
    - Busy week ahead?
    - Too much on your plate?
    - Could you use a hand?
  intros:
    - That's where $name (comes|come) in.
  closers:
    - Even a busy week has a gap somewhere.
    - Find yours, and pencil us in.
  calls_to_action:
    - Pick a day, and tap the link.
  end_card: Pick a day

first_look:
  shot_intent: detail
  hooks:
    - Have we met yet?
    - Save this. You might need it.
    - Let us introduce ourselves.
  intros:
    - Introducing $name.
  openers:
    - Here's the quick rundown.
  closers:
    - Know someone who needs this? Pass it on.
  calls_to_action:
    - Interested? Send us a message.
  end_card: Say hello

value:
  shot_intent: detail
  hooks:
    - What do you get for your money?
    - Stick around for the price.
    - Wondering what it costs?
  intros:
    - We're talking about $name.
  openers:
    - Let's add it all up.
  closers:
    - Think about what that's worth to you.
    - Got a figure in mind?
  calls_to_action:
    - Sound fair? Book at the link.
  end_card: Book now

questions:
  max_fact_count: 6
  shot_intent: use
  hooks:
    - Before you book, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  intros:
    - Let's talk about $name.
  closers:
    - Anything else? Ask in the comments.
  calls_to_action:
    - How do you book? Follow the link.
  end_card: Learn more
