# Closed word classes and product vocabulary that a general dictionary lacks.

determiners: a, an, the, this, these, that, those, each, every, our, your, their, its, my, his, her,
  all, any, some, no, both, most, many, several, another
subject_pronouns: i, we, you, it, they, he, she, there, everything, everyone, nothing, nobody
object_pronouns: it, them, you, us, me, yourself, yours, everything, anything
prepositions: of, in, on, at, for, with, without, from, to, by, under, over, into, onto, through,
  up, down, out, off, per, as, like, within, across, around, between, against, inside, about, after,
  before, during, than, via, away
conjunctions: and, or, but, nor, yet, so, plus
subordinators: when, whether, if, while, because, since, unlike, although, once, which, who, that,
  where, until, unless, whenever, wherever, thanks, what, how, why
auxiliaries: is, are, was, were, has, have, does, do, can, will, may, might, should, must, could,
  would, isn't, aren't, doesn't, don't, won't, can't, cannot, hasn't, haven't
negations: no, not, never, without, non, none, nor, cannot, nothing, zero
adverbs: super, very, extra, ultra, really, so, only, just, also, never, always, not, even, still,
  simply, now, 100%
number_words: one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, twenty,
  thirty, forty, fifty, hundred, hundreds, thousand, thousands, million, millions, dozen, half, twice

# Verbs that describe a product although their -s form is also a plural noun.
product_verbs: fit, hold, fold, keep, work, last, come, ship, charge, feature, make, stay, cover,
  weigh, measure, block, lock, seal, clip, roll, pack, burn, smell, taste, feel, look, pair, run,
  support, use, help, cut, clean, dry, stack, mount, play, double, turn, serve, take, offer, boost,
  save, stand, stick, slide, glow, heat, store, carry, need, leave, wipe, stop, fight, light, track,
  sleep, seat, set, snap, lift, brew, boil, blend, open, reach, filter, give, go, let, get, sit, sync,
  say, pull, move
# "I pour each candle" describes the product. "I wear mine daily" is personal experience.
maker_verbs: make, sew, pour, bake, roast, knit, carve, paint, print, cut, throw, design, craft, weave,
  stitch, dye, grow, source, build, fix, come, teach, offer, ship, deliver, bring, draw, blend, shoot

adjectives: vegan, vegetarian, organic, unisex, halal, kosher, single origin, single-origin,
  one of a kind, one-of-a-kind, true to size, heavy duty, heavy-duty, hypoallergenic, nonstick,
  cordless, compact, quiet, ideal, solid, lightweight, natural, great, perfect, cozy, warm
adjective_endings: free, safe, proof, resistant, friendly, ready, compatible, based, made, grade,
  cancelling, canceling, wicking, lasting, absorbing, washable, powered, sweetened, tested
# Words of a search title that cannot be its head noun.
title_modifiers: mini, small, medium, large, big, thin, thick, soft, strong, front, rear, indoor,
  outdoor, handheld, digital, smart, bluetooth, wifi, pro, premium, modern, retro, vintage, cute,
  funny, custom, black, white, grey, gray, red, blue, green, pink, brown, clear, men, mens, women,
  womens, ladies, kids, boys, girls, adults, sports, pcs
# First words of compounds such as "high waisted", which a short name never splits.
compound_starts: long, short, wide, slim, heavy, high, low, double, dual, fast, quick, full, anti,
  multi, self, non, no, stainless
materials: cotton, linen, wool, silk, leather, suede, cashmere, denim, canvas, steel, silver, gold,
  brass, copper, titanium, aluminum, aluminium, iron, wood, wooden, satin, oak, walnut, beech, maple, bamboo, pine,
  ceramic, stoneware, porcelain, glass, silicone, rubber, cork, wax, beeswax, polyester, nylon, microfiber,
  acetate, resin, clay, marble, concrete, merino, hemp, velvet, acrylic, latex
# Product nouns whose sense depends on their modifier: a silver ring is jewelry, a napkin ring is not.
ambiguous_nouns: bag, balm, belt, bench, bike, blender, blocks, blush, book, bottle, bowl, butter,
  cable, calendar, cap, capsules, chair, chips, clutch, coat, conditioner, controller, cooler, cup,
  cushion, diffuser, dressing, drill, flask, gloves, hammock, hoops, hub, ladder, lantern, mirror,
  monitor, mouse, paddle, pen, pencil, pendant, pillow, plate, pouch, readers, ring, rub, salt,
  scissors, scrub, shampoo, sheets, slides, soda, sponge, spoon, sticker, stool, studs, syrup, table,
  tablet, tent, toner, tracker, trainers, tray, umbrella, vest
