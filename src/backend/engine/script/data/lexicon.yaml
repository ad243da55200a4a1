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
maker_verbs: make, sew, pour, bake, roast, knit, carve, paint, print, cut, throw, design, craft,
  weave, stitch, dye, grow, source, build, fix, come, teach, offer, ship, deliver, bring, draw,
  blend, shoot, pick, press, set, glaze, fire, sand, polish, engrave, embroider, crochet, forge,
  cast, mix, wrap, pack, finish, stamp, turn, shape, harvest

adjectives: vegan, vegetarian, organic, unisex, halal, kosher, single origin, single-origin,
  one of a kind, one-of-a-kind, true to size, heavy duty, heavy-duty, hypoallergenic, nonstick,
  cordless, compact, quiet, ideal, solid, lightweight, natural, great, perfect, cozy, warm, sturdy,
  antibacterial, antimicrobial
adjective_endings: free, safe, proof, resistant, friendly, ready, compatible, based, made, grade,
  cancelling, canceling, wicking, lasting, absorbing, washable, powered, sweetened, tested
# Words of a search title that cannot be its head noun.
title_modifiers: mini, small, medium, large, big, thin, thick, soft, strong, front, rear, indoor,
  outdoor, handheld, digital, smart, bluetooth, wifi, pro, premium, modern, retro, vintage, cute,
  funny, custom, clear, men, mens, women, womens, ladies, kids, boys, girls, adults, sports, pcs,
  electric, personal, minimalist, dainty, boho, rustic, casual, luxury, instant, sterling, toddler,
  indoors, outdoors, heavyweight, universal, professional, automatic, beginner, beginners
colors: black, white, grey, gray, red, blue, green, pink, brown
# First words of compounds such as "high waisted", which a short name never splits.
compound_starts: long, short, wide, slim, heavy, high, low, double, dual, fast, quick, full, anti,
  multi, self, non, no, stainless
materials: cotton, linen, wool, silk, leather, suede, cashmere, denim, canvas, steel, silver, gold,
  brass, copper, titanium, aluminum, aluminium, iron, wood, wooden, satin, oak, walnut, beech,
  maple, bamboo, pine, ceramic, stoneware, porcelain, glass, silicone, rubber, cork, wax, beeswax,
  polyester, nylon, microfiber, acetate, resin, clay, marble, concrete, merino, hemp, velvet,
  acrylic, latex, metal, plastic, rattan, mahogany, teak, acacia, jute
# Product nouns whose sense depends on their modifier: a silver ring is jewelry, a napkin ring is not.
ambiguous_nouns: bag, balm, belt, bench, bike, blender, blocks, blush, book, bottle, bowl, butter,
  cable, calendar, cap, capsules, chair, chips, clutch, coat, conditioner, controller, cooler, cup,
  cushion, diffuser, dressing, drill, flask, gloves, hammock, hoops, hub, ladder, lantern, mirror,
  monitor, mouse, paddle, pen, pencil, pendant, pillow, plate, pouch, readers, ring, rub, salt,
  scissors, scrub, shampoo, sheets, slides, soda, sponge, spoon, sticker, stool, studs, syrup, table,
  tablet, tent, toner, tracker, trainers, tray, umbrella, vest
# Product nouns that often modify another, as in "coffee" of "cold brew coffee concentrate".
modifying_nouns: bed, beer, bike, book, boot, bottle, bread, butter, cabinet, cable, cake, camera,
  candy, chair, cheese, chocolate, cleaning, coffee, cold brew, collagen, cookie, cord, cream,
  crossbody, cup, curtain, desk, dish, drill, drink, earring, espresso, facial, fleece, game,
  gardening, gel, grill, grooming, guitar, hat, honey, hose, juice, knife, label, lamp, laptop,
  light, massage, matcha, mattress, monitor, pasta, peanut butter, pen, plant, plush, pot, print,
  repair, rice, ring, salon, salt, shoe, snack, sneaker, soap, sofa, sourdough, spa, spice,
  stroller, table, tablet, tattoo, tea, tent, throw, tool, towel, toy, training, vacuum, watch,
  whiskey, whisky, wine, yarn
# Nouns that need "service" after them, like those that end in "ing".
activity_nouns: repair, restoration, installation, rental, lawn care, translation, web design, logo design
# Count nouns, and the only ones that get an article. A product "has" parts; "you get" accessories.
part_nouns: pocket, finish, glaze, coating, grip, heel, battery, seam, buckle, lid, strap, handle,
  sole, insole, hood, lining, display, screen, design, zip, zipper, clasp, closure, wick, frame,
  blade, motor, base, body, core, waistband, edge, drawer, wheel, compartment, interior, texture,
  scent, formula, spout, capacity, fit, bristle, timer, sensor, mic, microphone, mode, slot, knob,
  hinge, keycap, port, vent, setting, speed, dial, nozzle, cuff, neckline, drawstring, brim, rim,
  nib, kickstand, backrest, armrest
accessory_nouns: warranty, guarantee, trial, quote, consultation, guide, cable, charger, case,
  cover, attachment, straw, tray, bag, box, jar, tin, pouch, tube, bottle, wrapper
unit_words: g, kg, mg, ml, l, oz, fl, lb, lbs, cm, mm, m, in, inch, inches, ft, grams, liters, litres,
  liter, litre, ounces, pounds, x, qt, quart
acronyms: USB, LED, LCD, OLED, SPF, UPF, UV, UVA, UVB, BPA, HD, UHD, HDMI, GPS, NFC, RGB, ANC, ENC,
  USA, UK, EU, XS, XL, XXL, XXS, DIY, PDF, TV, PC, AI, DJ, BBQ, RFID, GMO, PVC, TPU, TPE, ABS, EVA,
  FSC, GOTS, USDA, FDA, CBD, AA, AAA, MDF, PFAS, PFOA, HEPA, SUV, GSM, EDC, SVG, AHA, BHA, TSA, PU,
  II, III, IV
# Capitalised words that the dictionary also lists as common nouns.
proper_nouns: china, turkey, japan, jersey, york, apple, android, windows, alexa, amazon, canon, notion
abbreviations: approx, incl, oz, fl, no, vs, dr, mr, mrs, st, co, e.g, i.e, u.s, ft, max
