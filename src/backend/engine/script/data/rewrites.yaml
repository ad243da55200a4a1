# Case-insensitive regular expression replacements, applied in order. `example` holds an input and
# its result.

# Applied to each sentence, before it is split into clauses.
spelling:
  - example: ['u just tap it', 'you just tap it']
    pattern: '(?-i:\bu\b)(?![-.])'
    replacement: 'you'
  - example: ['soft , warm', 'soft, warm']
    pattern: ' (?=[,:] )'
    replacement: ''
  - example: ['2 x straps', '2 straps']
    pattern: '\b(\d) ?x (?=[a-z]{3})'
    replacement: '\1 '
  - example: ['ur wearing them', "you're wearing them"]
    pattern: '\bur(?= (\w+ing (it|them|a|an|the)|a|an|the|not|gonna)\b)'
    replacement: "you're"
  - example: ['ur choice', 'your choice']
    pattern: '\bur\b'
    replacement: 'your'
  - example: ['w/o laces', 'without laces']
    pattern: '\bw/o\b'
    replacement: 'without'
  - example: ['w/ lid', 'with lid']
    pattern: '\bw/ ?|(?<=[a-z] )(?-i:w) (?!x )'
    replacement: 'with '
  - example: ['doesnt itch', "doesn't itch"]
    pattern: '\b(do|does|is|are|wo|ca)nt\b'
    replacement: '\1n''t'
  - example: ['im a potter', "I'm a potter"]
    pattern: '\bim\b'
    replacement: "I'm"
  - example: ['youre set', "you're set"]
    pattern: '\b(they|you)re\b'
    replacement: '\1''re'
  - example: ['its so soft', "it's so soft"]
    pattern: '\bits(?= (an?|the|so|super|really|very|not|made|great|perfect for)\b)'
    replacement: "it's"
  - example: ['soft & warm', 'soft and warm']
    pattern: ' [&+n] '
    replacement: ' and '
  - example: ['sooo soft', 'so soft']
    pattern: '\bsoo+\b'
    replacement: 'so'
  - example: ['80% wool, 20% nylon', '80% wool and 20% nylon']
    pattern: '(\d% \w+), (?=\d+% \w+\W*$)'
    replacement: '\1 and '
  - example: ['easy to learn, hard to master', 'easy to learn but hard to master']
    pattern: '^(easy to \w+), (?=hard to)'
    replacement: '\1 but '
  - example: ['6 months - 3 years', '6 months to 3 years']
    pattern: '(\d ?(months?|years?|[ap]m)) [-–] (?=\d+ ?(months?|years?|[ap]m))'
    replacement: '\1 to '
  - example: ['12 oz / 350 ml', '12 oz or 350 ml']
    pattern: '(?<=oz|ml|cm|in|lb|kg) ?/ ?([\d.]+ ?(ml|oz|cm|in|kg|g))\b(?! ?/)'
    replacement: ' or \1'
  - example: ['introducing a lamp', 'a lamp']
    pattern: '^(introducing|meet) (?=the |an? )'
    replacement: ''
  - example: ['whether you run or walk, it fits', 'it fits']
    pattern: '^whether you.*, (?=(our|this|these|it) )'
    replacement: ''
  - example: ['honestly so soft', 'so soft']
    pattern: '\b(literally|honestly|basically|lol|lmao|omg|tbh|ngl|btw)\b,? ?'
    replacement: ''

# Applied to a maker's statement, since the voiceover speaks for the shop.
maker:
  - example: ['I pour each one', 'we pour each one']
    pattern: '\bI\b(?!'')'
    replacement: 'we'
  - example: ['in my studio', 'in our studio']
    pattern: '(?-i:\bmy\b)'
    replacement: 'our'
  - example: ['by myself', 'by ourselves']
    pattern: '\bmyself\b'
    replacement: 'ourselves'

# Applied to each clause, so that a specification can be spoken.
clause:
  - example: ['also, it folds', 'it folds']
    pattern: '^(and|also|plus|additionally|moreover|furthermore|besides|in addition)\b(?! siz),? '
    replacement: ''
  - example: ['it can also fold', 'it can fold']
    pattern: '^((?:it|they|we|you)(?:''s|''re| is| are| can)?) also\b'
    replacement: '\1'
  - example: ['no rough edges', 'has no rough edges']
    pattern: '^no (\w+ )?(corners|edges|laces|seams|zips|zippers)$'
    replacement: 'has \g<0>'
  - example: ['12 colors', 'comes in 12 colors']
    pattern: '^(sizes (?!are|run|vary).+|(\d+|two|three|four|five|six|ten) (different )?(colou?rs|sizes|scents|flavou?rs|shades))( available)?$'
    replacement: 'comes in \1'
  - example: ['XS-3XL', 'comes in sizes XS-3XL']
    pattern: '^X{0,2}S ?[-–] ?(\d|X{0,2})XL$'
    replacement: 'comes in sizes \g<0>'
  - example: ['ages 3+', 'for ages 3+']
    pattern: '^ages?:? (\d.*)'
    replacement: 'for ages \1'
  - example: ['material: oak', 'made of oak']
    pattern: '^(materials?|fabric): (?!made)(.+)'
    replacement: 'made of \2'
  - example: ['stainless steel', 'made of stainless steel']
    pattern: '^stainless steel$'
    replacement: 'made of \g<0>'
  - example: ['capacity: 2 l', 'holds 2 l']
    pattern: '^(capacity|volume): (\d.+)'
    replacement: 'holds \2'
  - example: ['weight: 90 g', 'weighs 90 g']
    pattern: '^(item |net )?weight: (\d.* ?(k?g|lbs?|oz))$'
    replacement: 'weighs \2'
  - example: ['size: 4 x 6 cm', 'measures 4 x 6 cm']
    pattern: '^(size|dimensions|measurements): (\d.* ?[x×] ?\d.*)'
    replacement: 'measures \2'
  - example: ['care: wipe clean', 'wipe clean']
    pattern: '^(care|features?|benefits?|special features?): (.+)'
    replacement: '\2'
  - example: ['package includes: a strap', 'includes a strap']
    pattern: '^(package |set )?includes: (.+)'
    replacement: 'includes \2'
  - example: ['color: sage', 'comes in sage']
    pattern: '^colou?rs?: ([a-z ,]+)$'
    replacement: 'comes in \1'
  - example: ['900g', 'weighs 900g']
    pattern: '^[\d.]+ ?(kg|lbs?|(?-i:g))$'
    replacement: 'weighs \g<0>'
  - example: ['SPF 30', 'has SPF 30']
    pattern: '^(bluetooth [\d.]+|spf ?\d+\+?)$'
    replacement: 'has \1'
  - example: ['12-pack', 'comes in a 12-pack']
    pattern: '^((?!8|11|18)\d+[- ]pack)$'
    replacement: 'comes in a \1'
  - example: ['8 pack', 'comes in an 8 pack']
    pattern: '^(8|11|18)[- ]pack$'
    replacement: 'comes in an \g<0>'
  - example: ['set of 2', 'comes as a set of 2']
    pattern: '^((set|pack|box) of \d+)$'
    replacement: 'comes as a \1'
  - example: ['made in USA', 'made in the USA']
    pattern: '^made in (USA|UK|EU)$'
    replacement: 'made in the \1'
