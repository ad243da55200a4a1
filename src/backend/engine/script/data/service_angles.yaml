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
  openers:
    - Here's another way to go about it.
  bridges:
    - It's easy to say next week.
    - But next week is just as busy.
    - So why not now?
  closers:
    - That's one less thing to think about.
  calls_to_action:
    - Stop putting it off. Book today.
  end_card: Book today

three_reasons:
  max_fact_count: 4
  shot_intent: detail
  hooks:
    - Three reasons to book with us.
    - Need a reason? Here are three.
    - Why us? Three quick reasons.
  intros:
    - (This is|These are) $name.
  openers:
    - Count along.
  bridges:
    - Any one of those might do it.
    - Together, they make quite a case.
  closers:
    - Which one sold you?
  calls_to_action:
    - Convinced? The link's right there.
  end_card: Book now

how_it_works:
  shot_intent: use
  hooks:
    - Here's how it works.
    - Never booked with us before?
    - Wondering what to expect?
  intros:
    - It starts with $name.
  openers:
    - Here's the idea.
  bridges:
    - With us so far?
    - Showing beats telling, so have a look.
  closers:
    - And that's how it goes.
  calls_to_action:
    - Your move. Get in touch.
  end_card: Get in touch

close_up:
  shot_intent: detail
  hooks:
    - Come behind the scenes.
    - Watch us at work.
    - Here's what we do all day.
  intros:
    - You're looking at $name.
  openers:
    - Come a little closer.
  bridges:
    - Now from another angle.
    - Stay on that for a second.
  closers:
    - All in a day's work.
  calls_to_action:
    - Want to be next? Send us a message.
  end_card: Message us

daily_routine:
  shot_intent: use
  hooks:
    - Busy week ahead?
    - What's on your calendar this week?
    - Here's a plan for this week.
  intros:
    - That's where $name (comes|come) in.
    - Make room for $name.
  openers:
    - Think about how your week usually goes.
  bridges:
    - Even a busy week has a gap somewhere.
    - Find yours, and pencil us in.
  closers:
    - Future you says thanks.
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
    - Get to know $name.
  openers:
    - Here's the quick tour.
  bridges:
    - Go ahead, have a good look.
    - Know someone who needs this? Pass it on.
  closers:
    - Now we've officially met.
  calls_to_action:
    - Curious? Come and say hello.
  end_card: Say hello

value:
  shot_intent: detail
  hooks:
    - What do you get for your money?
    - Let's talk about the price.
    - Wondering what it costs?
  intros:
    - We're talking about $name.
  openers:
    - Let's add it all up.
  bridges:
    - Think about what your time is worth.
    - Got a figure in mind?
  closers:
    - Ready for it?
  calls_to_action:
    - Sound fair? Book at the link.
  end_card: Book now

questions:
  max_fact_count: 6
  shot_intent: use
  hooks:
    - Before you book, watch this.
    - Quick questions, straight answers.
    - On the fence? Let's talk.
  intros:
    - Let's talk about $name.
  openers:
    - Let's get right to it.
  bridges:
    - It's always worth asking.
    - Better to know before you book.
  closers:
    - Anything else? Ask in the comments.
  calls_to_action:
    - How do you book? Just follow the link.
  end_card: Learn more
