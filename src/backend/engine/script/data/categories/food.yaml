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
  scenes:
    - Picture a quiet house, with the kettle on.
    - Get out your favorite mug.
    - Take it black, or add a splash of milk.
    - The inbox can wait until the cup's empty.
    - Breathe in before that first sip.
    - Brew one for you, and one for whoever's up next.
    - Find a seat by the window.
    - Take five slow minutes before the day gets loud.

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
  scenes:
    - Get out your favorite cup.
    - Let the phone ring for once.
    - Wrap both hands around the mug.
    - Pour a second cup if there's company.
    - Find the comfiest chair in the house.
    - Breathe in, then take that first sip.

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
  scenes:
    - Get the good glasses out.
    - Pour one for a friend.
    - Find a spot in the sun.
    - Put some music on.
    - Take that first sip slowly.
    - Here's to the end of a long day.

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
      - It's three o'clock. You need a snack.
    gift:
      - Know someone who's always snacking?
    treat_yourself:
      - Sharing is completely optional.
  scenes:
    - Put some out when friends come over.
    - Nobody says you have to share.
    - Step away from the desk for a minute.
    - Take that first bite slowly.
    - You might want a good hiding place.
    - Pour a drink and make it a proper break.

pantry:
  nouns: sauce, hot sauce, honey, jam, olive oil, chili oil, chilli oil, seasoning, spice, salsa,
    syrup, chutney, pesto, vinegar, peanut butter, pasta, marmalade, pickles, kimchi, sauerkraut,
    rice, noodles, flour, rub, salt, mustard, relish, dressing, curry paste, butter, cheese,
    maple syrup, chili crisp, almond butter, spice blend, marinade, ketchup, tahini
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
  scenes:
    - Clear a spot at the front of the shelf.
    - Start with a little, then taste.
    - Follow a recipe, or make one up.
    - Call everyone to the table.
    - See what's in the fridge, and get creative.
    - The cook always gets the first taste.

mints:
  nouns: gum, mints, lozenges
  fallback_angles: gift, treat_yourself
  hashtags: onthego, whatsinmybag
  hooks:
    problem_and_fix:
      - Always asking friends for a piece?
    daily_routine:
      - Keys, phone, wallet. What's missing?
  scenes:
    - Keep some in the car.
    - Take a piece after lunch.
    - Somebody's bound to ask for one.
    - Stash some in your desk drawer.
    - Check your pocket on the way out.
    - Share with friends, or don't.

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
  scenes:
    - Always read the label first.
    - Know what you're taking, and why.
    - Your routine is your own.
    - Compare it with what's on your shelf.
    - Take your time choosing.
