# Angles for goods. engine/script/phrases.py describes the fields and placeholders.

problem_and_fix:
  shot_intent: use
  hooks:
    - Still haven't found the right one?
    - Tired of settling?
    - Been searching for ages?
    - Too many tabs open?
    - Can't make up your mind?
    - Nothing feels quite right?
  intros:
    - Meet $name.
    - Time to try $name.
    - Say hello to $name.
  openers:
    - You don't have to stick with the usual.
    - Here's why (it's|they're) worth a look.
  bridges:
    - Sure, you could keep making do.
    - But you stopped scrolling for a reason.
    - Maybe it's time to change things up.
    - Think about what you'd do differently.
    - You could put it off for another month. Or not.
  closers:
    - Why not try something different?
    - Sometimes one small switch is enough.
  calls_to_action:
    - Make the switch. Tap the link.
    - Ready for a change? Tap the link.
  end_card: Make the switch

three_reasons:
  max_fact_count: 4
  shot_intent: detail
  hooks:
    - Three reasons to try $this_product.
    - Need a reason? Here are three.
    - Three things to love about $this_product.
    - $this_product, in three quick points.
    - Why $this_product? Three reasons.
  intros:
    - (This is|These are) $name.
    - It's all about $name.
  openers:
    - Count along.
    - Let's count them off.
  bridges:
    - Put it all together, and that's quite a case.
    - And you only needed one good reason.
    - Watch it again, and pick a favorite.
    - You may have thought of another by now.
  closers:
    - Which one sold you?
    - The next reason is all yours.
  calls_to_action:
    - Convinced? The link's right there.
    - Pick your reason, then grab yours.
  end_card: Get yours