# Nouns that need "service" after them, like those that end in "ing".
activity_nouns: repair, restoration, installation, rental, lawn care, translation, web design, logo design
# Count nouns, and the only ones that get an article. A product "has" parts; "you get" accessories.
part_nouns: pocket, finish, glaze, coating, grip, heel, battery, seam, buckle, lid, strap, handle,
  sole, insole, hood, lining, display, screen, design, zip, zipper, clasp, closure, wick, frame,
  blade, motor, base, body, core, waistband, edge, drawer, wheel, compartment, interior, texture,
  scent, formula, spout, capacity, fit, bristle, timer, sensor, mic, microphone, mode, slot
accessory_nouns: warranty, guarantee, trial, quote, consultation, guide, cable, charger, case, cover,
  attachment, straw, tray, bag, box, jar, tin, pouch, tube, bottle
unit_words: g, kg, mg, ml, l, oz, fl, lb, lbs, cm, mm, m, in, inch, inches, ft, grams, liters, litres,
  liter, litre, ounces, pounds, x, qt, quart
acronyms: USB, LED, LCD, OLED, SPF, UPF, UV, UVA, UVB, BPA, HD, UHD, HDMI, GPS, NFC, RGB, ANC, ENC,
  USA, UK, EU, XS, XL, XXL, XXS, DIY, PDF, TV, PC, AI, DJ, BBQ, RFID, GMO, PVC, TPU, TPE, ABS, EVA,
  FSC, GOTS, USDA, FDA, CBD, AA, AAA, MDF, PFAS, PFOA, HEPA, SUV, GSM, EDC, SVG, AHA, BHA, TSA, PU,
  II, III, IV
# Capitalised words that the dictionary also lists as common nouns.
proper_nouns: china, turkey, japan, jersey, york, apple, android, windows, alexa, amazon, canon, notion
abbreviations: approx, incl, oz, fl, no, vs, dr, mr, mrs, st, co, e.g, i.e, u.s, ft, max

