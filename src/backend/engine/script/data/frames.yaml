# Sentences that carry a fact. $fact is the fact as typed, $clause the fact as a full clause.

# Clauses by grammatical form. A form without an entry is a clause already.
clauses:
  identity: [(it's|they're) $fact]
  adjective: [(it's|they're) $fact]
  verb: [(it|they) $fact]
  noun: [you get $fact]
  part: [(it has|they have) $fact, you get $fact]
  packaging: [(it comes|they come) in $fact, you get (it|them) in $fact]

# Yes-or-no questions by form, for the questions angle.
questions:
  adjective:
    - (Is it|Are they) $fact? Yes, (it is|they are).
    - $fact? (It|They) sure (is|are).
    - (Is it|Are they) $fact? Absolutely.
  verb:
    - (Does it|Do they) $base_fact? (It does|They do).
    - (Does it|Do they) $base_fact? Yes.
  noun:
    - Do you get $fact? You do.
    - $fact? That's a yes.
  fragment:
    - $fact? That's right.
    - $fact? You bet.

first_questions:
  - What should you know? $clause.
  - What's the story? $clause.
next_questions:
  - What else? $clause.
  - Want more? $clause.
  - $clause.

# For a name so long that its angle's introductions would end too late.
short_intros:
  - Try $name.
  - Meet $name.
  - See $name.

# For a fact that would otherwise open like the one before it.
links:
  adjective:
    - $fact, too.
    - And $clause.
  simple:
    - And $clause.
    - Plus, $clause.
    - Oh, and $clause.
  # For a clause that has an "and" or a comma of its own.
  compound:
    - Plus, $clause.
    - On top of that, $clause.
    - What's more, $clause.

caveats:
  - "Good to know: $clause."
  - "Just so you know: $clause."
  - "One thing to note: $clause."
  - "Worth knowing: $clause."

counts:
  - First, $clause.
  - Second, $clause.
  - Third, $clause.
  - "And a bonus: $clause."

checks:
  - $fact? Check.
  - $fact? Check.
  - $fact? Yep, that too.

prices:
  goods:
    - (It's|They're) $price.
    - Yours for $price.
    - $price, and (it's|they're) yours.
    - Get (it|them) for $price.
    - (It costs|They cost) $price.
  amount:
    - The price? $price.
    - The cost? $price.
    - The price is $price.
    - How much? $price.
    - You pay $price.
  minimum:
    - Prices start at $price.
    - Pricing starts from $price.
    - (It starts|They start) at $price.
  range:
    - Prices run from $price to $other_price.
    - (It costs|They cost) between $price and $other_price.
  reduced:
    - (It's|They're) $price, down from $other_price.
    - Was $other_price, now $price.
  other:
    - The price? $price.
    - "Here's the price: $price."

caption:
  bullets: [✔️, ✨, •, 👉]
  hashtags: [newfind, musthave, foryou]
  intros:
    - Meet $name.
    - Say hello to $name.
    - Take a look at $name.
    - Get to know $name.
  goods:
    - Tap the link to get yours.
    - Shop through the link in our bio.
    - Want (it|them)? The link's in our bio.
    - Save this for later, or order at the link.
  service:
    - Tap the link to book.
    - Book through the link in our bio.
    - Send us a message to get started.
  unknown:
    - Tap the link to find out more.
    - The details are at the link in our bio.
    - Save this for later, or follow the link.
