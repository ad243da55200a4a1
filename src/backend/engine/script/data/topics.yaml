# What a fact is about. The first matching pattern wins. phrases.py describes the fields.

offer:
  pattern: '\d ?% off|on sale|discount|buy \w+,? get'
  is_goods_only: false
  shot_intent: product
  questions:
    - Any deals?

dishwasher:
  pattern: 'dishwasher[- ](and \w+ )?(safe|friendly)|in the dishwasher'
  shot_intent: detail
  questions:
    - And the cleanup?
    - What about washing up?
  hooks:
    - Hate washing up by hand?
  reactions:
    - One less job at the sink.

laundry:
  pattern: 'machine[- ]wash'
  shot_intent: detail
  questions:
    - Laundry day?
    - What about washing?
  hooks:
    - Tired of washing things by hand?
  reactions:
    - No soaking in the sink.

charging:
  pattern: '(fast|quick|rapid)[- ]charg|min\w* (of )?charg'
  shot_intent: use
  questions:
    - In a hurry?
    - Forgot to charge?
  hooks:
    - Forgot to charge again?

battery:
  pattern: '\d ?(h|hrs?|hours?|days?)\b.*(battery|charge|playtime|playback)|battery.*\d ?(h|hrs?|hours?|days?)\b'
  shot_intent: use
  questions:
    - How long (does it|do they) last?
    - Long day ahead?
  hooks:
    - Always hunting for a charger?
    - Battery dead again?

noise:
  pattern: 'noise[- ]cancel'
  categories: audio
  shot_intent: use
  questions:
    - Noisy commute?
    - Loud out there?
  hooks:
    - World a little too loud?

pockets:
  pattern: '\bpockets$'
  categories: clothing, outerwear, bags, fitness, kitchen
  shot_intent: detail
  questions:
    - Got things to carry?
    - Hands full?
  hooks:
    - Never enough pocket space?
  reactions:
    - Yes, pockets.

leaks:
  pattern: '(leak|spill)[- ]?proof'
  shot_intent: use
  questions:
    - Worried about spills?
  hooks:
    - Had enough of leaks?

water:
  pattern: 'water[- ]?(proof|resistant|repellent)'
  shot_intent: use
  questions:
    - What about splashes?
  hooks:
    - Worried about getting things wet?

cold:
  pattern: '(keeps?|stays?) .*\bcold'
  categories: bottles, drinkware
  shot_intent: use
  questions:
    - Long day ahead?
  hooks:
    - Tired of lukewarm drinks?

freshness:
  pattern: 'roasted (the day|to order|daily|fresh)|fresh(ly)?[- ]roasted'
  categories: coffee
  shot_intent: use
  questions:
    - How fresh?
    - What about freshness?
  hooks:
    - Still drinking stale coffee?

laces:
  pattern: 'no laces|slip[- ]on'
  categories: footwear
  shot_intent: use
  questions:
    - In a rush?
  hooks:
    - Tired of tying laces?
  reactions:
    - Nothing to tie.

grip:
  pattern: '(non|anti|no)[- ]?slip'
  shot_intent: use
  questions:
    - What about grip?
  hooks:
    - Need a better grip?

folding:
  pattern: '\bfolds? (flat|up|down|away)|foldable|collapsible|packable'
  shot_intent: use
  questions:
    - Short on space?
    - Packing a bag?
  hooks:
    - Always short on space?

unique:
  pattern: 'no two|one[- ]of[- ]a[- ]kind'
  shot_intent: detail
  questions:
    - Want something of your own?
  hooks:
    - Tired of owning what everyone owns?
  reactions:
    - So yours is yours alone.

personal:
  pattern: 'personali[sz]|engrav|monogram'
  shot_intent: detail
  questions:
    - Want to make it personal?
  hooks:
    - Want something more personal?

handmade:
  pattern: 'hand[- ]?(made|crafted|poured|thrown|stitched|painted|woven|knit|carved)|(?<!wash )by hand'
  shot_intent: detail
  questions:
    - How (is it|are they) made?
  hooks:
    - Tired of mass-produced everything?

comfort:
  pattern: '\bcomf(y|ortable)\b'
  shot_intent: use
  questions:
    - How (does it|do they) feel?
  hooks:
    - Tired of giving up on comfort?

sugar:
  pattern: 'sugar[- ]free|no (added )?sugar'
  shot_intent: detail
  questions:
    - What about sugar?
  hooks:
    - Cutting back on sugar?

fragrance:
  pattern: 'fragrance[- ]free|unscented|(no|not contain) (added )?fragrance'
  shot_intent: detail
  questions:
    - Checking the label?
  hooks:
    - Not a fan of added fragrance?

notes:
  pattern: '\b(notes|hints?) of'
  shot_intent: detail
  questions:
    - What can you expect?

scent:
  pattern: '\bsmells? (like|of)|\bscent(ed)?\b'
  shot_intent: detail
  questions:
    - And the scent?

packaging:
  pattern: '(compostable|recyclable|resealable|plastic[- ]free|gift|\d ?(g|ml|oz))( \w+){0,2} (bag|packaging|box|pouch|wrapper|jar|tin|tube|bottle)$'
  shot_intent: detail
  questions:
    - And the packaging?
    - What about packaging?

sizes:
  pattern: '^(comes|available) in .*\bsizes\b'
  shot_intent: product
  questions:
    - What about sizing?
  hooks:
    - Can't find the right size?

colors:
  pattern: '^(comes|available) in .*\bcolou?rs\b'
  shot_intent: product
  questions:
    - What about color?

weight:
  pattern: '^(weighs? )?(only|just|under) .*\d ?(g|grams|kg|lbs?)\b'
  shot_intent: detail
  questions:
    - And the weight?
    - Traveling light?
  hooks:
    - Want something lighter to carry?

capacity:
  pattern: '^holds? (up to )?[\d.]+ ?(ml|l|oz|fl oz|liters?|litres?)\b'
  shot_intent: product
  questions:
    - How big (is it|are they)?

included:
  pattern: '^(comes? with|includes?)\b'
  shot_intent: product
  questions:
    - Any extras?

material:
  pattern: '^(made|cut|crafted|carved|woven) (of|from)\b'
  shot_intent: detail
  questions:
    - And the material?

origin:
  pattern: '^made in\b'
  shot_intent: detail
  questions:
    - Where (is it|are they) from?

warranty:
  pattern: 'warranty|guarantee\b'
  is_goods_only: false
  shot_intent: product
  questions:
    - What if something goes wrong?

hours:
  pattern: '^we.re open\b'
  is_goods_only: false
  shot_intent: product
  questions:
    - When can you book?
    - What are the hours?
