# Product categories. ../phrases.py describes the fields.

skincare:
  nouns: serum, moisturizer, moisturiser, face cream, day cream, night cream, eye cream, hand cream,
    cleanser, toner, sunscreen, face mask, face oil, lotion, balm, lip balm, face wash, body butter,
    face mist, body oil, deodorant, pimple patch, eye patch, sheet mask, clay mask, face roller,
    jade roller, gua sha, lip mask, face scrub, body cream, body lotion
  hashtags: skincare, skincareroutine, selfcare
  hooks:
    problem_and_fix:
      - Lost in the skincare aisle?
      - Rethinking your skincare?
    daily_routine:
      - Updating your skincare routine?
      - What's on your bathroom shelf?
    gift:
      - Know a skincare lover?
    treat_yourself:
      - Make a little time for your skin.
  scenes:
    - Clear a spot by the mirror.
    - Hair back, sleeves up.
    - Take a minute that's only yours.
    - It pays to know what goes on your skin.
    - No need to rush this part.
    - Your routine, your rules.
    - The rest of the day can wait.

bath:
  nouns: soap, soap bar, bath bomb, body wash, scrub, bath salts, shower gel, shampoo, shampoo bar,
    conditioner, bathrobe, bath towel, body scrub, sugar scrub, shower steamer, loofah, bath soak,
    hair mask
  hashtags: selfcare, bathtime, bodycare
  hooks:
    problem_and_fix:
      - Bored of your shower routine?
    daily_routine:
      - Everyone needs a little time alone.
    gift:
      - Know someone who needs a break?
  scenes:
    - Let the water run warm.
    - Leave your phone in the other room.
    - Put out a fresh towel.
    - Singing is optional.
    - Take five minutes more than usual.
    - Everyone else can wait.

makeup:
  has_motifs: true
  nouns: lipstick, lip gloss, mascara, eyeliner, blush, foundation, concealer, eyeshadow,
    eyeshadow palette, nail polish, press-on nails, press on nails, lashes, perfume, cologne,
    beard oil, hair oil, pomade, razor, hair dryer, lip liner, lip oil, bronzer, wig, makeup brush,
    eyelash curler, curling iron, hair straightener, hairbrush, hair brush, lip tint, lip stain,
    brow gel, setting spray, beard balm, beard trimmer, aftershave, eau de parfum
  hashtags: beauty, grwm, beautyfinds
  hooks:
    problem_and_fix:
      - Same getting-ready routine for years?
    daily_routine:
      - Time to get ready.
    treat_yourself:
      - In the mood for something different?
  scenes:
    - Put your getting-ready playlist on.
    - Big night or ordinary Tuesday, you decide.
    - Find the good light.
    - Make some room by the mirror.
    - One last check, and you're out the door.
    - Do it for nobody but you.
