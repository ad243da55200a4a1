# Angles for services. A field that is left out comes from general.yaml.

problem_and_fix:
  hooks:
    - Still putting it off?
    - Not sure who to book?
    - Been meaning to book it?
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
  hooks:
    - Three reasons to book with us.
    - Need a reason? Here are three.
    - Why us? Three quick reasons.
  intros:
    - (This is|These are) $name.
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
  hooks:
    - Take a closer look at our work.
    - Curious what we do?
    - Here's what we do all day.
  intros:
    - Welcome to $name.
  closers:
    - It's all in a day's work.
  calls_to_action:
    - Want to be next? Message us.
  end_card: Message us

daily_routine:
  hooks:
    - Busy week ahead?
    - What's on your calendar?
    - Planning your week?
  intros:
    - Think about $name.
  closers:
    - Even a busy week has a gap somewhere.
    - Find yours, and pencil us in.
  calls_to_action:
    - Pick a day, and tap the link.
  end_card: Pick a day

first_look:
  hooks:
    - Have we met yet?
    - Save this. You might need it.
    - Let us introduce ourselves.
  intros:
    - Introducing $name.
  closers:
    - Know someone who needs this? Pass it on.
  calls_to_action:
    - Interested? Send us a message.
  end_card: Say hello

value:
  hooks:
    - What do you get for your money?
    - Stick around for the price.
    - Wondering what it costs?
  intros:
    - We're talking about $name.
  calls_to_action:
    - Sound fair? Book at the link.
  end_card: Book now

questions:
  hooks:
    - Before you book, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  calls_to_action:
    - How do you book? Follow the link.
