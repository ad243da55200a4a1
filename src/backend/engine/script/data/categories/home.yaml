# Product categories. ../phrases.py describes the fields.

candles:
  has_motifs: true
  nouns: candle, wax melts, incense, diffuser, room spray, reed diffuser
  hashtags: homefragrance, cozyhome, nightin
  hooks:
    problem_and_fix:
      - Do your evenings all feel the same?
      - Room missing a little something?
    daily_routine:
      - This is how evenings should start.
    gift:
      - Know someone who loves a night in?
    treat_yourself:
      - Cancel your plans. Stay in.
  scenes:
    - Turn the lights down low.
    - Grab a blanket and a good book.
    - Put your phone face down for a while.
    - Clear a spot on the coffee table.
    - Put on some slow music.
    - Let the evening take its time.
    - The dishes can wait until tomorrow.

drinkware:
  has_motifs: true
  nouns: mug, cup, teacup, teapot, kettle, french press, coffee grinder, coffee maker,
    espresso machine, milk frother, dripper, coffee cup, espresso cup, moka pot, tea infuser
  hashtags: coffeetime, morningritual, kitchenfinds
  hooks:
    problem_and_fix:
      - Coffee break feeling a bit dull?
    daily_routine:
      - What do you reach for first?
      - Every morning starts right here.
    gift:
      - Know someone who loves a hot drink?
    treat_yourself:
      - Your morning drink deserves (this|these).
  scenes:
    - Make your usual, just how you like it.
    - Clear a spot in the kitchen.
    - Find a seat by the window.
    - The inbox can wait five more minutes.
    - Take that first sip slowly.
    - There's always time for a refill.

bottles:
  nouns: water bottle, tumbler, flask, thermos, travel mug, bottle
  hashtags: hydration, onthego, everydaycarry
  hooks:
    problem_and_fix:
      - Still buying drinks on the go?
    daily_routine:
      - Fill up before you head out.
    gift:
      - Know someone who's always on the go?
  scenes:
    - Fill up on your way out.
    - Desk, gym or trail, you decide.
    - Keep (it|them) where you can see (it|them).
    - This is your reminder to take a sip.
    - Top up, and carry on.
    - Keys, phone, drink, go.

kitchen:
  has_mechanism: true
  nouns: pan, skillet, chef knife, chef's knife, kitchen knife, cutting board, chopping board,
    serving board, bowl, plate, apron, blender, air fryer, spatula, spoon, garlic press, grater,
    peeler, chopper, microwave, toaster, grill, barbecue, tea towel, dutch oven, food wraps,
    rolling pin, salad bowl, mixing bowl, serving bowl, dinner plate, kitchen scale, food scale,
    meat thermometer, baking mat, waffle maker, rice cooker, slow cooker, pressure cooker,
    stand mixer, hand mixer, food processor, wok, saucepan, colander, whisk, tongs, ladle,
    mandoline, salad spinner, can opener, knife sharpener, knife set, measuring cup, oven mitt,
    pepper grinder, spice rack, pizza stone, cookware
  hashtags: kitchenfinds, homecooking, kitchen
  hooks:
    problem_and_fix:
      - Cooking starting to feel like a chore?
    daily_routine:
      - It's almost dinner time.
    gift:
      - Know someone who loves to cook?
    treat_yourself:
      - Your kitchen has room for (this|these).
  scenes:
    - Roll up your sleeves.
    - Put some music on, and clear the counter.
    - Try that recipe you keep saving.
    - Dinner for one, or a table full of friends.
    - The cook always gets the first taste.
    - Call everyone to the table.

decor:
  has_motifs: true
  nouns: vase, lamp, rug, mirror, cushion, clock, planter, plant pot, coaster, shelf, table,
    coffee table, side table, wall mirror, throw pillow, chair, stool, sofa, desk, bench,
    candle holder, wall hanging, wreath, tray, ornament, neon sign, string lights, strip lights,
    pendant light, lampshade, pillow cover, plant hanger, tapestry, picture frame, photo frame,
    bookends, doormat, nightstand, bookshelf, ottoman, armchair, figurine, suncatcher, garland,
    sconce, dining table, bar stool
  hashtags: homedecor, interiorinspo, homefinds
  hooks:
    problem_and_fix:
      - Room missing a little something?
      - Bored of the same four walls?
    daily_routine:
      - Imagine coming home to (this|these).
    gift:
      - Know someone who just moved?
    treat_yourself:
      - Your home deserves a little attention.
  scenes:
    - You already know which corner.
    - Try (it|them) in one spot, then another.
    - Step back and take in the room.
    - A home comes together one piece at a time.
    - Picture (it|them) in the afternoon light.
    - No need to redo the whole room.

