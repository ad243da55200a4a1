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
    first_look:
      - Something broken? Watch this.
  scenes:
    - Think of the job that's been bugging you for weeks. It won't fix itself.
    - Skip the late-night tutorial videos. Leave the toolbox where it is.
    - You don't need to know what's wrong. Just tell us what it's doing.
    - You've been working around it for long enough. Let's take a look.
    - Nothing broken today? Save this for the day something is.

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
    first_look:
      - Want your weekend back?
  scenes:
    - You don't have to do it all yourself. Tell us what needs doing.
    - Think of what you'd do with the afternoon. Now go and plan it.
    - It's been on your list long enough. Put it on ours.
    - Put your feet up for once. This one's our job.
    - You work hard all week. Don't spend Saturday working, too.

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
    first_look:
      - Due for an appointment?
  scenes:
    - Put your phone on silent, and sit back. Everyone else can wait.
    - Tell us what you have in mind. We'll take it from there.
    - You don't need a special occasion. Wanting to is reason enough.
    - Your calendar is full of other people. Put your own name in it.
    - Give yourself something to look forward to. The week goes faster that way.

lessons:
  kind: service
  nouns: lesson, class, classes, tutoring, coaching, workshop, training
  hashtags: learnsomethingnew, localbusiness
  hooks:
    problem_and_fix:
      - Always said you'd start someday?
    daily_routine:
      - Try something different this week.
    first_look:
      - Always wanted to learn?
  scenes:
    - Everybody starts somewhere. Showing up is the first step.
    - Think about where you'd like to be next year. It starts with one session.
    - Bring your questions. That's what we're here for.
    - You've watched enough videos about it. Come and do it.
    - Someday isn't on the calendar. Pick a day that is.

services:
  kind: service
  nouns: service, services, photography, photo session, photoshoot, catering, consulting,
    consultation, bookkeeping, dog walking, pet sitting, grooming, rental, installation, tour,
    web design, logo design, session, tax return, accounting, translation,
    proofreading, tuning, ironing, editing, mentoring, babysitting, decorating, roofing, tailoring,
    sharpening, waxing, boarding, daycare, hire
  hashtags: localbusiness, booknow
  scenes:
    - Tell us what you have in mind. It all starts with a hello.
    - Bring your questions. That's what we're here for.
    - You don't need it all figured out. A rough idea is enough to start.
    - Have a look at your calendar. Then let's talk dates.
    - You've got plenty on your list. Hand this one to us.
