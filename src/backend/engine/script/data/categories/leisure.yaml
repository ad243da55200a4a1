# Product categories. ../phrases.py describes the fields.

audio:
  has_mechanism: true
  has_motifs: true
  nouns: headphones, earbuds, earphones, headset, speaker, soundbar, turntable
  hashtags: audio, musiclover, techfinds
  hooks:
    problem_and_fix:
      - Does your playlist deserve better?
      - Time to rethink how you listen?
    daily_routine:
      - Every day needs a soundtrack.
    gift:
      - Shopping for a music lover?
    treat_yourself:
      - Your playlist called. It wants (this|these).
  scenes:
    - Queue up your favorite album.
    - Press play, and get on with your day.
    - Catch up on that podcast.
    - Put that one song on repeat.
    - Squeeze in one more track before you stop.
    - Dancing in the kitchen is optional.
    - Music, podcasts or audiobooks, you pick.

tech:
  has_mechanism: true
  has_motifs: true
  nouns: charger, power bank, cable, keyboard, mouse, phone case, iphone case, laptop stand,
    phone stand, phone holder, phone mount, webcam, camera, monitor, smartwatch, smart watch,
    tablet, laptop, projector, microphone, tripod, ring light, desk mat, drone, hub, controller,
    tracker, neck fan, desk fan, mouse pad, gaming mouse, charging station, charging cable, usb hub,
    docking station, screen protector, selfie stick, monitor stand, stylus, flash drive
  hashtags: techfinds, gadgets, setup
  hooks:
    problem_and_fix:
      - Is your setup due for an upgrade?
    daily_routine:
      - Let's talk about your everyday tech.
    gift:
      - Know someone who loves gadgets?
    treat_yourself:
      - Your setup has room for (this|these).
  scenes:
    - Think about the tech you use every day.
    - Picture (it|them) with the rest of your gear.
    - Work or play, that's up to you.
    - A good setup comes together piece by piece.
    - Compare (it|them) with what you use now.
    - Set things up your own way.

fitness:
  has_mechanism: true
  nouns: yoga mat, dumbbell, kettlebell, resistance band, jump rope, foam roller, leggings,
    sports bra, yoga block, racket, paddle, pickleball paddle, ankle weights, exercise mat,
    exercise bike, treadmill, ab roller, boxing gloves
  hashtags: fitness, workout, getmoving
  hooks:
    problem_and_fix:
      - Workout gear seen better days?
    daily_routine:
      - Time to get moving.
    gift:
      - Know someone who never skips a workout?
  scenes:
    - Put your workout playlist on.
    - Start with ten minutes.
    - Go at your own pace.
    - Showing up is the hard part.
    - Before work or after, you decide.
    - Don't forget to stretch.

outdoors:
  has_mechanism: true
  nouns: tent, sleeping bag, hammock, lantern, headlamp, cooler, camping chair, camping stove, bike,
    bike light, helmet, skateboard, kayak, picnic blanket, beach towel, camping hammock,
    camping tent, camping lantern, sleeping pad, trekking poles, fishing rod, dry bag, paddle board
  hashtags: outdoors, adventure, getoutside
  hooks:
    problem_and_fix:
      - Been indoors all week?
    daily_routine:
      - The weekend starts here.
    gift:
      - Know someone who's always outside?
  scenes:
    - Pick a spot on the map.
    - Leave early, and take the scenic route.
    - Bring a friend and some snacks.
    - The emails can wait until Monday.
    - Stay out a little longer.

toys:
  has_mechanism: true
  nouns: toy, blocks, doll, plush, plushie, teddy bear, stuffed animal, play kitchen, rattle,
    stacker, train set, building blocks, stacking blocks, alphabet blocks, busy board, dollhouse,
    play tent
  fallback_angles: treat_yourself
  hashtags: playtime, kidstoys, parenting
  hooks:
    problem_and_fix:
      - Out of ideas for playtime?
      - Rainy day, and the kids are bored?
    daily_routine:
      - Clear the floor. It's playtime.
    gift:
      - Shopping for a little one?
      - Kid's birthday coming up?
  scenes:
    - Get down on the floor and join in.
    - Let the kids take the lead.
    - See what little minds come up with.
    - Tidying up can wait.
    - Bring (it|them) out on a rainy afternoon.
    - Kids are only little once.
    - Grown-ups get a turn, too.

