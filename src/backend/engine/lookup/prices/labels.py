"""Patterns for the words and class names that tell what an amount on a page means."""

import regex

# Savings, thresholds, fees, instalments and prices before tax: "Save $5", "Orders over $50".
OTHER_AMOUNT_BEFORE_PATTERN = regex.compile(
    r"(?i)(\b(over|under|above|save|savings?|spend|shipping|delivery|postage|of|worth|as low as"
    r"|approx\w*|unit price|subtotal|ex\w*\.? (vat|tax))|\d ?x( de)?|\+)\W*$"
)
# "$5 off", "$2.10/kg", "$40 excl. VAT"
OTHER_AMOUNT_AFTER_PATTERN = regex.compile(
    r"(?i)^\W?(/|\d\d$"
    r"|\W?(off|per|a month|shipping|delivery|coupon|gift card|ex\w*\.? (vat|tax))\b)"
)
# "$5/month"
BILLING_PERIOD_PATTERN = regex.compile(r"(?i) ?(?:/ ?|per |a )(week|month|year|mo|yr)\b")
# "From $5"
MINIMUM_LABEL_PATTERN = regex.compile(
    r"(?i)\b(from|start(s|ing) at|ab|[àa] partir de|dès|desde|da|vanaf|från|fra|od)\W*$"
)
# "Was $60"
FORMER_PRICE_LABEL_PATTERN = regex.compile(
    r"(?i)\b(was|rrp|msrp|uvp|(list|original|retail)( price)?|compare at)\W*$"
)
# The only words that may surround an amount that no structured data confirms: "Sale price $5".
PRICE_LABEL_WORD_PATTERN = regex.compile(
    r"(?i)price|prix|preis|precio|preço|prezzo|prijs|pris|cena|цена|\p{Han}*[價价価税折]\p{Han}*"
    r"|our|your|regular|original|current|sale|special|offer|final|now|only|just|is|was|each|buy|it"
    r"|you|save|off|range|through|to|from|start(s|ing)|at|ab|[àa]|partir|de|desde|vanaf"
    r"|in[ck]l?|includ(es|ed|ing)|tax(es)?|vat|gst|mwst|ttc|iva|btw|us|usd|eur|gbp|[acn][uaz]d"
)

# These match the output of `describe_element`.

# <span class="productprice">
PRICE_MARKER_PATTERN = regex.compile("price")
# <span class="unit-price">
OTHER_AMOUNT_MARKER_PATTERN = regex.compile(
    r"\b(unit price|price tax|savings?|shipping|install?ments?|coupon|(cart|basket) (sub)?total)\b"
)
# <section class="related">, or any link.
OTHER_PRODUCT_MARKER_PATTERN = regex.compile(
    r"^(a|footer)\b"
    r"|\b(related|recommend\w*|up ?sells?|cross ?sells?|carousel|sponsored|mini ?cart)\b"
)
# <span class="price-old">
FORMER_PRICE_MARKER_PATTERN = regex.compile(r"\b(old|was|compare|rrp|msrp|(list|original) price)\b")
# <del>
STRUCK_THROUGH_MARKER_PATTERN = regex.compile(r"^(del|s)\b|\b(strike|line through)")
# <ins>, <span class="sale">, or the text "Now".
REDUCED_PRICE_PATTERN = regex.compile(r"(?i)^ins\b|\b(sale|special|now|new|current|final)\b")

# "You may also like"
OTHER_PRODUCTS_HEADING_PATTERN = regex.compile(
    r"(?im)^(you (may|might) (also )?like|(related|similar|recommended) (products|items)"
    r"|customers also \w+|frequently bought together|pairs? well with|complete the look"
    r"|recently viewed)\W*$"
)
