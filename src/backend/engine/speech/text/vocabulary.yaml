# Written forms and how they are said. A list is [singular, plural]; a string takes a plural "s".

# Symbol or code: [unit, units, subunits].
currencies:
  $: &dollar [dollar, dollars, cents]
  USD: *dollar
  AUD: *dollar
  CAD: *dollar
  NZD: *dollar
  SGD: *dollar
  HKD: *dollar
  €: &euro [euro, euros, cents]
  EUR: *euro
  £: &pound [pound, pounds, pence]
  GBP: *pound
  ¥: &yen [yen, yen, sen]
  JPY: *yen
  ₹: &rupee [rupee, rupees, paise]
  INR: *rupee
  Rs: *rupee
  Rs.: *rupee
  R$: &real [real, reais, centavos]
  BRL: *real
  ₱: &peso [peso, pesos, centavos]
  MXN: *peso
  kr: &krone [krone, kroner, ore]
  DKK: *krone
  NOK: *krone
  SEK: [krona, kronor, ore]
  zl: &zloty [zloty, zloty, groszy]
  PLN: *zloty
  CHF: [franc, francs, centimes]
  CNY: [yuan, yuan, fen]
  AED: [dirham, dirhams, fils]
  ZAR: [rand, rand, cents]
  ₩: [won, won, jeon]
  ₺: [lira, lira, kurus]
  ₦: [naira, naira, kobo]
  ₽: [ruble, rubles, kopeks]
  ฿: [baht, baht, satang]
  ¢: [cent, cents, hundredths]

# Matched after a number, in any letter case.
units:
  ml: milliliter
  cl: centiliter
  ltr: liter
  fl oz: fluid ounce
  fl. oz: fluid ounce
  fl.oz: fluid ounce
  floz: fluid ounce
  oz: ounce
  qt: quart
  gal: gallon
  tsp: teaspoon
  tbsp: tablespoon
  mcg: microgram
  mg: milligram
  gr: gram
  kg: kilogram
  lb: pound
  mm: millimeter
  cm: centimeter
  km: kilometer
  ft: [foot, feet]
  yd: yard
  mi: mile
  m2: square meter
  sqm: square meter
  cm2: square centimeter
  sq ft: [square foot, square feet]
  sq. ft: [square foot, square feet]
  sqft: [square foot, square feet]
  mph: [mile an hour, miles an hour]
  km/h: [kilometer an hour, kilometers an hour]
  ms: millisecond
  sec: second
  min: minute
  hr: hour
  wk: week
  mo: month
  mth: month
  yr: year
  mah: milliamp hour
  wh: watt hour
  kwh: kilowatt hour
  kw: kilowatt
  hz: [hertz, hertz]
  khz: [kilohertz, kilohertz]
  mhz: [megahertz, megahertz]
  ghz: [gigahertz, gigahertz]
  db: decibel
  lm: lumen
  kb: kilobyte
  mb: megabyte
  gb: gigabyte
  tb: terabyte
  mbps: [megabit per second, megabits per second]
  gbps: [gigabit per second, gigabits per second]
  mp: megapixel
  fps: [frame per second, frames per second]
  cal: calorie
  kcal: calorie
  pc: piece
  pk: [pack, pack]
  ct: [count, count]
  °c: [degree celsius, degrees celsius]
  °f: [degree fahrenheit, degrees fahrenheit]
  °: degree

# Matched in this letter case only: "5g" is a weight and "5G" is a network.
case_sensitive_units:
  g: gram
  l: liter
  L: liter
  m: meter
  h: hour
  H: hour
  s: second
  w: watt
  W: watt
  v: volt
  V: volt

sizes:
  XXS: extra extra small
  XS: extra small
  S: small
  M: medium
  L: large
  XL: extra large
  XXL: double X L
  XXXL: triple X L

weekdays:
  mon: monday
  tue: tuesday
  tues: tuesday
  wed: wednesday
  thu: thursday
  thur: thursday
  thurs: thursday
  fri: friday
  sat: saturday
  sun: sunday

months:
  jan: january
  feb: february
  mar: march
  apr: april
  may: may
  jun: june
  jul: july
  aug: august
  sep: september
  sept: september
  oct: october
  nov: november
  dec: december

# Matched in any letter case. A full stop that is part of the key does not end the sentence.
abbreviations:
  w/o: without
  w/: with
  e.g.: for example
  i.e.: that is
  etc: et cetera
  vs.: versus
  vs: versus
  approx.: about
  approx: about
  incl.: including
  incl: including
  excl.: excluding
  est.: established
  max.: max
  min.: minimum
  qty: quantity
  ea.: each
  hrs: hours
  pcs: pieces
  pls: please
  co.: co
  inc.: inc
  ltd.: limited
  ltd: limited
  dr.: doctor
  dr: doctor
  mr.: mister
  mrs.: missus
  ms.: miz
  mt.: mount
  jr.: junior
  vol.: volume
  and/or: and or
  ok: okay

# Spelled out when written in capitals. Capitals without a vowel are spelled out without a listing.
initialisms: [
  ABS, AC, AI, AHA, ANC, API, AR, ASAP, ASMR, BHA, BPA, CE, CEO, CPU, DHA, DIY, DNA, DPI, EDC, EDP,
  EDT, EQ, EU, EV, EVA, FAQ, FDA, GMO, GPU, HDMI, ID, IP, IPA, IPS, IPX, IQ, IR, ISO, IU, LED,
  LTE, NYC, OEM, OG, OS, OTG, PU, PLA, PSI, SUV, TPE, TPU, TSA, UAE, UHD, UK, UPF, UPS, USA, USB,
  USDA, USPS, UV, UVA, UVB, VAT, VIP, VOC,
]

# Matched in this letter case only.
mixed_case_words:
  AA: double A
  AAA: triple A
  pH: P H
  iOS: I O S
  OLED: O led
  GaN: gan
  NiMH: N I M H

symbols:
  "&": and
  "+": plus
  "%": percent
  "=": equals
  "@": at
  "°": degrees
  "±": plus or minus
