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
    first_look:
      - Skincare people, this one's for you.
  scenes:
    - Hair back, sleeves up. The next few minutes are all yours.
    - Give (it|them) a spot by the mirror. That's how a habit starts.
    - You read the label on your food. Your skin deserves the same attention.
    - You don't need an endless routine. Start with one step you look forward to.
    - Shut the bathroom door, and take your time. The rest of the day can wait.
    - You look after everyone else all day. This part is about you.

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
    treat_yourself:
      - Lock the door. It's bath time.
    first_look:
      - Love a long shower? Watch this.
  scenes:
    - Let the water run warm, and put out a fresh towel. You're not available for a while.
    - Leave your phone in the other room. Whatever it is, it can wait.
    - You wash every day anyway. You might as well look forward to it.
    - Save (it|them) for the end of a long day. Or start the morning that way.
    - Close the door, and let the mirror steam up. Singing is optional.
    - No time for a spa day? Your own bathroom is down the hall.

makeup:
  has_motifs: true
  nouns: lipstick, lip gloss, mascara, eyeliner, blush, foundation, concealer, eyeshadow,
    eyeshadow palette, nail polish, press-on nails, press on nails, lashes, perfume, cologne,
    beard oil, hair oil, pomade, razor, hair dryer, lip liner, lip oil, bronzer, wig, makeup brush,
    eyelash curler, curling iron, hair straightener, hairbrush, hair brush, lip tint, lip stain,
    brow gel, setting spray, beard balm, beard trimmer, aftershave, eau de parfum, makeup brush set,
    nail polish kit
  hashtags: beauty, grwm, beautyfinds
  hooks:
    problem_and_fix:
      - Same getting-ready routine for years?
    daily_routine:
      - Time to get ready.
    treat_yourself:
      - In the mood for something different?
    first_look:
      - Love getting ready? Watch this.
  scenes:
    - Put your playlist on, and find the good light. Getting ready is half the fun.
    - Don't save (it|them) for a big night. An ordinary Tuesday counts, too.
    - Make some room by the mirror. Your routine is about to get company.
    - You've had the same routine for ages. Change one thing, and see how it feels.
    - Give yourself a few extra minutes tomorrow. Do it for nobody but you.
    - One last check in the mirror. Then you're out the door.
