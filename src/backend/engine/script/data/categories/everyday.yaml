# Product categories. ../phrases.py describes the fields.

storage:
  has_mechanism: true
  nouns: organizer, organiser, storage box, storage bin, storage basket, storage bag, shoe rack,
    coat rack, coat hook, wall hook, drawer divider, laundry basket, laundry hamper, drying rack,
    dish rack, shower caddy, storage container, clothes hanger, lazy susan, key holder,
    fruit hammock, canister, pegboard
  fallback_angles: gift, treat_yourself
  hashtags: homeorganization, declutter, homefinds
  hooks:
    problem_and_fix:
      - Is the clutter winning?
      - Nowhere to put it all?
    daily_routine:
      - Tidying the same spot every day?
    first_look:
      - Love getting organized?
  scenes:
    - You know which spot needs sorting. Start with that one.
    - Take everything out, and keep what you use. Then give it all a place.
    - Take a before photo. Then put some music on, and get started.
    - You don't have to sort everything today. One corner is a start.
    - Think of the last thing you had to hunt for. Where should it live?

appliances:
  has_mechanism: true
  nouns: humidifier, dehumidifier, air purifier, space heater, tower fan, ceiling fan,
    air conditioner, garment steamer, clothes steamer, steam iron, fabric shaver, ice maker,
    smart plug, smart bulb, doorbell, thermostat, water filter, shower head, bidet,
    bidet attachment, faucet, soap dispenser, trash can, bathroom scale, night light, door lock,
    smart lock, white noise machine, ice machine
  fallback_angles: gift, treat_yourself
  hashtags: homeupgrade, homegadgets, homefinds
  hooks:
    problem_and_fix:
      - Still making do at home?
    daily_routine:
      - Change one small thing at home.
    first_look:
      - Love a home upgrade? Watch this.
  scenes:
    - Not every home upgrade is a renovation. Some come in a box.
    - Walk through your home in your head. You already know where (it goes|they go).
    - You've been meaning to sort this out for months. Make this the week.
    - Think about what you use at home every day. That's where to spend your attention.
    - It's your home. Set it up the way you like it.

personal_care:
  has_mechanism: true
  nouns: toothbrush, toothpaste, water flosser, floss, mouthwash, tongue scraper, electric shaver,
    hair clipper, hair trimmer, nail clipper, epilator, tweezers, comb, foot file, shaving cream
  fallback_angles: gift
  hashtags: personalcare, morningroutine, selfcare
  hooks:
    problem_and_fix:
      - Bathroom kit due for a refresh?
    daily_routine:
      - Let's talk about your morning routine.
    first_look:
      - What's in your bathroom cabinet?
  scenes:
    - Open the bathroom cabinet, and take a look. When did you last change anything?
    - Some things you do on autopilot. They still deserve a little thought.
    - The door is shut, and the house is quiet. Take your time.
    - Looking after yourself is mostly small habits. Start with this one.
    - You'll be back at that sink tomorrow. Choose what you reach for.

car:
  has_mechanism: true
  nouns: dash cam, dashcam, tire inflator, tyre inflator, jump starter, car charger, car vacuum,
    car mount, car phone holder, car phone mount, car seat cover, car mat, car cover, gap filler,
    trunk organizer, steering wheel cover, wiper blade, windshield cover, ice scraper, car wax,
    roof rack, car air freshener, backup camera
  fallback_angles: treat_yourself
  hashtags: caraccessories, cartok, roadtrip
  hooks:
    problem_and_fix:
      - What's your car still missing?
    daily_routine:
      - Drive every day? Watch this.
    gift:
      - Know someone who loves their car?
    first_look:
      - Drivers, this one's for you.
  scenes:
    - Think of all the hours you spend driving. Set your car up for them.
    - There's a road trip in your future. Get ready before you pack.
    - School run, commute, groceries. Your car does a lot for you.
    - You always think of it halfway down the road. This time, sort it out first.
    - You don't need a new car. Just add something to the one you have.

travel:
  nouns: suitcase, luggage, packing cubes, luggage tag, passport holder, passport cover,
    travel pillow, travel adapter, toiletry bag, travel bag, luggage scale, travel backpack,
    neck pillow
  hashtags: travel, packwithme, travelessentials
  hooks:
    problem_and_fix:
      - Always packing at the last minute?
    daily_routine:
      - Your next trip starts here.
    gift:
      - Know someone who's always traveling?
    treat_yourself:
      - You've earned a trip. Pack for it.
    first_look:
      - Got a trip coming up?
  scenes:
    - The tickets are booked, and the countdown's on. Now for the packing list.
    - Lay everything out on the bed. Then decide what makes the trip.
    - Picture the departures board. Where are you headed first?
    - Think back to your last trip. What did you wish you'd brought?
    - Set your out-of-office. The emails can wait until you're back.

instruments:
  nouns: guitar, ukulele, kalimba, thumb piano, piano, harmonica, violin, banjo, tongue drum,
    handpan, ocarina, capo, guitar strap, guitar pick, guitar strings, guitar pedal, drumsticks,
    metronome, synthesizer
  hashtags: musician, practice, makemusic
  hooks:
    problem_and_fix:
      - Wish you played more music?
    daily_routine:
      - Make a little music today.
    gift:
      - Shopping for a musician?
    first_look:
      - Love making music? Watch this.
  scenes:
    - Pick a song you love. Start with the first few notes.
    - Close the door, and play it badly. That's how everyone starts.
    - Play for your friends, or just for the cat. It all counts as practice.
    - You listen to music all day. Make some of your own.
    - Put the phone down for a while. Give your hands something else to do.

sports:
  has_mechanism: true
  nouns: racket, racquet, pickleball paddle, rangefinder, golf club, golf ball, golf glove, putter,
    putting mat, football, basketball, soccer ball, volleyball, tennis ball, baseball glove,
    baseball bat, shin guards, swim goggles, swimming goggles, dartboard, frisbee, roller skates,
    surfboard, snowboard
  hashtags: sports, sportsgear, practice
  hooks:
    problem_and_fix:
      - Has your gear seen better days?
    daily_routine:
      - When's your next practice?
    gift:
      - Know someone who loves their sport?
    treat_yourself:
      - You've earned some new gear.
    first_look:
      - Serious about your sport?
  scenes:
    - Text your friends, and pick a time. Then get out there.
    - The practice is up to you. So is the gear.
    - You think about it all week. The weekend's nearly here.
    - Take it seriously, or do it for fun. Either way, show up.
    - Get your gear ready the night before. In the morning, just go.

parties:
  has_motifs: true
  nouns: balloon, balloon arch, balloon garland, bunting, confetti, cake topper, party favor,
    wedding favor, invitation, place card, wedding sign, wedding welcome sign, guest book, pinata,
    party hat, party banner, birthday banner
  fallback_angles: gift, treat_yourself, daily_routine
  hashtags: partyideas, celebrate, eventinspo
  hooks:
    problem_and_fix:
      - Big day coming, and lots to plan?
    close_up:
      - A celebration is all in the details.
    first_look:
      - Planning a celebration?
  scenes:
    - The date is set, and the list is long. Cross one thing off today.
    - Picture the room, just before everyone arrives. Take it all in.
    - The day itself goes by fast. Take plenty of photos.
    - Keep it small, or invite everyone. It's your celebration.
    - Your favorite people, all in one place. That's worth a little planning.