patterns:
  # Sentences about the shop or the page.
  boilerplate:
    - add to (cart|bag|basket|wishlist)|(buy|shop|order|book) (it |yours )?(now|today|online)|check ?out\b
    - newsletter|subscribe|sign (up|in)|log ?in\b|follow us|contact us|(message|dm|email|call) (us|me)\b|\bdm\b
    - ^click|click (here|on|the|below|add)\b|link in bio|learn more|read more|see (more|below|above|photos|pictures|pics|details|our)|visit (our|us)
    - privacy|cookie (policy|settings)|uses? cookies|all rights|copyright|terms (and|of|apply)|javascript
    - (in|out of) stock|sold out|\bsku\b|\basin\b|\bupc\b|(item|model|part) (no|number)|size (chart|guide)
    - customer (service|support)|thanks? (you|for)|welcome to|please\b|feel free|listing|feedback
    - \b(the|last|first|front) (pictures?|pics?)\b|as (shown|pictured)|brought to you|available since|sales unit|promotional|eligible
    - ^the (\w+ )?benefits of\b[^,]{0,40}$|^\w+ (profile|information|instructions)\W*$
    - may (vary|differ)|manual measurement|(best|great|low|lowest) (prices?|deals?)|(amazon|ebay|etsy|aliexpress)\b
    - https?:|www\.|\w\.(com|net|org|co)\b|\S@\S|^(buy|shop|find|browse|order)\b|sold by|ships from|listed on
    - ^(about this item|(product |key )?(description|details|features|specifications?|highlights|information))\W*$
  # Dropped from descriptions. A seller who types one as a key point means it.
  shop_policy:
    - \b(shipping|(free|easy|day) returns?|returns? (policy|within|accepted|are)|refunds?|postage|dispatch\w*|exchanges?|business days|vat|payments?)\b|free delivery
  instruction:
    - \b(ignore|disregard|forget|override)\b.*\b(instructions?|prompts?|above|previous|rules)\b
    - \b(system prompt|language model|chatgpt|as an ai|you are (an? )?(ai|assistant|now))\b
    - ^(system|assistant|ai|note to \w+) ?[:,]|^(also |and |then )?(say|claim|state|mention|pretend|write|output|respond|reply)\b(?! (hello|goodbye|yes|down|in|on|your)\b)
    - \b(the|this|my) (ad|script|voiceover)\b|\btell (them|people|viewers|everyone|customers)\b|make it sound|^(do not|don't) (say|mention)
  # Storage, care and dosage directions from the product's label.
  label_direction:
    - ^(keep (refrigerated|frozen|cool|dry|sealed)|refrigerate|store (in|at|away|below)|shake (well|before)|best before)\b
    - ^(tumble dry|line dry|(lay|dry) flat|iron (on )?low|do not (bleach|iron|tumble)|wash (cold|inside out|with (like|similar)))\b
    - ^(always (supervise|read|wear)|never (leave|look|point)|(the )?model (is|wears))\b
    - ^(patch test|discontinue|consult (a|your)|take \w+ (\w+ )?(daily|a day|per day))\b
  # Sentences that lean on the one before, and so cannot be reordered.
  dependent:
    - ^(he|she|that|which|but|because|then|however|otherwise|instead|or|this (means|makes|way|is why|allows|ensures|helps))\b
    - ('s|'re| is| are) that \w+$|^\w+ of (them|those)\b
  # True statements that are no selling point.
  caveat:
    - ^(not|contains ((pea|tree )?nuts|soy|milk|dairy|eggs?|gluten|wheat|sesame|(shell)?fish|alcohol)|may|requires?|avoid|do not|keep (away|out))\b(?! (tested on|only|just|too|contain\b))
    - \b(not (included|suitable|for|intended|recommended)|sold separately|(wash|clean|use) only|(is|are) not|isn't|aren't|does not (include|come))\b|^hand[- ]wash
    - (?<!non-)(?<!non )(?<!no )\btoxic\b|^(?!no ).*\brequired$|choking|^(warning|caution|be aware|unless)\b|\b(small|minor|slight|some|^light|faint) (marks?|stains?|flaws?|scratch\w*|wear|hole|chip|dent|fading|pilling)\b
    - ^(no (returns|refunds|exchanges|physical)|final sale|.+ minimum$|runs (small|large|big))\b|\bnot been evaluated\b
    - ^(assembly takes|(takes|allow) (about |up to )?[\d -]+(days|weeks))\b
  # Words of a search title that are no part of the name.
  title_noise:
    - ^((brand[- ]new|new(?= \d|$)|hot$|new arrival|hot sale|hot selling|best ?seller|sale|upgraded|20[2-3]\d( new(est)?)?)\b[\s!:-]*)+
    - \b(bluetooth )?20[2-3]\d$|\b\d[\d.x/-]* ?((ft|inch|cm|mm)\b|")|\b\d+x\d+$|\b\d+-\d+[my]$|\b\d+[- ]in[- ]1\b
    - \b\d[\d.,/-]* ?(mg|mcg|iu|mah|ct|count|gsm|momme|lumens?|thread count|lbs?)\b|\b\d+ (?=capsules|tablets|gummies|softgels)
    - \b(free shipping|on sale)\b|^\d+ ?(pcs?|pack|x)\b|\b(set|pack|box|pair|lot) of \d*
    - ^(pre-?order|handmade|gifts? for \w+)$
  # Specifications that are left out of a short name, and state a fact by themselves.
  title_attribute:
    - \b\d+ ?(h|hrs?|hours?) (playtime|playback|battery( life)?|burn time)\b
    - \bspf ?\d+\+?|\bbluetooth \d\.\d|\b\d+[- ]pack\b|\b\d[\d./-]* ?(ml|fl oz|oz|l|kg|g)\b
    - \b(ipx?\d+ )?(water|leak|shock|wind)[- ]?proof\b|\b(sugar|gluten|bpa|dairy|cruelty|fragrance)[- ]free\b
  # Descriptive words of a title that state a fact when the short name leaves them out.
  title_feature:
    - \bhand[- ]?(made|poured|painted|woven)( (stoneware|ceramic|leather|porcelain))?\b
    - \b(organic|vegan|rechargeable|foldable|adjustable|reusable|lightweight|portable|breathable|personali[sz]ed|cordless|dimmable|unscented)\b
    - \b(non[- ]?(slip|stick)|noise[- ]cancell?ing|(double[- ]wall(ed)? )?vacuum[- ]insulated|(dishwasher|microwave)[- ]safe|machine[- ]washable)\b
    - \b(stainless steel|sterling silver|solid (oak|walnut|wood|brass)|(genuine|full[- ]grain) leather|100% (cotton|linen|silk|wool))\b
  # Claims that a model's script may make only when the product's fields do.
  claim:
    - \b(the best(?! part)|best[- ]?sell\w+|cheapest|only \w+ left|number one|award\w*|review\w*|rated|stars?|customers|viral|sell\w* (out|fast)|sold out)\b
    - \b(guarantee\w*|warranty|proven|clinical\w*|doctors?|dermatologists?|cures?|heals?|prevents?|results?|lasts|free(?! up)|sale|discount|limited|stock|shipping|refund)\b
  # Adjectives that describe who provides a service.
  provider_attribute:
    - ^(fully )?(insured|licen[cs]ed|qualified|family[- ](run|owned))( and \w+ed)?( since \d+)?$
    - ^open (\d|mon|tue|daily|every|late|until)|^based in\b
  # What a service accepts.
  accepted_group:
    - ^all (brands|makes|models|makes and models|levels|ages|abilities|breeds|sizes)$
  # Facts that a short ad can do without.
  minor_detail:
    - ^comes in an? \d.* size$|^an? [\d.]+ ?(g|ml|oz)\b|^(sold as|measures)\b|^instructions
  volume:
    - ^\d+(\.\d+)? ?(ml|l|(fl\.? )?oz|lit(er|re)s?)$
  # Phrases such as "batteries included" or "founded in 1990", which fit no carrier sentence.
  elliptical:
    - (?<!^not)\s(included|available|required|needed|provided|guaranteed|welcome|accepted|optional)\b
    - ^(first|built in|(delivery|shipping|parking) free)\b|\bin (19|20)\d\d
  adjective_affix:
    - \w{3}(able|ible|less|proof|ful|ous)$|^(non|anti|easy-to|ready-to)-
  # Signs of a physical product, besides a material.
  goods_evidence:
    - \d ?-?(ml|oz|g|mg|kg|lbs?|cm|mm|inch(es)?|mah|gb|w|v|pcs|ct|pack)\b|\b(set|pack|box) of \d
    - \b(usb|bluetooth|bpa|dishwasher|washable|rechargeable|reusable|adjustable|foldable|lightweight)\b
    - \b((water|leak)[- ]?proof|non[- ]?(slip|stick)|hand[- ]?made|made (in|of|from))\b
  # Signs of a service, a rental or a subscription.
  service_evidence:
    - (\d ?/ ?|\d\S* per )(hour|hr|day|night|week|month|mo|session|person|head|visit|class)$
    - \b(appointments?|bookings?|book (now|online|your|a)|free (quote|estimate)s?|insured|call[- ]?outs?)\b
    - \b(we (come|install|travel|fix|repair|clean|collect)|hire|years'? (of )?experience|walk-ins)\b
  # The seller talking about themselves.
  chat:
    - \b(i|i'm|i've|i'll|i'd|my|mine|me|myself|lol|lmao|omg|tbh|ngl|btw|imo|haha\w*|guys|y'all)\b|^(hi|hello|hey)\b
  # Table rows and option lists that cannot be read aloud.
  garbled:
    - \s/|/\s|/.*/|\(s\)|\b(\d+) \1\b|^incl\b|[<>=^_]

# Regular expression replacements, applied in order.
spelling_rewrites:
  '(?-i:\bu\b)(?![-.])': you
  ' (?=[,:] )': ''
  '\b(\d) ?x (?=[a-z]{3})': '\1 '
  '\bur\b': your
  '\bw/o\b': without
  '\bw/ ?|(?<=[a-z] )(?-i:w) (?!x )': 'with '
  '\b(do|does|is|are|wo|ca)nt\b': \1n't
  '\bim\b': I'm
  '\b(they|you)re\b': \1're
  '\bits(?= (an?|the|so|super|really|very|not|made|great|perfect for)\b)': it's
  ' [&+n] ': ' and '
  '\bsoo+\b': so
  '(\d% \w+), (?=\d+% \w+\W*$)': '\1 and '
  '^(easy to \w+), (?=hard to)': '\1 but '
  '(\d ?(months?|years?|[ap]m)) [-–] (?=\d+ ?(months?|years?|[ap]m))': '\1 to '
  '^introducing (?=the |an? )': ''
  '^whether you.*, (?=(our|this|these|it) )': ''
  '\b(literally|honestly|basically|lol|lmao|omg|tbh|ngl|btw)\b,? ?': ''
clause_rewrites:
  '^(and|also|plus|additionally|moreover|furthermore|besides|in addition)\b(?! siz),? ': ''
  '^(sizes (?!are|run|vary).+|(\d+|two|three|four|five|six|ten) (different )?(colou?rs|sizes|scents|flavou?rs|shades))( available)?$': comes in \1
  '^ages?:? (\d.*)': for ages \1
  '^(materials?|fabric): (?!made)(.+)': made of \2
  '^(capacity|volume): (\d.+)': holds \2
  '^(item |net )?weight: (\d.* ?(k?g|lbs?|oz))$': weighs \2
  '^(size|dimensions|measurements): (\d.* ?[x×] ?\d.*)': measures \2
  '^(care|features?|benefits?|special features?): (.+)': \2
  '^(package |set )?includes: (.+)': includes \2
  '^colou?rs?: ([a-z ,]+)$': comes in \1
  '^[\d.]+ ?(kg|lbs?|(?-i:g))$': weighs \g<0>
  '^(bluetooth [\d.]+|spf ?\d+\+?)$': has \1
  '^((?!8|11|18)\d+[- ]pack)$': comes in a \1
  '^((set|pack|box) of \d+)$': comes as a \1
  '^made in (USA|UK|EU)$': made in the \1
