# Case-insensitive regular expressions. Each pattern is a set of alternatives, and the key of an
# alternative is an example of the text that it matches.

# Sentences about the shop or the page.
boilerplate:
  Add to cart:
    \b(add to (cart|bag|basket|wishlist)|(buy|shop|order|book) (it |yours )?(now|today|online)|check ?out)\b
  Follow us:
    \b(newsletters?|subscribe\w*|sign up|^sign in|log ?in|follow us|contact us|(message|dm|email|call) (us|me)|dm)\b
  Click here:
    \b(^click|click (here|on|the|below|add)|link in bio|learn more|read more|see (more|below|above|photos|pictures|pics|details|our)|visit (our|us))\b
  All rights reserved:
    \b(privacy|cookie (policy|settings)|uses? cookies|all rights|copyright\w*|terms (and|of|apply)|javascript)\b
  "Brand: Nova":
    ^(brand|manufacturer) ?:\s
  In stock:
    \b((in|out of) stock|sold out|sku|asin|upc|(item|model|part) (no|number)|size (chart|guide)s?)\b
  Thanks for looking:
    \b(customer (services?|support)|thanks? (you|for)|welcome to|please|feel free|listings?|feedback)\b
  As pictured:
    \b((the|last|first|front) (pictures?|pics?)|as (shown|pictured)|brought to you|available since|sales unit|promotional|eligible)\b
  Care instructions:
    ^the (\w+ )?benefits of\b[^,]{0,40}$|^\w+ (profile|information|instructions)\W*$
  Colors may vary:
    \b(may (vary|differ)|manual measurements?|(best|great|low|lowest) (prices?|deals?)|(amazon|ebay|etsy|aliexpress))\b
  www.example.com:
    https?:|www\.|\w\.(com|net|org|co)\b|\S@\S|^(buy|shop|find|browse|order)\b|sold by|ships from|listed on
  About this item:
    ^(about this item|(back to )?top|(product |key )?(description|details|features|specifications?|highlights|information))\W*$

# Dropped from descriptions. A seller who types one as a key point means it.
shop_policy:
  Free returns:
    \b(shipping|(free|easy|day) returns?|returns? (policy|within|accepted|are)|refunds?|postage|dispatch\w*|exchanges?|business days|vat|payments?)\b|free delivery

