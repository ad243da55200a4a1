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
      - Treat your ears for once.
    first_look:
      - Music lovers, listen up.
  scenes:
    - Queue up your favorite album. Play it from the first track to the last.
    - You're weeks behind on that podcast. Press play, and catch up.
    - Put that one song on repeat. Dancing in the kitchen is optional.
    - Think of how many hours you listen every week. Pick your gear with that in mind.
    - The chores still need doing. At least you pick the soundtrack.
    - You already know which song you'd play first. Go and queue it up.

tech:
  has_mechanism: true
  has_motifs: true
  nouns: charger, power bank, cable, keyboard, mouse, phone case, iphone case, laptop stand,
    phone stand, phone holder, phone mount, webcam, camera, monitor, smartwatch, smart watch,
    tablet, laptop, projector, microphone, tripod, ring light, desk mat, drone, hub, controller,
    tracker, neck fan, desk fan, mouse pad, gaming mouse, charging station, charging cable, usb hub,
    docking station, screen protector, selfie stick, monitor stand, stylus, flash drive, router,
    ssd, hard drive, memory card, gimbal, e-reader, power strip, gamepad, label maker, scanner,
    walkie talkie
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
    first_look:
      - Gadget lovers, look at this.
  scenes:
    - Think about the tech you use every day. That's where an upgrade counts.
    - A good setup comes together piece by piece. This could be the next one.
    - Take a look at what you're using now. You know if it's time.
    - Use (it|them) for work, or use (it|them) for play. Nobody's checking.
    - You've been making do for long enough. Set things up the way you want them.
    - Picture (it|them) with the rest of your gear. You've already picked the spot.

fitness:
  has_mechanism: true
  nouns: yoga mat, dumbbell, kettlebell, resistance band, jump rope, foam roller, leggings,
    sports bra, yoga block, paddle, ankle weights, exercise mat, exercise bike, treadmill,
    ab roller, boxing gloves, pull up bar, walking pad, rowing machine, weight bench, barbell,
    weighted vest, exercise ball, balance board, grip strengthener
  hashtags: fitness, workout, getmoving
  hooks:
    problem_and_fix:
      - Workout gear seen better days?
    daily_routine:
      - Time to get moving.
    gift:
      - Know someone who never skips a workout?
    treat_yourself:
      - You put in the work. Treat yourself.
    first_look:
      - Training this week? Watch this.
  scenes:
    - Put your playlist on, and start small. Showing up is the hard part.
    - Go before work, or go after. Just go at your own pace.
    - Leave (it|them) out where you'll see (it|them). That's one excuse gone.
    - You don't have to wait for Monday. Any day can be day one.
    - You bring the effort. Bring gear you like, too.
    - Put your next session on the calendar. Then keep the appointment.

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
    treat_yourself:
      - You've earned a weekend outside.
    first_look:
      - Rather be outside? Watch this.
  scenes:
    - Pick a spot on the map. Leave early, and take the scenic route.
    - Bring a friend and some snacks. The emails can wait until Monday.
    - You keep saying you'll get out more. Put a date on it.
    - Stay out a little longer. The sofa will still be there.
    - Get your gear ready on Friday night. On Saturday, just go.
    - Nobody remembers a weekend of scrolling. Go make one you will.

toys:
  has_mechanism: true
  nouns: toy, blocks, doll, plush, plushie, teddy bear, stuffed animal, play kitchen, rattle,
    stacker, train set, building blocks, stacking blocks, alphabet blocks, busy board, dollhouse,
    play tent, magnetic tiles, play mat, balance bike, puppet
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
    first_look:
      - Got little ones? Watch this.
  scenes:
    - Get down on the floor, and let the kids take the lead. Tidying up can wait.
    - Bring (it|them) out on a rainy afternoon. See what little minds come up with.
    - Kids are only little once. Say yes to one more game.
    - Switch the cartoons off for a while. Grown-ups get a turn, too.
    - Someone's going to say they're bored this weekend. Have your answer ready.
    - Hand (it|them) over, and stand back. Have the camera ready.

