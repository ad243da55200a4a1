import pytest

from engine.errors import EngineError
from engine.lookup.fetching import FetchedPage
from engine.lookup.parsing import parse_product_page
from engine.lookup.tests.pages import PAGE_URL, build_json_ld, build_meta_tag, parse_html
from engine.lookup.types import ProductPage


def test_open_graph_tags_fill_every_field():
    tags = {
        "og:title": "Nova Lamp",
        "og:description": "Clips to any shelf.",
        "og:image": "/lamp.jpg",
        "product:price:amount": "48.00",
        "product:price:currency": "USD",
    }

    page = parse_html("".join(build_meta_tag(*tag) for tag in tags.items()))

    assert page == ProductPage(
        source_url=PAGE_URL,
        name="Nova Lamp",
        description="Clips to any shelf.",
        price_text="$48.00",
        image_url="https://www.example.com/lamp.jpg",
        suggested_key_points=("Clips to any shelf",),
    )


@pytest.mark.parametrize(
    "html",
    [
        build_meta_tag("og:title", "Nova Lamp | Example Store"),
        build_meta_tag("og:title", "Example.com: Nova Lamp"),
        build_meta_tag("og:title", "Buy Nova Lamp online") + "<h1>Example</h1><h1>Nova Lamp</h1>",
        '<META PROPERTY="OG:TITLE" CONTENT="Nova\r\n Lamp">',
        '<script type="application/ld+json">{broken</script>' + build_json_ld(),
        '<title>Lighting</title><h1>Nova Lamp</h1><p class="price">$48</p>',
    ],
)
def test_name_is_the_product_title_alone(html):
    assert parse_html(html).name == "Nova Lamp"


def test_shop_slogan_is_not_the_description():
    html = build_json_ld() + build_meta_tag("og:description", "Live better with Example!")

    assert parse_html(html).description == ""


def test_source_url_that_is_too_long_to_save_loses_its_query():
    url = f"{PAGE_URL}?tracking={'x' * 2048}"

    page = parse_product_page(FetchedPage(url, build_json_ld().encode()))

    assert page.source_url == "https://www.example.com/products/lamp"


def test_long_title_is_cut_at_a_word():
    page = parse_html(build_meta_tag("og:title", "Adjustable, " * 20))

    assert page.name == ", ".join(["Adjustable"] * 10)


def test_long_description_is_cut_after_a_sentence():
    page = parse_html(build_json_ld(description="It clips to any shelf or desk. " * 100))

    assert page.description == " ".join(["It clips to any shelf or desk."] * 64)


@pytest.mark.parametrize(
    ("encoding", "header_charset", "head"),
    [
        ("utf-8", None, ""),
        ("utf-16", "utf-8", ""),
        ("cp1252", "windows-1252", ""),
        ("cp1252", None, '<meta charset="windows-1252">'),
    ],
)
def test_page_reads_the_same_in_any_encoding(encoding, header_charset, head):
    body = (head + build_meta_tag("og:title", "Café Crème Lamp")).encode(encoding)

    assert parse_product_page(FetchedPage(PAGE_URL, body, header_charset)).name == "Café Crème Lamp"


def test_image_falls_back_to_the_one_captioned_with_the_title():
    page = parse_html(
        '<h1>Nova Lamp</h1><img src="logo.png"><img src="a.jpg" alt="Nova Lamp, lit">'
    )

    assert page.image_url == "https://www.example.com/products/a.jpg"


def test_page_with_too_many_tags_fails():
    with pytest.raises(EngineError, match="more than 80000 tags"):
        parse_html(build_json_ld() + "<p>" * 80_000)


def test_image_with_another_scheme_is_dropped():
    assert parse_html(build_json_ld(image="javascript:alert(1)")).image_url is None


def test_key_points_come_from_the_feature_list():
    html = """<ul class="menu"><li>Ceiling lights</li></ul>
      <ul class="product-features">
        <li>Clips to <b>any</b> shelf</li>
        <li>Free shipping on all orders</li>
        <li>Warm dimmable light: turn the dial from a faint glow up to full reading brightness.</li>
      </ul>"""

    page = parse_html(build_json_ld() + html)

    assert page.suggested_key_points == ("Clips to any shelf", "Warm dimmable light")


@pytest.mark.parametrize(
    "html",
    [
        "",
        '<title>Lighting</title><div id="root"></div>',
        '<title>Example.com</title><meta name="description" content="Lamps and more.">',
        '<title>Just a moment...</title><meta name="description" content="Checking.">',
        build_meta_tag("og:title", "Lighting") + "<h1>Are you a robot?</h1>",
    ],
)
def test_empty_page_or_bot_check_fails(html):
    with pytest.raises(EngineError, match="lookup_failed"):
        parse_html(html)


def test_heading_that_is_only_part_of_a_word_in_the_title_is_not_the_name():
    html = build_meta_tag("og:title", "Heart Necklace") + "<h1>Art</h1>"

    assert parse_html(html).name == "Heart Necklace"


def test_word_that_only_starts_with_the_site_name_stays_in_the_name():
    html = build_meta_tag("og:title", "Lamp - Artisan Brass") + build_meta_tag(
        "og:site_name", "Art"
    )

    assert parse_html(html).name == "Lamp - Artisan Brass"


@pytest.mark.parametrize("sentence", ["Tell me your color.", "We dye them.", "Bulb not included."])
def test_sentence_that_is_no_selling_point_is_not_suggested(sentence):
    page = parse_html(build_json_ld(description=f"{sentence} Clips to any shelf."))

    assert page.suggested_key_points == ("Clips to any shelf",)
