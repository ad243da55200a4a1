import pytest

from engine.lookup.tests.pages import build_json_ld, build_meta_tag, parse_html


def build_offers(*amounts, currency="USD"):
    return build_json_ld(offers=[{"price": item, "priceCurrency": currency} for item in amounts])


def read_price(head="", body=""):
    return parse_html(f"{head or build_json_ld()}<h1>Nova Lamp</h1>{body}").price_text


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        (48, "USD", "$48.00"),
        ("1.048,50", "EUR", "€1,048.50"),
        ("48", "AUD", "A$48.00"),
        (4800, "JPY", "¥4,800"),
        ("48.000", "KWD", "KWD 48.000"),
        ("48.000", "CLP", "CLP 48,000"),
    ],
)
def test_declared_price_is_formatted_in_its_currency(amount, currency, expected):
    assert read_price(build_offers(amount, currency=currency)) == expected


def test_variants_with_different_prices_give_a_minimum():
    assert read_price(build_offers(60, 48)) == "From $48.00"


def test_lowest_price_alone_is_a_minimum():
    head = build_json_ld(offers={"lowPrice": 48, "priceCurrency": "USD"})

    assert read_price(head) == "From $48.00"


def test_declared_amount_without_a_currency_gives_no_price():
    assert read_price(build_json_ld(offers={"price": 48})) is None


def test_declared_unit_price_is_not_taken_for_the_price():
    specification = {"price": 96, "priceCurrency": "USD", "referenceQuantity": {"value": 1}}

    assert read_price(build_json_ld(offers={"priceSpecification": specification})) is None


def test_shown_price_replaces_an_amount_declared_in_cents():
    assert read_price(build_offers(4800), "<p>$48.00</p>") == "$48.00"


def test_json_ld_of_another_product_is_skipped():
    other_product = build_json_ld(name="Linen Shade", offers={"price": 19, "priceCurrency": "USD"})

    assert read_price(other_product + build_offers(48)) == "$48.00"


def test_microdata_of_a_related_product_is_skipped():
    body = """<div class="related" itemscope itemtype="https://schema.org/Product">
      <meta itemprop="price" content="19"><meta itemprop="priceCurrency" content="USD"></div>"""

    assert read_price(body=body) is None


def test_subscription_price_keeps_its_period():
    assert read_price(build_offers(5), '<p class="price">$5 per month</p>') == "$5.00/month"


def test_microdata_price_is_read():
    body = """<div itemscope itemtype="https://schema.org/Product">
      <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
        <meta itemprop="price" content="48"><meta itemprop="priceCurrency" content="GBP">
      </div></div>"""

    assert read_price(body=body) == "£48.00"


def test_shown_sale_price_replaces_the_declared_list_price():
    body = '<p class="price"><del>$60.00</del> <span>$48.00</span></p>'

    assert read_price(build_offers(60), body) == "$48.00"


def test_shown_price_with_tax_replaces_the_declared_net_price():
    assert read_price(build_offers(40, currency="GBP"), '<p class="price">£48.00</p>') == "£48.00"


def test_contradicting_declarations_give_no_price():
    assert read_price(build_offers(48) + build_meta_tag("og:price:amount", "35")) is None


@pytest.mark.parametrize(
    "body", ['<p class="price">$12.00</p>', '<p class="price">$55.00</p>', "<p>$12.00</p>"]
)
def test_unexplained_difference_from_the_shown_price_gives_no_price(body):
    assert read_price(build_offers(48), body) is None


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ('<p class="price">48,50&nbsp;€</p>', "48,50 €"),
        ('<p class="price"><span>$</span>48<sup>50</sup></p>', "$48.50"),
        ('<p class="price">$48 – $60</p>', "From $48"),
        ('<p class="price">Regular price $60</p><p class="price">Sale price $48</p>', "$48"),
        ("<p>Was £60</p><p>£48</p>", "£48"),
        ("<p>£48 (inc VAT)</p>", "£48"),
        ("<p>48€<sup>50</sup></p>", "48,50 €"),
        ("<p>ab 48,50 €</p>", "From 48,50 €"),
        ("<p>From</p><p>$48</p>", "From $48"),
    ],
)
def test_shown_price_is_read_without_structured_data(body, expected):
    assert read_price(body=body) == expected


@pytest.mark.parametrize(
    "body",
    [
        "<p>Free shipping over $50</p>",
        '<p class="price">4 payments of $12.00</p>',
        '<p class="price">Save $10</p>',
        '<p class="price">$2.40/oz</p>',
        '<p class="price">$0.00</p>',
        '<p class="price"><s>$60</s></p>',
        '<a href="/shade"><span class="price">$19</span></a>',
        '<div class="related-products"><p class="price">$19</p></div>',
        "<p>$19</p><p>$48</p>",
        "<p>Free delivery from £50</p>",
        "<p>zzgl. 4,90 € Versand</p>",
        "<p>$10 deposit</p>",
        '<p class="price">$12.00 in 4 payments</p>',
        '<p class="price">Member price $40</p>',
        '<p class="cart-total">$12</p>',
        '<p class="price" hidden>$19</p>',
        "<dl><dt>Was</dt><dd>$60</dd></dl>",
        "<p><span>$48</span><span>120</span></p>",
        '<h2>You may also like</h2><p class="price">$19</p>',
    ],
)
def test_other_amount_is_not_taken_for_the_price(body):
    assert read_price(body=body) is None
