# What a fact is about. The first matching pattern wins. phrases.py describes the fields.

offer:
  example: 20% off
  pattern: '\d ?% off|\bon sale\b|\bdiscount|\bbuy \w+,? get\b'
  is_goods_only: false
  shot_intent: product
  questions:
    - Any deals?

dishwasher:
  example: dishwasher safe
  pattern: 'dishwasher[- ](and \w+ )?(safe|friendly)|in the dishwasher'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Hate washing up by hand?
    daily_routine:
      - Spend less of your day at the sink.
  questions:
    - And the cleanup?
    - Hate scrubbing?
  reactions:
    - So put the sponge down.

laundry:
  example: machine washable
  pattern: 'machine[- ]wash'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Tired of washing things by hand?
    daily_routine:
      - Laundry day is long enough.
  questions:
    - Laundry day?
    - How do you care for (it|them)?
  reactions:
    - So let the machine do the work.

charging:
  example: fast charging
  pattern: '(fast|quick|rapid)[- ]charg|min\w* (of )?charg'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Forgot to charge again?
  questions:
    - In a hurry?
    - Running low?

battery:
  example: 40h battery
  pattern: '\d ?(h|hrs?|hours?|days?)\b.*(battery|charge|playtime|playback)|battery.*\d ?(h|hrs?|hours?|days?)\b'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Always hunting for a charger?
      - Battery dead again?
    first_look:
      - Let's talk battery life.
    daily_routine:
      - Rarely near an outlet?
  questions:
    - How often will you plug in?
    - Long day ahead?

noise:
  example: noise cancelling
  pattern: 'noise[- ]cancel'
  categories: audio
  shot_intent: use
  hooks:
    problem_and_fix:
      - World a little too loud?
    daily_routine:
      - Turn the world down for a while.
  questions:
    - Crowded commute?
    - Loud out there?

pockets:
  example: deep pockets
  pattern: '\bpockets$'
  categories: clothing, outerwear, bags, fitness, kitchen
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Never enough pocket space?
    first_look:
      - Let's talk about pockets.
  questions:
    - Got things to carry?
    - Hands full?
  reactions:
    - Go ahead and fill them.

leaks:
  example: leakproof
  pattern: '(leak|spill)[- ]?proof'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Had enough of leaks?
  questions:
    - Worried about drips?

water:
  example: water resistant
  pattern: 'water[- ]?(proof|resistant|repellent)'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Worried about a splash?
  questions:
    - What about splashes?

cold:
  example: keeps drinks cold
  pattern: '(keeps?|stays?) .*\bcold'
  categories: bottles, drinkware
  shot_intent: use
  hooks:
    problem_and_fix:
      - Tired of lukewarm drinks?
    daily_routine:
      - Is your drink warm by lunch?
  questions:
    - Long day ahead?

freshness:
  example: roasted to order
  pattern: 'roasted (the day|to order|daily|fresh)|fresh(ly)?[- ]roasted'
  categories: coffee
  shot_intent: use
  hooks:
    problem_and_fix:
      - Still drinking stale coffee?
    first_look:
      - When was your coffee roasted?
  questions:
    - Hate stale coffee?

laces:
  example: no laces
  pattern: '\bno laces|(?<![\w-])slip[- ]ons?\b'
  categories: footwear
  shot_intent: use
  hooks:
    problem_and_fix:
      - Tired of tying laces?
    daily_routine:
      - Always running out the door?
  questions:
    - In a rush?
  reactions:
    - Nothing to tie.

grip:
  example: non-slip
  pattern: '\b(non|anti|no)[- ]?slip'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Need a better grip?
  questions:
    - What about grip?

folding:
  example: folds flat
  pattern: '\bfolds? (flat|up|down|away)|foldable|collapsible|packable'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Running out of space?
  questions:
    - Short on space?
    - What about storage?

unique:
  example: one of a kind
  pattern: '\bno two\b|\bone[- ]of[- ]a[- ]kind'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Tired of owning what everyone owns?
    gift:
      - Give something nobody else has.
    close_up:
      - Try finding another like this.
  questions:
    - Want something of your own?
  reactions:
    - So yours is yours alone.

personal:
  example: engraved with a name
  pattern: 'personali[sz]|monogram|(free|custom) engraving|engraved with .*\b(name|initial|date|message)'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Want something more personal?
    gift:
      - Make this gift a personal one.
  questions:
    - Want (it|them) to mean something?

handmade:
  example: hand stitched
  pattern: 'hand[- ]?(made|crafted|poured|thrown|stitched|painted|woven|knit|carved)|(?<!wash )by hand'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Tired of mass-produced things?
    close_up:
      - Care how your things are made?
  questions:
    - Like the human touch?
    - Wondering about the workmanship?

comfort:
  example: super comfy
  pattern: '^(\w+ ){0,2}comf(y|ortable)\b'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Done being uncomfortable?
    treat_yourself:
      - Put comfort first for once.
  questions:
    - How (does it|do they) feel?

sugar:
  example: no added sugar
  pattern: 'sugar[- ]free|no (added )?sugar'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Cutting back on sugar?
  questions:
    - Reading the ingredients?

