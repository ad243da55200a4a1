# Angles for goods. A field that is left out comes from general.yaml.

problem_and_fix:
  intros:
    - Meet $name.
    - Time to try $name.
  openers:
    - Here's why (it's|they're) worth a look.
  calls_to_action:
    - Give (it|them) a try. Shop the link.
    - Tap the link to try (it|them).
  end_card: Try (it|them) today

three_reasons:
  hooks:
    - Three reasons to try $this_product.
    - Need a reason? Here are three.
    - Three things to love about $this_product.
    - $this_product, in three quick points.
    - Why $this_product? Three reasons.
  intros:
    - Say hi to $name.
  calls_to_action:
    - Convinced? Tap the link.
    - Sold? Grab yours today.
  end_card: Get yours

close_up:
  hooks:
    - Take a closer look at $this_product.
    - Let's get a closer look.
    - Look closer. No, closer.
    - It's all in the details.
    - $this_product (deserves|deserve) a closer look.
  intros:
    - You're looking at $name.
    - (Here's|Here are) $name.
  calls_to_action:
    - Tap the link to see more.
    - See for yourself. Order now.

how_it_works:
  shot_intent: use
  hooks:
    - Here's what $this_product can do.
    - So what (does it|do they) actually do?
    - What can $this_product do?
    - Wondering what (this does|these do)?
  intros:
    - Check out $name.
    - Say hello to $name.
  openers:
    - Here's the short version.
  closers:
    - So, where would you try (it|them) first?
  calls_to_action:
    - Your turn. Follow the link.
    - Try (it|them) yourself. Shop now.
  end_card: Try (it|them) yourself

daily_routine:
  hooks:
    - Could your day use something new?
    - Your routine has room for this.
    - Same routine, one small change.
    - Here's an idea for this week.
    - Time to shake up the routine.
  intros:
    - That's where $name (comes|come) in.
    - Make room for $name.
  closers:
    - Busy Monday or lazy Sunday, it's the little things that make the day.
    - Where would (it|they) fit into yours?
  calls_to_action:
    - Get yours through the link.
    - Order yours today.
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
    - Make their day with $name.
    - Surprise them with $name.
  openers:
    - Here's what you'd be giving.
  closers:
    - It could be for a birthday, a holiday, or no reason at all.
    - Add a card, and say something nice.
    - Then wait for the look on their face.
    - You can take all the credit.
  calls_to_action:
    - Order their gift today.
    - Get their gift at the link.
  end_card: Give (it|them) as a gift

value:
  hooks:
    - What do you get for your money?
    - Guess the price of $this_product.
    - Wondering what (this costs|these cost)?
    - How much would you pay for (this|these)?
    - Stick around for the price.
  closers:
    - Think about what (it's|they're) worth to you.
    - Got a figure in mind?
  calls_to_action:
    - Sound fair? Order at the link.
    - Worth it? Tap to order.
  end_card: Order now

first_look:
  hooks:
    - Stop scrolling. You'll want to see this.
    - Have you seen $this_product yet?
    - Here's your find of the day.
    - Wait, what's this?
    - Okay, we have to show you this.
  calls_to_action:
    - Curious? Visit our shop.
    - Find (it|them) in our shop.
  end_card: Visit the shop

checklist:
  hooks:
    - Picky? Good. Get your list out.
    - Let's run through the checklist.
    - What's on your must-have list?
    - (Does|Do) $this_product make the cut?
    - Got high standards? Keep watching.
  calls_to_action:
    - "Last step: add to cart."
    - Next on the list? Get yours.
  end_card: Add to cart

treat_yourself:
  hooks:
    - This is your sign to treat yourself.
    - When did you last treat yourself?
    - Long week? This one's for you.
    - You deserve something nice today.
    - Go on. You've earned $this_product.
  closers:
    - You don't need a special occasion.
    - Liking (it|them) is reason enough.
    - Call it a gift from you, to you.
  calls_to_action:
    - Make (it|them) yours. Tap the link.
    - Spoil yourself, and order now.
  end_card: Treat yourself

questions:
  hooks:
    - Got questions about $this_product?
    - Before you buy, watch this.
    - Quick questions, straight answers.
    - Wondering about $this_product?
    - Still on the fence?
  calls_to_action:
    - Ready to order? Tap the link.
    - Where to buy? Follow the link.