baby:
  nouns: onesie, swaddle, bib, stroller, romper, teether, crib, diaper bag, sleep sack,
    baby carrier, pacifier, high chair, burp cloth, baby monitor, sleepsuit, babygrow, changing mat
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
    first_look:
      - Parents, this one's for you.
  scenes:
    - The days are long, and the years are short. Take the photo.
    - Everyone has advice for you. But you know your little one best.
    - You've got enough to think about. Cross this one off the list.
    - Every family does it their own way. Pick what works for yours.
    - Know a parent who's still looking? Send this to the group chat.

pets:
  nouns: leash, scratching post, cat tree, litter box, catnip, poop bag, lick mat, snuffle mat,
    paw cleaner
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
    first_look:
      - Pet parents, this one's for you.
  scenes:
    - You know that look your pet gives you. Go on, give in.
    - Your camera roll is all pet photos. There's room for one more.
    - You know your pet better than anyone. You can already picture it.
    - The last few parcels were for you. It's your pet's turn.
    - Your pet never asks for much. Well, apart from dinner.
    - Your best friend can't shop online. That part's up to you.

stationery:
  has_motifs: true
  nouns: notebook, journal, planner, pen, pencil, sticker, sketchbook, calendar, diary, washi tape,
    notepad, bookmark, fountain pen, gel pen, ballpoint pen, pencil case, sticky notes
  hashtags: stationery, deskinspo, papergoods
  hooks:
    problem_and_fix:
      - Too much screen, not enough paper?
    daily_routine:
      - Take a quiet moment at your desk.
    gift:
      - Know a stationery lover?
    treat_yourself:
      - Your desk deserves something new.
    first_look:
      - Stationery lovers, look at this.
  scenes:
    - Clear a little space on the desk. Put the phone on silent.
    - Make a drink, and settle in. Start with one small idea.
    - Keep it neat, or make a mess. Nobody's grading you.
    - Don't save (it|them) for something important. Today is important enough.
    - You look at a screen all day. Give paper a turn.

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
    treat_yourself:
      - There's always room for one more book.
    first_look:
      - Readers, this one's for you.
  scenes:
    - Find your favorite chair, and put the phone on silent. Start with the first page.
    - Make some room on the shelf. Yes, there's always room.
    - Keep (it|them) by the bed. Swap tonight's scrolling for a few pages.
    - Make a drink, and settle in. Everything else can wait.
    - Read (it|them) first, then lend (it|them) to a friend. Good luck getting (it|them) back.

hobbies:
  has_mechanism: true
  nouns: board game, card game, game, puzzle, jigsaw, dice, crochet kit, embroidery kit, craft kit,
    yarn, paint set, pottery kit, knitting kit, painting kit, making kit, model kit,
    cross stitch kit, felting kit, chess set, playing cards, tarot deck, dominoes, telescope,
    sewing machine, loom
  hashtags: hobbies, nightin, screenfree
  hooks:
    problem_and_fix:
      - Another evening lost to scrolling?
    daily_routine:
      - Here's the plan for tonight.
    gift:
      - Know someone who loves a hobby?
    treat_yourself:
      - When did you last do something for fun?
    first_look:
      - Need a new hobby? Watch this.
  scenes:
    - Switch the TV off for once. Clear some space, and settle in.
    - Save a rainy afternoon for this. Put some snacks within reach.
    - Not everything has to be productive. Some things are just for fun.
    - Give it one evening. There's no need to watch the clock.
    - Someone's going to ask what you did this weekend. Have a better answer.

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
      - Got a spare moment today?
    first_look:
      - Starting from scratch? Don't.
  scenes:
    - Set aside a little time this week. Start with one small step.
    - Make a drink, and dive in. Go at your own pace.
    - You've been meaning to get to this. Today's as good a day as any.
    - Close the other tabs. One place to start is all you need.
    - There's never a perfect time to start. So pick an ordinary one.
