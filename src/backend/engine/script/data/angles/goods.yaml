# Angles for goods. A field that is left out comes from general.yaml.

problem_and_fix:
  calls_to_action:
    - Tap the link to try (it|them).
    - Give (it|them) a go. Shop the link.
  end_card: Try (it|them) today

three_reasons:
  hooks:
    - Three reasons to try $this_product.
    - Three things to love about $this_product.
    - Why $this_product? Three reasons.
    - Need a reason? Here are three.
  calls_to_action:
    - Pick your reason, and shop the link.
    - Grab (it|them) from our shop.
  end_card: Get yours

close_up:
  hooks:
    - You almost scrolled past $this_product.
    - $this_product (deserves|deserve) a second look.
    - Look closer. No, closer.
  intros:
    - You're looking at $name.
    - (Here's|Here are) $name.
  calls_to_action:
    - Order, and see for yourself.

how_it_works:
  focus:
    Just press the button:
      ^(you )?(just|simply|can)\b|\bpress|button|\btap\b|automatic|sensor|motor|\bmodes?\b
    Sets up in seconds:
      install|sets? up|attach|adjust|\bfold|\block|\bclips?\b|\blets?\b|seconds|minutes
  hooks:
    - Here's what $this_product can do.
    - So what (does it|do they) actually do?
    - What can $this_product do?
  fact_hooks:
    verb:
      - $this_product $fact.
  intros:
    - (It's|They're) $name.
  closer: You already know where you'd use (it|them) first.
  calls_to_action:
    - Your turn. Follow the link.
    - Try (it|them) yourself. Shop now.
  end_card: Try (it|them) yourself

daily_routine:
  hooks:
    - Same routine, one small change.
    - Change one thing this week.
    - Your routine has room for this.
  intros:
    - Make room for $name.
    - (This is|These are) $name.
  closer: Run through tomorrow in your head. Where would (it|they) fit in?
  calls_to_action:
    - Order through the link.
    - Put your order in today.
  end_card: Make (it|them) yours

gift:
  focus:
    Comes in a gift box:
      gift|present|\bwrap|\bbox|personali|engrav|\bnames?\b|colou?rs|\bages?\b|\bkids\b|beginner
    One of a kind:
      hand[- ]?made|by hand|\bno two|of.a.kind|small.batch|we (sew|make|pour|bake)
  hooks:
    - Stuck for a gift idea?
    - Someone's birthday coming up?
    - Skip the gift card this year.
    - Know someone who's hard to shop for?
    - Save this for your gift list.
  intros:
    - Make their day with $name.
    - Surprise them with $name.
  opener: Here's what to tell them when the wrapping comes off.
  closer: You've already thought of someone, haven't you?
    Add a card, hand (it|them) over, and take all the credit.
  calls_to_action:
    - Order their gift today.
    - Tap the link, and get gifting.
  end_card: Give (it|them) as a gift

value:
  hooks:
    - Guess the price of $this_product.
    - What would you pay for $this_product?
    - Guess the price before we say it.
  calls_to_action:
    - If that sounds fair, tap to order.
    - Were you close? Tap to order.
  end_card: Order now

first_look:
  fact_hooks:
    adjective:
      - Yes, $this_product (is|are) $fact.
    verb:
      - Yes, $this_product $fact.
    noun:
      - $fact? Yes, please.
  intros:
    - Say hello to $name.
    - Meet $name.
  calls_to_action:
    - Find (it|them) in our shop.
    - Head to our shop.
  end_card: Visit the shop

checklist:
  hooks:
    - Picky? Get your list out.
    - What's on your must-have list?
    - (Does|Do) $this_product make the cut?
    - Got high standards? Keep them.
  intros:
    - (Here's|Here are) $name.
  calls_to_action:
    - "Last step: add to cart."
    - "One box left: place your order."
  end_card: Add to cart

treat_yourself:
  hooks:
    - This is your sign to treat yourself.
    - When did you last treat yourself?
    - Long week? This one's for you.
    - Always shopping for everyone else?
    - Go on. You've earned $this_product.
  intros:
    - How about $name?
    - Say yes to $name.
  closer: If a friend wanted (it|them), you'd say go for it.
    So take your own advice.
  calls_to_action:
    - Give that link a tap.
    - Spoil yourself, and order now.
  end_card: Treat yourself

questions:
  hooks:
    - Got questions about $this_product?
    - Before you buy, watch this.
    - Quick questions, straight answers.
    - Still on the fence?
  calls_to_action:
    - Ready to order? Tap the link.
    - Where can you buy (it|them)? Follow the link.