baby:
  nouns: onesie, swaddle, bib, stroller, romper, teether, crib, diaper bag, sleep sack,
    baby carrier, pacifier, high chair, burp cloth, baby monitor
  audiences: baby, newborn, toddler, kids, girls, boys
  fallback_angles: treat_yourself
  hashtags: parenting, littleones, familylife
  hooks:
    problem_and_fix:
      - Overwhelmed by all the kids' gear?
    daily_routine:
      - Life with a little one is busy.
    gift:
      - Shopping for a growing family?
  scenes:
    - The days are long, and the years are short.
    - You've got enough to think about.
    - Take the photo. They grow so fast.
    - Every family does it their own way.
    - You know your little one best.

pets:
  nouns: leash, scratching post, cat tree, litter box, catnip
  audiences: dog, dogs, cat, cats, puppy, kitten, pet, pets
  fallback_angles: gift, treat_yourself
  hashtags: pets, petparent, petlife
  hooks:
    problem_and_fix:
      - Got a picky pet at home?
    daily_routine:
      - We all know who runs your house.
    gift:
      - Who's the real favorite at home?
  scenes:
    - You know that look your pet gives you.
    - Let your pet have a good sniff first.
    - Pets are family, after all.
    - Have the camera ready.
    - You know your pet better than anyone.
    - Go on, spoil your best friend.

stationery:
  has_motifs: true
  nouns: notebook, journal, planner, pen, pencil, sticker, sketchbook, calendar, diary, washi tape,
    notepad, bookmark, fountain pen, gel pen, ballpoint pen, pencil case, sticky notes
  hashtags: stationery, deskinspo, papergoods
  hooks:
    problem_and_fix:
      - Too much screen, not enough paper?
    daily_routine:
      - Ten quiet minutes at your desk.
    gift:
      - Know a stationery lover?
  scenes:
    - Clear a little space on the desk.
    - Put the phone on silent.
    - Neat or messy, it's up to you.
    - Start with one small idea.
    - Make a drink and settle in.

books:
  has_motifs: true
  nouns: book, novel, cookbook, zine, paperback, comic
  hashtags: booktok, reading, bookish
  hooks:
    problem_and_fix:
      - Don't know what to read next?
    daily_routine:
      - Swap the scrolling for a few pages.
    gift:
      - Know a bookworm?
  scenes:
    - Find your favorite chair.
    - Put the phone on silent.
    - Start with the first page, and see.
    - Make some room on the shelf.
    - Make a drink and settle in.

hobbies:
  has_mechanism: true
  nouns: board game, card game, game, puzzle, jigsaw, dice, crochet kit, embroidery kit, craft
    kit, yarn, paint set, guitar, ukulele
  hashtags: hobbies, nightin, screenfree
  hooks:
    problem_and_fix:
      - Another evening lost to scrolling?
    daily_routine:
      - Here's the plan for tonight.
    gift:
      - Know someone who loves a hobby?
  scenes:
    - Switch the TV off for once.
    - Clear some space and settle in.
    - Put some snacks within reach.
    - Save a rainy afternoon for this.
    - There's no need to watch the clock.

digital:
  has_mechanism: true
  has_motifs: true
  nouns: template, preset, ebook, e-book, printable, spreadsheet, digital planner, online
    course, app, sewing pattern, crochet pattern, knitting pattern
  title_keywords: download, printable, pdf, svg, ebook, template
  fallback_angles: gift, treat_yourself
  hashtags: digitalproducts, creatortools
  hooks:
    problem_and_fix:
      - Not sure where to start?
    daily_routine:
      - Got ten minutes today?
  scenes:
    - Set aside a little time this week.
    - Start with one small step.
    - Go at your own pace.
    - Make a drink and dive in.