close_up:
  shot_intent: detail
  hooks:
    - Take a closer look at $this_product.
    - Let's zoom in for a second.
    - Look closer. No, closer.
    - It's all in the details.
    - $this_product (deserves|deserve) a close-up.
  intros:
    - You're looking at $name.
    - (Here's|Here are) $name, up close.
  openers:
    - Start with the big picture.
    - Let your eyes wander a little.
  bridges:
    - Now from another angle.
    - Pause the video if you like.
    - Some things you only notice when you slow down.
    - See how the light falls.
    - Now pull back, and take it all in.
  closers:
    - One more look, just because.
    - And that's only on a screen.
  calls_to_action:
    - See every detail at the link.
    - See (it|them) in person. Order yours.
  end_card: See the details

how_it_works:
  shot_intent: use
  hooks:
    - Here's how $this_product (works|work).
    - Watch $this_product in action.
    - So what (does it|do they) actually do?
    - Got a moment? Here's the demo.
    - Let's show you how this goes.
  intros:
    - Start with $name.
    - First, take $name.
  openers:
    - Here's the idea.
    - Keep your eyes on the screen.
  bridges:
    - With us so far?
    - Showing beats telling, so have a look.
    - Now imagine that's you.
    - Where would you try (it|them) first?
    - Missed something? Watch it again.
  closers:
    - And that's the idea.
    - That's the tour.
  calls_to_action:
    - Your turn. Follow the link.
    - Now try (it|them) for yourself.
  end_card: Try (it|them) yourself

daily_routine:
  shot_intent: use
  hooks:
    - Picture this in your day.
    - Your routine has room for this.
    - Same routine, one small change.
    - Here's an idea for tomorrow.
    - Make an ordinary day less ordinary.
  intros:
    - That's where $name (comes|come) in.
    - Enter $name.
    - Reach for $name.
  openers:
    - Picture an ordinary weekday.
    - Think about how your day usually goes.
  bridges:
    - Rushed day or slow one, the small things add up.
    - So choose the ones you'll look forward to.
    - Think of a Monday morning, or a lazy Sunday.
    - Where would (it|they) fit into your week?
  closers:
    - Same again tomorrow?
    - That's how little rituals begin.
  calls_to_action:
    - Make (it|them) part of your day.
    - Add (it|them) to your routine today.
  end_card: Make (it|them) yours

gift:
  shot_intent: detail
  hooks:
    - Stuck for a gift idea?
    - Someone's birthday coming up?
    - Skip the gift card this year.
    - Know someone who's hard to shop for?
    - Save this for your gift list.
  intros:
    - Get them $name.
    - Surprise them with $name.
    - Wrap up $name.
  openers:
    - Here's what they'll be unwrapping.
    - You've already got someone in mind.
  bridges:
    - Birthday, thank-you, or no reason at all.
    - Add a card, and say something nice.
    - Now picture their face.
    - That pause, right before the paper comes off.
    - It's nice to be the one who found (it|them).
  closers:
    - You can take all the credit.
    - Keeping (it|them) for yourself? We won't tell.
  calls_to_action:
    - Cross that gift off your list.
    - Order now, and make their day.
  end_card: Give (it|them) as a gift

value:
  shot_intent: detail
  hooks:
    - What do you get for your money?
    - Guess the price of $this_product.
    - Let's talk about the price.
    - How much would you pay for (this|these)?
    - Stick around for the price.
  intros:
    - We're talking about $name.
    - Take $name.
  openers:
    - Let's add it all up.
    - Keep a number in your head.
  bridges:
    - Think about how often you'd reach for (it|them).
    - Weigh up what matters to you.
    - Got a figure in mind?
    - Think about what else that money would go on.
    - No peeking at the end.
  closers:
    - Time for the reveal.
    - Ready for it?
  calls_to_action:
    - Sound fair? Order at the link.
    - You do the math, then hit the link.
  end_card: Order now

first_look:
  shot_intent: detail
  hooks:
    - Stop scrolling. You'll want to see this.
    - Have you seen $this_product yet?
    - Here's your find of the day.
    - Wait, what's this?
    - Okay, we have to show you this.
  intros:
    - Introducing $name.
    - Get to know $name.
  openers:
    - Here's the quick tour.
    - Let's get you two acquainted.
  bridges:
    - Go ahead, have another look. We'll wait.
    - If a friend just came to mind, send them this.
    - First impressions count, so take your time.
    - Save this, before you scroll on and lose it.
  closers:
    - Now you've officially met.
    - Remember where you saw (it|them) first.
  calls_to_action:
    - Curious? There's more in our shop.
    - Like what you see? Visit our shop.
  end_card: Visit the shop

checklist:
  max_fact_count: 6
  shot_intent: detail
  hooks:
    - Picky? Good. Get your list out.
    - Let's run through the checklist.
    - What's on your must-have list?
    - (Does|Do) $this_product make the cut?
    - Got high standards? Keep watching.
  intros:
    - "Up today: $name."
    - Let's size up $name.
  openers:
    - From the top.
    - Pen ready? Here goes.
  bridges:
    - It's fine to be fussy.
    - You're the one who has to love (it|them).
    - Compare (it|them) with everything else you've saved.
    - Take as long as you need.
  closers:
    - How's your list looking?
    - That's our list. How about yours?
  calls_to_action:
    - "Last box to check: add to cart."
    - One thing left to do. Get yours.
  end_card: Add to cart

treat_yourself:
  shot_intent: detail
  hooks:
    - This is your sign to treat yourself.
    - When did you last treat yourself?
    - Long week? This one's for you.
    - You deserve something nice today.
    - Go on. You've earned $this_product.
  intros:
    - How about $name?
    - Say yes to $name.
  openers:
    - You're always thinking of everyone else.
    - No special occasion required.
  bridges:
    - Not everything has to be sensible.
    - Liking (it|them) is reason enough.
    - And you've watched this far, after all.
    - You've crossed enough off the to-do list.
    - This part is just for fun.
  closers:
    - Call it a gift from you, to you.
    - Put yourself first for once.
  calls_to_action:
    - Go on, make (it|them) yours.
    - Don't just save this. Treat yourself.
  end_card: Treat yourself

questions:
  max_fact_count: 6
  shot_intent: use
  hooks:
    - Got questions about $this_product?
    - Before you buy, watch this.
    - Quick questions, straight answers.
    - Wondering about $this_product?
    - On the fence? Let's talk.
  intros:
    - Let's talk about $name.
    - "Today's subject: $name."
  openers:
    - Let's get right to it.
    - First question, please.
  bridges:
    - (Is it|Are they) for you? Only you can say.
    - Still deciding? Save this for later.
    - Who's the first person you'd show?
    - Want a second opinion? Send this to a friend.
  closers:
    - Anything else? Ask in the comments.
    - Now you know.
  calls_to_action:
    - Where do you get (it|them)? At the link.
    - Where to buy? Just follow the link.
  end_card: Learn more
