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
    first_look:
      - Homebodies, this one's for you.
  scenes:
    - Turn the lights down low. Grab a blanket and a good book.
    - Put your phone face down, and put on some slow music. The dishes can wait until tomorrow.
    - Clear a spot on the coffee table. Tonight, you're staying in.
    - Friends are on their way. Set the mood before the doorbell rings.
    - Shut the laptop, and kick off your shoes. The evening starts when you say so.
    - Don't save (it|them) for guests. You live here, too.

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
    first_look:
      - Take your hot drinks seriously?
  scenes:
    - Make your usual, just how you like it. The inbox can wait a little longer.
    - Find a seat by the window. Take that first sip slowly.
    - You make that drink every single day. You might as well enjoy the ritual.
    - Give (it|them) a spot on the counter. Some things don't belong at the back of a cupboard.
    - Picture Sunday morning, with nowhere to be. There's always time for a refill.
    - The house is still asleep. It's just you and the first cup.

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
    first_look:
      - Had any water today?
  scenes:
    - Fill up on your way out. Keys, phone, drink, go.
    - Keep (it|them) on your desk, where you can see (it|them). That's your reminder to take a sip.
    - Take (it|them) to work on Monday. Take (it|them) up a hill on Saturday.
    - Think of all the drinks you bought last month. Next month, bring your own.
    - Walk straight past the vending machine. You came prepared.
    - Long day ahead? Top up, and carry on.

kitchen:
  has_mechanism: true
  nouns: pan, skillet, chef knife, chef's knife, kitchen knife, cutting board, chopping board,
    serving board, bowl, plate, apron, blender, air fryer, spatula, spoon, garlic press, grater,
    peeler, chopper, microwave, toaster, grill, barbecue, tea towel, dutch oven, food wraps,
    rolling pin, salad bowl, mixing bowl, serving bowl, dinner plate, kitchen scale, food scale,
    meat thermometer, baking mat, waffle maker, rice cooker, slow cooker, pressure cooker,
    stand mixer, hand mixer, food processor, wok, saucepan, colander, whisk, tongs, ladle,
    mandoline, salad spinner, can opener, knife sharpener, knife set, measuring cup, oven mitt,
    pepper grinder, spice rack, pizza stone, cookware, proofing basket, banneton, baking sheet,
    baking dish, cake tin, cookie cutter, butter dish, spoon rest, trivet, placemat, napkin,
    tablecloth, mortar and pestle, juicer, vacuum sealer, ice cream maker, pasta maker, bread maker,
    pizza oven, griddle, lunch box, bento box, egg cooker, spiralizer, corkscrew, cocktail shaker,
    charcuterie board, cheese board, oil sprayer, bread knife, paring knife, cleaver, cutlery,
    chopsticks, strainer, portable blender, ice cube tray, air fryer liner, knife block
  hashtags: kitchenfinds, homecooking, kitchen
  hooks:
    problem_and_fix:
      - Has cooking become a chore?
    daily_routine:
      - It's almost dinner time.
    gift:
      - Know someone who loves to cook?
    treat_yourself:
      - Your kitchen has room for (this|these).
    first_look:
      - Home cooks, this one's for you.
  scenes:
    - Put some music on, and clear the counter. Tonight, you're cooking.
    - You know that recipe you keep saving. This is the week you make it.
    - Cook for one, or for a table full of friends. Either way, you get the first taste.
    - You're in that kitchen every day. Fill it with things you like using.
    - Close the takeout app. Roll up your sleeves instead.
    - Picture Sunday, with something good on the stove. Now call everyone to the table.

decor:
  has_motifs: true
  nouns: vase, lamp, rug, mirror, cushion, clock, planter, plant pot, coaster, shelf, table,
    coffee table, side table, wall mirror, throw pillow, chair, stool, sofa, desk, bench,
    candle holder, wall hanging, wreath, tray, ornament, neon sign, string lights, strip lights,
    pendant light, lampshade, pillow cover, plant hanger, tapestry, picture frame, photo frame,
    bookends, doormat, nightstand, bookshelf, ottoman, armchair, figurine, suncatcher, garland,
    sconce, dining table, bar stool, cushion cover, trinket dish, ring dish, jewellery dish,
    jewelry dish, jewelry box, wallpaper, chandelier, sculpture, bookcase, dresser, sideboard, pouf,
    table runner, wall decal, fairy lights, reading light, book light, egg chair, incense holder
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
    first_look:
      - Love a home find? Watch this.
  scenes:
    - You already know which corner. Picture (it|them) there tonight.
    - Try (it|them) in one spot, then another. Then step back and take in the room.
    - No need to redo the whole room. A home comes together one piece at a time.
    - You walk past that empty spot every day. Give it something to do.
    - Wait until your next guests come over. Then give them the tour.
    - You spend a lot of your life at home. Make it look like you live there.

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
    treat_yourself:
      - You've earned an early night.
    first_look:
      - Love an early night? Watch this.
  scenes:
    - Dim the lights, and leave your phone across the room. Tomorrow can wait.
    - Make it an early night. One more chapter, then lights out.
    - Picture Sunday morning, with no alarm. Nobody needs you just yet.
    - You go to bed every single night. That's worth a little attention.
    - Say no to those plans. You've got a night in to get to.
    - It's raining outside, and you've got nowhere to be. Stay right where you are.

