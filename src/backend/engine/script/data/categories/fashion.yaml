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
    first_look:
      - Your next outfit starts here.
  scenes:
    - Pair (it|them) with something you already love. That's tomorrow's outfit decided.
    - Keep things casual for the coffee run. Swap the shoes, and go to dinner.
    - Everyone has a piece they reach for first. This could be yours.
    - Think of the next plan on your calendar. Now you know what to wear.
    - Picture (it|them) on the hanger tomorrow morning. What would you wear (it|them) with?
    - Wear (it|them) your own way. You make the dress code.

outerwear:
  nouns: jacket, coat, raincoat, parka, fleece, scarf, beanie, gloves, mittens, umbrella,
    windbreaker, poncho, shawl, rain coat, winter coat, trench coat, chore coat, overcoat, peacoat,
    anorak, gilet, puffer vest, balaclava, earmuffs, snood
  hashtags: outerwear, ootd, getoutside
  hooks:
    problem_and_fix:
      - Never dressed for the forecast?
    daily_routine:
      - Heading out? Grab (this|these) first.
    gift:
      - Know someone who's always outdoors?
    treat_yourself:
      - Treat yourself before the weather turns.
    first_look:
      - Outdoors a lot? Watch this.
  scenes:
    - Check the forecast, then go anyway. The park isn't going to walk itself.
    - Keep (it|them) by the front door. That's one less excuse to stay in.
    - Take the long way home for once. There's a hot drink waiting at the end.
    - Get some air before the light goes. Once around the block counts.
    - The weather will turn sooner or later. Be the one who planned ahead.
    - Take (it|them) on Monday's commute. Then again on Sunday's walk.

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
    first_look:
      - Your next pair is right here.
  scenes:
    - Put them on, and head out the door. Errands first, then wherever you like.
    - Your old pair has worked hard enough. Give it the day off.
    - Try them with your favorite outfit. Then try them with all the others.
    - Think of all the steps in your week. Take them in a pair you picked on purpose.
    - Think of your plans for the weekend. Now picture this pair coming along.
    - Leave them out tonight. Tomorrow's first decision is already made.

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
    first_look:
      - Jewelry lovers, look at this.
  scenes:
    - Wear (it|them) solo, or with your old favorites. There's no wrong way.
    - Don't save (it|them) for special occasions. A plain white tee is occasion enough.
    - Put (it|them) on for Monday's meeting. Then again for Saturday night.
    - One last look in the mirror. Now the outfit's finished.
    - Open your jewelry box, and take a look. What's missing?
    - Every piece you own has a story. Start the next one today.

bags:
  has_motifs: true
  nouns: bag, tote, tote bag, backpack, handbag, purse, wallet, clutch, pouch, satchel, duffel,
    card holder, crossbody, crossbody bag, shoulder bag, sling bag, fanny pack, belt bag,
    duffel bag, gym bag, messenger bag, laptop bag, weekender bag, rucksack, briefcase
  hashtags: everydaycarry, whatsinmybag, accessories
  hooks:
    problem_and_fix:
      - Pockets stuffed again?
    daily_routine:
      - Don't leave home without (this|these).
    gift:
      - Know someone who's always on the go?
    treat_yourself:
      - Still carrying the same old thing?
    first_look:
      - Always on the go? Watch this.
  scenes:
    - Move the essentials over. The old receipts can stay behind.
    - Keep (it|them) by the door. Grab, go, and see where the day takes you.
    - Take (it|them) on Monday's commute. Then bring (it|them) along on Saturday.
    - Some things go everywhere with you. Those are worth choosing well.
    - Your old one has done its time. Let it retire.
    - Think about where you're headed next. Now picture (it|them) coming along.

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
    first_look:
      - Your next frames are right here.
  scenes:
    - Put them on, and check the mirror. Go on, check again.
    - Your old pair has had a good run. Give it the day off.
    - Picture them with your favorite outfit. Now picture them in every photo.
    - People see your frames before your shoes. So choose them with care.
    - You own more than one pair of shoes. Why stop at one pair of frames?
    - Wear them out this weekend. No occasion needed.

accessories:
  nouns: hat, cap, belt, scrunchie, headband, hair clip, claw clip, bandana, bow tie, keychain,
    enamel pin, baseball cap, necktie, barrette, keyring, lanyard
  hashtags: accessories, styleinspo, ootd
  hooks:
    problem_and_fix:
      - Outfit feeling a bit plain?
    daily_routine:
      - One last thing before you leave.
    treat_yourself:
      - Go on. It's the little things.
    first_look:
      - Love a finishing touch?
  scenes:
    - Match (it|them), or clash on purpose. It's your look.
    - Start with something simple, then add (this|these). That's all it takes.
    - You don't need a whole new wardrobe. Sometimes one detail will do.
    - Keep (it|them) by the door. Grab (it|them) on your way out.
    - Take (it|them) out this weekend. No occasion needed.
    - Anyone can buy the same outfit. The details make it yours.
