# Angles for services. A field that is left out comes from general.yaml.

problem_and_fix:
  hooks:
    - Still putting it off?
    - Not sure who to book?
    - Been meaning to book it?
  intros:
    - Try $name.
    - That's what $name (is|are) for.
  closer: Next week will be just as busy, so don't wait for it.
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
  focus:
    We come to you:
      ^(we|you)\s
  hooks:
    - Never booked with us before?
    - Wondering where to start?
    - New here? Here's what we do.
  intros:
    - Check out $name.
  closer: The first step is a message.
  calls_to_action:
    - Your move. Get in touch.
  end_card: Get in touch

close_up:
  hooks:
    - Take a closer look at our work.
    - Curious what we do?
    - Here's what we do all day.
  intros:
    - Meet $name.
  closer: Now picture what we could do for you.
  calls_to_action:
    - Want to be next? Message us.
  end_card: Message us

daily_routine:
  hooks:
    - Busy week ahead?
    - What's on your calendar?
    - Planning your week?
  intros:
    - Make time for $name.
  closer: Find a gap in your week, and pencil us in.
  calls_to_action:
    - Pick a day, and tap the link.
  end_card: Pick a day

first_look:
  hooks:
    - Have we met yet?
    - Save this. You might need it.
    - Let us introduce ourselves.
  intros:
    - Say hello to $name.
  closer: Know someone who needs this? Pass it on.
  calls_to_action:
    - Interested? Send us a message.
  end_card: Say hello

value:
  calls_to_action:
    - If that sounds fair, book at the link.
  end_card: Book now

questions:
  hooks:
    - Before you book, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  calls_to_action:
    - How do you book? Follow the link.