art:
  has_motifs: true
  nouns: print, art print, poster, oil painting, wall art, portrait, illustration, pet portrait,
    house portrait
  hashtags: wallart, homedecor, artlover
  hooks:
    problem_and_fix:
      - Still staring at a blank wall?
    daily_routine:
      - Imagine seeing (this|these) every day.
    gift:
      - Know someone with bare walls?
    treat_yourself:
      - Your walls deserve something new.
    first_look:
      - Got a wall to fill?
  scenes:
    - You already know which wall. You've been meaning to fill it for months.
    - Try over the sofa, or by the front door. Then step back and take it all in.
    - Hang (it|them) solo, or start a gallery wall. You're the curator.
    - Your walls should say something about you. Let this be the opening line.
    - Put (it|them) where you have your morning coffee. That's your new view.
    - Wait until your next guests come over. See where they stop and look.

garden:
  nouns: plant, houseplant, succulent, monstera, cactus, bouquet, flowers, terrarium, bird feeder,
    birdhouse, watering can, flower seeds, bonsai, garden bed, raised bed, planter box, grow light,
    grow kit, seed kit, herb garden, trowel, trellis, bird bath, wind chime, sprinkler,
    pruning shears, bee hotel, pothos, orchid
  hashtags: naturelover, homeandgarden, slowliving
  hooks:
    problem_and_fix:
      - Need more nature in your day?
    daily_routine:
      - Start the day with a little nature.
    gift:
      - Know a nature lover?
    first_look:
      - Nature lovers, look at this.
  scenes:
    - Find just the right spot. Then take a look while the kettle boils.
    - Give your eyes a break from the screen. Nature doesn't do notifications.
    - Slow down, and notice the little things. There's no hurry.
    - You can't always get out to the countryside. So bring a little of it home.
    - Put (it|them) where you'll pass by every day. See what's changed each morning.

household:
  has_mechanism: true
  nouns: cleaner, detergent, vacuum, mop, sponge, dish soap, drill, screwdriver, wrench, flashlight,
    multitool, stain remover, saw, hammer, pliers, scissors, shears, sander, ladder, hose, shovel,
    vacuum cleaner, broom, squeegee, duster, scrubber, tape measure, pressure washer, steam cleaner,
    lint roller, plunger, dustpan, dish brush, toilet brush, cleaning cloth, dryer balls,
    stud finder, laser level, socket set, glue gun, soldering iron, leaf blower, chainsaw, mower
  fallback_angles: gift, treat_yourself
  hashtags: homehacks, homefinds, getitdone
  hooks:
    problem_and_fix:
      - Still putting that job off?
    daily_routine:
      - It's chore day. Let's go.
    first_look:
      - Got a job to do? Watch this.
  scenes:
    - Start with the job you've been avoiding. Then cross it off the list.
    - Put a podcast on, and roll up your sleeves. After that, put your feet up.
    - That job won't do itself. But you can choose what you do it with.
    - Stop borrowing from the neighbors. Have your own when you need (it|them).
    - Pick a morning, and make a start. The list only gets shorter that way.

# Also the category of a physical product whose noun is unlisted or ambiguous.
other_goods:
  has_mechanism: true
  nouns: set, kit, holder, stand, rack, case, cover, mat, dispenser, machine, brush, fountain, fan,
    oil, harness, collar, cream, gel, powder, spray, bed, treats, pad, light, pump, mount, tool,
    hot water bottle, adapter, album, basket, bin, board, box, brace, bracket, bucket, bulb,
    cabinet, caddy, cam, carrier, cart, clamp, clipper, compressor, console, container, cord,
    corrector, crate, cube, curtain, cutter, decal, dish, dock, dryer, filter, frame, grinder,
    hanger, heater, hook, inflator, insole, jar, jug, knife, knob, label, lid, liner, lock, magnet,
    maker, marker, mask, massager, mold, opener, patch, pitcher, plug, pot, printer, protector,
    purifier, remover, roller, scale, scraper, sensor, shaver, sign, slicer, steamer, stopper,
    strap, swimsuit, thermometer, timer, topper, towel, trimmer, warmer, watch band, wine glass,
    greeting card, birthday card, wipes, wrap, bra, underwear, binoculars, scooter, kite,
    attachment, applicator, bumper, cane, compass, detector, divider, extender, extinguisher,
    filler, firewood, gate, gauge, guard, hamper, ice pack, magnifier, massage gun, meter,
    microscope, rail, ramp, rod, sealer, sharpener, splint, sprayer, stamp, tape, tester, wagon,
    whistle, swing, shoe tree, knife strip, sun shade
  fallback_angles: gift, treat_yourself
  scenes:
    - Think about what you're using now. Would you buy it again?
    - You know what you need better than anyone. So you be the judge.
    - Picture the day the parcel arrives. Where would you start?
    - Shop around, by all means. Just save this video first.
    - Some things stay on the list for months. This doesn't have to be one of them.
