# Product categories. ../phrases.py describes the fields.

repairs:
  kind: service
  nouns: repair, repairs, servicing, tune-up, plumbing, plumber, electrician, handyman,
    alterations, restoration, mechanic
  hashtags: repair, fixit, localbusiness
  hooks:
    problem_and_fix:
      - Still putting off that repair?
      - Been meaning to get that fixed?
      - Not sure who to call?
    daily_routine:
      - Things never break at a good time.
  scenes:
    - Broken things don't fix themselves.
    - Think of the job that's been bugging you for weeks.
    - Skip the late-night tutorial videos.
    - Tell us what's going wrong.
    - Leave the toolbox where it is.

chores:
  kind: service
  nouns: cleaning, detailing, car wash, valeting, lawn care, mowing, landscaping, gardening,
    pressure washing, removals, laundry service
  hashtags: homeservices, localbusiness
  hooks:
    problem_and_fix:
      - Chores eating your whole weekend?
      - Trying to do it all yourself?
    daily_routine:
      - You've got better plans for Saturday.
  scenes:
    - You don't have to do it all yourself.
    - Think of what you'd do with the afternoon.
    - Tell us what needs doing.
    - It's been on the list long enough.
    - Put your feet up for once.

appointments:
  kind: service
  nouns: haircut, massage, facial, manicure, salon, barber, lash extensions, lash lift, tattoo,
    spa
  hashtags: selfcare, booknow, localbusiness
  hooks:
    problem_and_fix:
      - Overdue for some time to yourself?
    daily_routine:
      - Put yourself on the calendar.
  scenes:
    - Put your phone on silent.
    - Sit back for a while.
    - Tell us what you have in mind.
    - No special occasion needed.
    - Everyone else can wait.

lessons:
  kind: service
  nouns: lesson, class, classes, tutoring, coaching, workshop, training
  hashtags: learnsomethingnew, localbusiness
  hooks:
    problem_and_fix:
      - Always said you'd start someday?
    daily_routine:
      - Try something different this week.
  scenes:
    - Everybody starts somewhere.
    - Bring your questions.
    - Showing up is the first step.
    - Think about where you'd like to be next year.
    - It's never too late to begin.

services:
  kind: service
  nouns: service, services, photography, photo session, photoshoot, catering, consulting,
    consultation, bookkeeping, dog walking, pet sitting, grooming, rental, installation, tour,
    web design, logo design, session, tax return, accounting, translation,
    proofreading, tuning, ironing, editing, mentoring, babysitting, decorating, roofing, tailoring,
    sharpening, waxing, boarding, daycare, hire
  hashtags: localbusiness, booknow
  scenes:
    - Tell us what you have in mind.
    - There's no time like the present.
    - Bring your questions.
    - Have a look at your calendar.
    - It all starts with a hello.