fragrance:
  example: unscented
  pattern: 'fragrance[- ]free|unscented|(no|not contain) (added )?fragrance'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Not a fan of added fragrance?
  questions:
    - Sensitive nose?

notes:
  example: notes of toffee
  pattern: '\bnotes of'
  categories: coffee, tea, drinks, candles, bath, makeup, pantry, snacks
  shot_intent: detail
  hooks:
    close_up:
      - If only you could smell this.
  questions:
    - What will you notice first?

scent:
  example: smells like pine
  pattern: '\bsmells? (like|of)|\bscent(ed)?\b'
  shot_intent: detail
  hooks:
    close_up:
      - If only you could smell this.
  questions:
    - Wish you could take a sniff?

packaging:
  example: a resealable pouch
  pattern: '(compostable|recyclable|resealable|plastic[- ]free|gift|\d ?(g|ml|oz))( \w+){0,2} (bag|packaging|box|pouch|wrapper|jar|tin|tube|bottle)$'
  shot_intent: detail
  questions:
    - What shows up at your door?

sizes:
  example: comes in 3 sizes
  pattern: '^(comes|available) in .*\bsizes\b'
  shot_intent: product
  hooks:
    problem_and_fix:
      - Can't find the right size?
  questions:
    - Wondering about the fit?

colors:
  example: comes in 9 colors
  pattern: '^(comes|available) in .*\bcolou?rs\b'
  shot_intent: product
  questions:
    - Like having a choice?
  reactions:
    - Good luck picking one.

weight:
  example: weighs only 90g
  pattern: '^(weighs? )?(only|just|under) .*\d ?(g|grams|kg|lbs?)\b'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Want something lighter to carry?
    first_look:
      - How light (is this|are these)?
  questions:
    - How heavy (is it|are they)?
    - Traveling light?

capacity:
  example: holds 500ml
  pattern: '^holds? (up to )?[\d.]+ ?(ml|l|oz|fl oz|liters?|litres?)\b'
  shot_intent: product
  questions:
    - How big (is it|are they)?

included:
  example: comes with a strap
  pattern: '^(comes? with|includes?)\b'
  shot_intent: product
  questions:
    - Any extras?
    - What's in the box?

material:
  example: made of oak
  pattern: '^(made|cut|crafted|carved|woven) (of|from)\b'
  shot_intent: detail
  hooks:
    close_up:
      - What (is this|are these) made of?
  questions:
    - And the material?

origin:
  example: made in peru
  pattern: '^made in\b(?! small)'
  shot_intent: detail
  hooks:
    close_up:
      - Care where your things are made?
  questions:
    - Where (is it|are they) from?

warranty:
  example: a 2 year warranty
  pattern: 'warranty|guarantee\b'
  is_goods_only: false
  shot_intent: product
  questions:
    - What if something goes wrong?

hours:
  example: we're open daily
  pattern: '^we.re open\b'
  is_goods_only: false
  shot_intent: product
  questions:
    - When can you book?
    - What are the hours?

rechargeable:
  example: usb rechargeable
  pattern: '^(usb(-c)? )?rechargeable$'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Still buying batteries?
  questions:
    - What about power?

cordless:
  example: no wires
  pattern: '^cordless$|^no (cords|wires|wiring)\b'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Tired of fighting with cables?
  questions:
    - Hate tangles?

setup:
  example: sets up in two minutes
  pattern: '^(installs?|sets? up|assembles?) in (\w+ ){0,2}(seconds|minutes)|\b(no|without) (tools|drilling)\b'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Dreading the setup?
  questions:
    - Not the handy type?

cleaning:
  example: wipes clean
  pattern: '^(wipes? clean|easy to clean)\b|^self[- ]cleaning$'
  shot_intent: use
  hooks:
    problem_and_fix:
      - Hate cleaning up?
  questions:
    - Made a mess?
    - And the upkeep?

small_batches:
  example: made in small batches
  pattern: '\bsmall[- ]batch'
  shot_intent: detail
  hooks:
    close_up:
      - Care how your things are made?
  questions:
    - Wary of big factories?

adjustable:
  example: fully adjustable
  pattern: '^(fully )?adjustable$|^adjusts?\b'
  shot_intent: use
  questions:
    - Need (it|them) just so?
  reactions:
    - So set (it|them) your way.

lightweight:
  example: lightweight
  pattern: '^(ultra[- ]?|super )?light ?weight$'
  shot_intent: detail
  questions:
    - Hate lugging things around?

diet:
  example: gluten free
  pattern: '^(certified )?(vegan|(gluten|dairy|nut|cruelty)[- ]free)$'
  categories: skincare, bath, makeup, snacks, pantry, drinks, supplements
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Always checking the label?
  questions:
    - Checking the label?
    - Particular about what you buy?

ingredients:
  example: only 3 ingredients
  pattern: '^(only|just) \w+ ingredients$'
  shot_intent: detail
  hooks:
    problem_and_fix:
      - Tired of endless ingredient lists?
  questions:
    - What's inside?
  reactions:
    - That's a quick label to read.
