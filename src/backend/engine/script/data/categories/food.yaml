# Product categories. ../phrases.py describes the fields.

coffee:
  nouns: coffee, espresso, cold brew, coffee beans, decaf, arabica, light roast, medium roast,
    dark roast, coffee concentrate, espresso blend, coffee blend
  hashtags: coffee, coffeetime, coffeelover, homebarista
  hooks:
    problem_and_fix:
      - Bored of your usual coffee?
      - Still settling for so-so coffee?
    daily_routine:
      - This is how mornings should start.
      - "First things first: coffee."
    gift:
      - Know a coffee person?
      - For the friend who runs on coffee.
    treat_yourself:
      - You've earned a proper coffee break.
    first_look:
      - Coffee people, this one's for you.
  scenes:
    - Picture a quiet house, with the kettle on. The first cup is all yours.
    - Get out your favorite mug. The inbox can wait until it's empty.
    - Take it black, or add a splash of milk. Either way, breathe in before that first sip.
    - Make one for you, and one for whoever's up next. That's how you win the morning.
    - Skip the café line tomorrow. There's a seat by your own window.
    - You drink coffee every day. Make it one you chose on purpose.

tea:
  nouns: tea, matcha, chai, rooibos, oolong, hot chocolate, tea bags, tea powder, matcha powder
  hashtags: teatime, tealover, cozyvibes
  hooks:
    problem_and_fix:
      - Same old cup, every day?
    daily_routine:
      - Time to put the kettle on.
    gift:
      - Know someone who loves a hot drink?
    treat_yourself:
      - Make time for one quiet cup.
    first_look:
      - Love a hot drink? Watch this.
  scenes:
    - Get out your favorite cup. Let the phone ring for once.
    - Wrap both hands around the mug. Breathe in, then take that first sip.
    - Pour a second cup if there's company. If there isn't, pour it anyway.
    - Find the comfiest chair in the house. Stay there until the cup's empty.
    - The afternoon comes around every day. Give yourself something to look forward to.
    - Make some room next to the kettle. Your afternoon break starts there.

drinks:
  nouns: juice, soda, kombucha, lemonade, smoothie, drink, cordial, seltzer, wine, beer, cider,
    gin, whisky, whiskey
  hashtags: drinks, cheers, drinktok
  hooks:
    problem_and_fix:
      - Bored of the same old drinks?
    daily_routine:
      - What's in your glass today?
    gift:
      - Don't show up empty-handed.
    treat_yourself:
      - Go on, pour yourself one.
    first_look:
      - Your next round is right here.
  scenes:
    - Get the good glasses out. No occasion needed.
    - Pour one for a friend. Then let the conversation run.
    - Find a spot in the sun. Take that first sip slowly.
    - Shut the laptop, and put some music on. Here's to the end of a long day.
    - Got plans on Saturday? Bring some along for the host.
    - You always order the usual. Tonight, pour something else.

snacks:
  nouns: cookie, brownie, cake, cupcake, chocolate, chocolate bar, candy, fudge, granola, snack,
    chips, crisps, popcorn, jerky, protein bar, granola bar, macaron, truffle, donut, biscuit,
    bread, loaf, sourdough, pie, trail mix, sunflower seeds, pumpkin seeds, almonds, cashews,
    caramels, pretzel, cracker, marshmallow, toffee, shortbread, pecans, pistachios, potato chips,
    tortilla chips
  hashtags: snacks, foodie, snacktime
  hooks:
    problem_and_fix:
      - Bored of the same old snacks?
    daily_routine:
      - Is it snack time yet?
    gift:
      - Know someone who's always snacking?
    treat_yourself:
      - Sharing is completely optional.
    first_look:
      - Snack lovers, this one's for you.
  scenes:
    - Put some out when friends come over. Or don't, and keep the lot.
    - Step away from the desk for a minute. Take that first bite slowly.
    - You might want a good hiding place. Word gets around at home.
    - Pour a drink, and sit down for once. Make it a proper break.
    - Movie night is coming up. Be the one who brought the snacks.
    - Afternoon hunger shows up every day. This time, be ready for it.

pantry:
  nouns: sauce, hot sauce, honey, jam, olive oil, chili oil, chilli oil, seasoning, spice, salsa,
    syrup, chutney, pesto, vinegar, peanut butter, pasta, marmalade, pickles, kimchi, sauerkraut,
    rice, noodles, flour, rub, salt, mustard, relish, dressing, curry paste, butter, cheese,
    maple syrup, chili crisp, almond butter, spice blend, marinade, ketchup, tahini, oats,
    cookie mix, pancake mix, cake mix, broth
  hashtags: foodie, homecooking, pantry
  hooks:
    problem_and_fix:
      - Stuck in a cooking rut?
      - Same meals, week after week?
    daily_routine:
      - So, what are we eating today?
    gift:
      - Know someone who lives to eat?
    treat_yourself:
      - Your pantry called. It wants this.
    first_look:
      - Home cooks, this one's for you.
  scenes:
    - Start with a little, then taste. The cook always gets first dibs.
    - Follow a recipe, or make one up. Then call everyone to the table.
    - See what's in the fridge, and get creative. Leftovers count.
    - Keep (it|them) where you can reach (it|them). You'll think of a reason.
    - You don't need a whole new menu. Start with one new ingredient.
    - Every cook has a secret ingredient. You don't have to tell anyone yours.

mints:
  nouns: gum, mints, lozenges
  fallback_angles: gift, treat_yourself
  hashtags: onthego, whatsinmybag
  hooks:
    problem_and_fix:
      - Always asking friends for a piece?
    daily_routine:
      - Got everything before you go?
    first_look:
      - Got a pocket to spare?
  scenes:
    - Keep some in the car. Stash some more in your desk drawer.
    - Take a piece after lunch. Then get on with your afternoon.
    - Pass some around after dinner. Or keep the pack to yourself.
    - Check your pocket on the way out. Keys, phone, and one more thing.
    - Your meeting is about to start. You know what to reach for.
    - You're always borrowing from friends. Be the one who has some.

supplements:
  nouns: supplement, vitamins, capsules, protein powder, collagen, creatine, gummies,
    electrolytes, probiotic
  fallback_angles: gift, treat_yourself
  hashtags: wellness, dailyroutine
  hooks:
    problem_and_fix:
      - Lost in the supplement aisle?
    daily_routine:
      - What's in your daily lineup?
    first_look:
      - Label readers, this one's for you.
  scenes:
    - Always read the label first. Know what you're taking, and why.
    - Go get the one on your shelf. Compare the labels side by side.
    - Your routine is your own. Choose what goes into it.
    - There's a lot of noise in that aisle. Stick to what's on the label.
    - A routine is easier when you can see it. Pick a spot you pass every morning.
