# Product categories. ../phrases.py describes the fields.

clothing:
  nouns: shirt, t-shirt, tee, dress, trousers, pants, jeans, skirt, sweater, jumper, cardigan,
    hoodie, sweatshirt, blouse, shorts, jumpsuit, crop top, tank top, overalls, blazer, vest,
    kimono, pullover, joggers, sweatpants, chinos, polo, tunic, bodysuit, camisole, dungarees,
    kaftan
  hashtags: ootd, outfitinspo, style
  hooks:
    problem_and_fix:
      - Full closet, nothing to wear?
      - Bored of the same three outfits?
    daily_routine:
      - Today's outfit starts here.
      - Getting dressed? Start with (this|these).
    gift:
      - Shopping for your most stylish friend?
    treat_yourself:
      - Your closet has room for one more.
  scenes:
    - Free up a hanger in your closet.
    - Dress (it|them) up, or keep things casual.
    - Pair (it|them) with something you already love.
    - Add your favorite shoes.
    - One last look in the mirror, and you're out the door.
    - Coffee run or dinner plans, you decide.
    - Style (it|them) your own way.

outerwear:
  nouns: jacket, coat, raincoat, parka, fleece, scarf, beanie, gloves, mittens, umbrella,
    windbreaker, poncho, shawl, rain coat, winter coat, trench coat
  hashtags: outerwear, ootd, getoutside
  hooks:
    problem_and_fix:
      - Never dressed for the forecast?
    daily_routine:
      - Heading out? Grab (this|these) first.
    gift:
      - Know someone who's always outdoors?
  scenes:
    - Check the forecast, then go anyway.
    - Keep (it|them) by the front door.
    - Take the long way through the park.
    - City streets or country lanes, you pick.
    - Get some fresh air before the light goes.
    - There's a hot drink waiting at the end.

footwear:
  has_motifs: true
  nouns: shoe, sneaker, trainers, boot, sandal, loafer, heels, slides, clogs, wool runner,
    running shoe, socks, flats, mules, moccasin, flip flops, espadrilles
  hashtags: shoes, footwear, ootd
  hooks:
    problem_and_fix:
      - Wearing the same pair every day?
      - Old pair seen better days?
    daily_routine:
      - Every outfit starts from the ground up.
    gift:
      - Know their shoe size?
    treat_yourself:
      - There's always room for one more pair.
  scenes:
    - Try them with your favorite outfit.
    - Put them on, and head out the door.
    - Errands first, then wherever you like.
    - Meet a friend on the way.
    - Take the long way home.
    - Give your old pair the day off.

jewelry:
  has_motifs: true
  nouns: necklace, earring, bracelet, ring, pendant, anklet, brooch, bangle, hoops, studs, watch,
    choker, cufflinks, signet ring, stacking ring, engagement ring, locket, ear cuff
  hashtags: jewelry, accessories, jewelrylover
  hooks:
    problem_and_fix:
      - Outfit missing a little something?
    daily_routine:
      - Every outfit needs a finishing touch.
    gift:
      - Shopping for a jewelry lover?
    treat_yourself:
      - Don't wait for it to be a gift.
  scenes:
    - Wear (it|them) solo, or with your old favorites.
    - No need to save (it|them) for special occasions.
    - Try (it|them) with a plain white tee.
    - Make some room in the jewelry box.
    - One last look in the mirror.
    - From Monday meetings to Saturday nights.

bags:
  has_motifs: true
  nouns: bag, tote, tote bag, backpack, handbag, purse, wallet, clutch, pouch, satchel, duffel,
    suitcase, card holder, crossbody, crossbody bag, shoulder bag, sling bag, fanny pack, belt bag,
    duffel bag, gym bag, messenger bag, laptop bag, weekender bag, rucksack, briefcase
  hashtags: everydaycarry, whatsinmybag, accessories
  hooks:
    problem_and_fix:
      - Still stuffing everything in your pockets?
    daily_routine:
      - Don't leave home without (this|these).
    gift:
      - Know someone who's always on the go?
  scenes:
    - Think about what you carry every day.
    - Leave the old receipts behind.
    - Grab (it|them) on your way out the door.
    - Monday's commute, or Saturday's plans.
    - Pack the essentials and go.
    - See where the day takes you.

eyewear:
  has_motifs: true
  nouns: sunglasses, eyeglasses, reading glasses, blue light glasses, spectacles, readers,
    blocking glasses
  hashtags: eyewear, newframes, accessories
  hooks:
    problem_and_fix:
      - Same frames for years?
    daily_routine:
      - People notice your glasses first.
    treat_yourself:
      - Time for a new look.
  scenes:
    - Picture them with your favorite outfit.
    - Check the mirror, then check again.
    - Have a look from the side, too.
    - Give your old pair a day off.
    - Hair up or hair down, you decide.

accessories:
  nouns: hat, cap, belt, scrunchie, headband, hair clip, claw clip, bandana, bow tie, keychain,
    enamel pin, baseball cap, necktie, barrette, keyring, lanyard
  hashtags: accessories, styleinspo, ootd
  hooks:
    problem_and_fix:
      - Outfit feeling a bit plain?
    daily_routine:
      - One last thing before you leave.
  scenes:
    - Match (it|them), or clash on purpose.
    - Start with something simple, then add (this|these).
    - Weekday or weekend, you decide.
    - Make the look your own.
    - Grab (it|them) on your way out.