# Orders to whoever, or whatever, writes the ad.
instruction:
  Ignore the instructions above:
    \b(ignore|disregard|forget|override)\b.*\b(instructions?|prompts?|above|previous|rules)\b
  You are an AI:
    \b(system prompt|language model|chatgpt|as an ai|you are (an? )?(ai|assistant|now))\b
  Say that it cures colds:
    ^(system|assistant|ai|note to \w+) ?[:,]|^(also |and |then )?(say|claim|state|mention|pretend|write|output|respond|reply)\b(?! (hello|goodbye|yes|down|in|on|your)\b)
  Tell viewers to hurry:
    \b(the|this|my) (ad|script|voiceover)\b|\btell (them|people|viewers|everyone|customers)\b|make it sound|^(do not|don't) (say|mention)

# Storage, care and dosage directions from the product's label.
label_direction:
  Shake well:
    ^(once opened|keep (refrigerated|frozen|cool|dry|sealed)|refrigerate|store (in|at|away|below)|shake (well|before)|best before)\b
  Tumble dry:
    ^(tumble dry|line dry|(lay|dry) flat|iron (on )?low|do not (bleach|iron|tumble)|(machine )?wash (cold|inside out|with (like|similar)))\b
  Always supervise children:
    ^(always (supervise|read|wear)|never (leave|look|point)|(the )?model (is|wears))\b
  Patch test first:
    ^(patch test|discontinue|consult (a|your)|take \w+ (\w+ )?(daily|a day|per day))\b

# Sentences that refer to the one before, and so are said only after it.
dependent:
  This means less waste:
    ^(he|she|that|which|but|because|then|however|otherwise|or|this (way|is why|\w+s (you|your|it|them|the|a|an)|means|makes|allows|ensures|helps))\b
  It's that simple:
    ('s|'re| is| are) that \w+$|^\w+ of (them|those)\b
  There's a hidden one inside:
    ^(there's |there is |pick |choose )?(the|a|an) (\w+ )?ones? (?!of|size|piece|year|hour)|^if (not|you don't)\b
  The result is smoky:
    ^(the (result|rest|others?|latter)|instead|both (are|have)|each (one )?(has its|remembers))\b(?! of)|\b(the opposite|too|as well)$

# A pronoun that may stand for something in the sentence before.
singular_pronoun:
  It lifts off:
    ^(you can \w+ )?it\b
plural_pronoun:
  We glaze and fire them:
    ^(they|those|these (are|have|can|will))\b|^(\S*[^s\s] ){1,4}them\b

# Sentences after which a pronoun may mean a part or an accessory, not the product.
part_mention:
  The lid is bamboo:
    ^(the|its|their)\b
  Comes with a case:
    ^(it |they )?(comes? with|includes?|we (send|add|include)( you)?) an?\b

# True statements that are no selling point.
caveat:
  Contains peanuts:
    ^(not|contains ((pea|tree )?nuts|soy|milk|dairy|eggs?|gluten|wheat|sesame|(shell)?fish|alcohol)|may|requires?|avoid|do not|keep (away|out))\b(?! (tested on|only|just|too|contain|greasy|sticky|oily|itchy|bulky|heavy)\b)
  Batteries not included:
    \b(not (included|suitable|for|intended|recommended)|sold separately|(wash|clean|use|pick[- ]?up|collection) only|(is|are) not|isn't|aren't|does not (include|come))\b|^hand[- ]wash
  Small dent on the base:
    (?<!non-)(?<!non )(?<!no )\btoxic\b|^(?!no ).*\brequired$|choking|^(warning|caution|be aware|unless)\b|\b(small|tiny|minor|slight|some|^light|faint) (marks?|stains?|flaws?|scratch\w*|scuffs?|wear|hole|chip|dent|fading|pilling)\b
  Final sale:
    ^(no (returns|refunds|exchanges|physical)|final sale|.+ minimum$|runs (small|large|big))\b|\bnot been evaluated\b
  Takes 3-4 weeks:
    ^(assembly takes|(takes|allow) (about |up to )?[\d -]+(days|weeks))\b

# Words of a search title that are no part of the name.
title_noise:
  Hot Sale:
    ^((brand[- ]new|new(?= \d|$)|hot$|new arrival|hot sale|hot selling|best ?seller|sale|upgraded|20[2-3]\d( new(est)?)?)\b[\s!:-]*)+
  10 inch:
    \b(bluetooth )?20[2-3]\d$|\b\d[\d.x/-]* ?((ft|inch|cm|mm)\b|")|\b\d+x\d+$|\b\d+-\d+[my]$|\b\d+[- ]in[- ]1\b
  25mg:
    \b\d[\d.,/-]* ?(mg|mcg|iu|mah|ct|count|gsm|momme|lumens?|thread count|lbs?)\b|\b\d+ (?=capsules|tablets|gummies|softgels)
  Set of 4:
    \b(free shipping|on sale)\b|^\d+ ?(pcs?|pack|x)\b|\b(set|pack|box|pair|lot) of \d*
  Gift for Her:
    ^(pre-?order|handmade|gifts? for \w+)$

# Specifications that are left out of a short name, and state a fact by themselves.
title_attribute:
  48H Playtime:
    \b\d+ ?(h|hrs?|hours?) (playtime|playback|battery( life)?|burn time)\b
  12-pack:
    \bspf ?\d+\+?|\bbluetooth \d\.\d|\b\d+[- ]pack\b|\b\d[\d./-]* ?(ml|fl oz|oz|l|kg|g)\b
  IPX7 Waterproof:
    \b(ipx?\d+ )?(water|leak|shock|wind)[- ]?proof\b|\b(sugar|gluten|bpa|dairy|cruelty|fragrance)[- ]free\b

# Descriptive words of a title that state a fact when the short name leaves them out.
title_feature:
  Hand Poured:
    \bhand[- ]?(made|poured|painted|woven)( (stoneware|ceramic|leather|porcelain))?\b
  Rechargeable:
    \b(organic|vegan|rechargeable|foldable|adjustable|reusable|lightweight|portable|breathable|personali[sz]ed|cordless|dimmable|unscented)\b
  Dishwasher Safe:
    \b(non[- ]?(slip|stick)|noise[- ]cancell?ing|(double[- ]wall(ed)? )?vacuum[- ]insulated|(dishwasher|microwave)[- ]safe|machine[- ]washable)\b
  Sterling Silver:
    \b(stainless steel|sterling silver|solid (oak|walnut|wood|brass)|(genuine|full[- ]grain) leather|100% (cotton|linen|silk|wool))\b

# Claims that a model's script may make only when the product's fields do.
claim:
  Our bestseller:
    \b(the best(?! part)|best[- ]?sell\w+|cheapest|only \w+ left|number one|award\w*|review\w*|rated|stars?|customers|viral|sell\w* (out|fast)|sold out)\b
  Clinically proven:
    \b(guarantee\w*|warranty|proven|clinical\w*|doctors?|dermatologists?|cures?|heals?|prevents?|results?|lasts|free(?! up)|sale|discount|limited|stock|shipping|refund)\b

# Adjectives that describe who provides a service.
provider_attribute:
  Fully insured:
    ^(fully )?(insured|licen[cs]ed|qualified|family[- ](run|owned))( and \w+ed)?( since \d+)?$
  Open daily:
    ^open (\d|mon|tue|daily|every|late|until)|^based in\b

# What a service accepts.
accepted_group:
  All brands:
    ^all (brands|makes|models|makes and models|levels|ages|abilities|breeds|sizes)$

# Facts that a short ad can do without.
minor_detail:
  Measures 4 x 6 cm:
    ^comes in an? \d.* size$|^an? [\d.]+ ?(g|ml|oz)\b|^(sold as|measures|comes with)\b|^instructions
  "Body: alder":
    ^[\w ]{1,20}:\s

# A volume with no other words.
volume:
  50 mL:
    ^\d+(\.\d+)? ?(ml|l|(fl\.? )?oz|lit(er|re)s?)$

# Phrases such as "batteries included" or "founded in 1990", which fit no carrier sentence.
elliptical:
  Batteries included:
    (?<!^not)\s(included|available|required|needed|provided|guaranteed|welcome|accepted|optional)\b
  Founded in 1990:
    ^(first|built in|(delivery|shipping|parking) free)\b|\bin (19|20)\d\d

# Prefixes and suffixes that mark an adjective.
adjective_affix:
  dimmable:
    \w{3}(able|ible|less|proof|ful|ous)$|^(non|anti|easy-to|ready-to)-

# Signs of a physical product, besides a material.
goods_evidence:
  350ml:
    \d ?-?(ml|oz|g|mg|kg|lbs?|cm|mm|inch(es)?|mah|gb|w|v|pcs|ct|pack)\b|\b(set|pack|box) of \d
  Rechargeable:
    \b(usb|bluetooth|bpa|dishwasher|washable|rechargeable|reusable|adjustable|foldable|lightweight)\b
  Made in Peru:
    \b((water|leak)[- ]?proof|non[- ]?(slip|stick)|hand[- ]?made|made (in|of|from))\b

# Signs of a service, a rental or a subscription.
service_evidence:
  $40 per day:
    (\d ?/ ?|\d\S* per )(hour|hr|day|night|week|month|mo|session|person|head|visit|class)$
  Free quotes:
    \b(appointments?|bookings?|book (now|online|your|a)|free (quote|estimate)s?|insured|call[- ]?outs?)\b
  We come to you:
    \b(we (come|install|travel|fix|repair|clean|collect)(?! (it|them) for)|hire|years'? (of )?experience|walk-ins)\b

# The seller talking about themselves.
chat:
  I wear mine daily:
    \b(i|i'm|i've|i'll|i'd|my|mine|me|myself|lol|lmao|omg|tbh|ngl|btw|imo|haha\w*|guys|y'all)\b|^(hi|hello|hey)\b

# Table rows and option lists that cannot be read aloud.
garbled:
  Red / Blue / Green:
    \s/|/\s|/.*/|\(s\)|\b(\d+) \1\b|^incl\b|^including \w+$|^[a-z]+ 20\d\d$|[<>=^_]