bedding:
  nouns: blanket, throw, pillow, pillowcase, duvet, duvet cover, quilt, sheets, mattress, pajamas,
    pyjamas, sleep mask, slippers, foam pillow, bed pillow, bed sheets, sheet set, comforter,
    mattress topper, bedspread
  hashtags: cozyhome, bedroominspo, nightroutine
  hooks:
    problem_and_fix:
      - Counting the hours until bedtime?
    daily_routine:
      - The best part of the day? Bedtime.
    gift:
      - Know someone who loves sleeping in?
  scenes:
    - Dim the lights.
    - Leave your phone across the room.
    - One more chapter, then lights out.
    - Make it an early night.
    - Sunday morning has no alarm.
    - Tomorrow can wait.

art:
  has_motifs: true
  nouns: print, art print, poster, oil painting, wall art, portrait, illustration
  hashtags: wallart, homedecor, artlover
  hooks:
    problem_and_fix:
      - Still staring at a blank wall?
    daily_routine:
      - Imagine seeing (this|these) every day.
    gift:
      - Know someone with bare walls?
  scenes:
    - You already know which wall.
    - Try over the sofa, or by the front door.
    - Step back and take it all in.
    - Hang (it|them) solo, or start a gallery wall.
    - Your walls should say something about you.

garden:
  nouns: plant, houseplant, succulent, monstera, cactus, bouquet, flowers, terrarium, bird
    feeder, birdhouse, watering can, flower seeds, bonsai
  hashtags: naturelover, homeandgarden, slowliving
  hooks:
    problem_and_fix:
      - Need more nature in your day?
    daily_routine:
      - Start the day with a little nature.
    gift:
      - Know a nature lover?
  scenes:
    - Find just the right spot.
    - Take a look while the kettle boils.
    - Give your eyes a break from the screen.
    - Slow down and notice the little things.
    - Nature doesn't do rush hour.

household:
  has_mechanism: true
  nouns: cleaner, detergent, vacuum, mop, sponge, dish soap, storage box, drill, screwdriver,
    wrench, flashlight, multitool, stain remover, saw, hammer, pliers, scissors, shears, sander,
    ladder, hose, shovel, vacuum cleaner, broom, squeegee, duster, scrubber, tape measure
  fallback_angles: gift, treat_yourself
  hashtags: homehacks, homefinds, getitdone
  hooks:
    problem_and_fix:
      - Still putting that job off?
    daily_routine:
      - It's chore day. Let's go.
  scenes:
    - Roll up your sleeves.
    - Put a podcast on and get started.
    - Start with the job you've been avoiding.
    - One thing at a time.
    - Then cross it off the list.
    - After that, put your feet up.

# Also the category of a physical product whose noun is unlisted or ambiguous.
other_goods:
  has_mechanism: true
  nouns: set, kit, holder, stand, rack, case, cover, mat, dispenser, machine, brush, fountain, fan,
    oil, harness, collar, cream, gel, powder, spray, bed, treats, pad, light, pump, mount, tool,
    organizer, organiser, hot water bottle, adapter, album, basket, bin, board, box, brace, bracket,
    bucket, bulb, cabinet, caddy, cam, carrier, cart, clamp, clip, clipper, comb, compressor,
    console, container, cord, corrector, crate, cube, curtain, cutter, decal, dish, dock, dryer,
    filter, frame, grinder, hanger, heater, hook, humidifier, inflator, insole, jar, jug, knife,
    knob, label, lid, liner, lock, magnet, maker, marker, mask, massager, mold, opener, patch,
    pitcher, plug, pot, printer, protector, purifier, remover, roller, scale, scraper, sensor,
    shaver, sign, slicer, steamer, stopper, strap, swimsuit, thermometer, timer, toothbrush,
    toothpaste, topper, towel, trimmer, warmer, watch band, shower head, trash can, wine glass,
    greeting card, birthday card, night light, wipes, wrap, bra, underwear, binoculars, scooter,
    kite
  fallback_angles: gift, treat_yourself
