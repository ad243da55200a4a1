"""Builds and parses small shop pages."""

import json

from engine.lookup.fetching import FetchedPage
from engine.lookup.parsing import parse_product_page

PAGE_URL = "https://www.example.com/products/lamp"


def parse_html(html):
    return parse_product_page(FetchedPage(PAGE_URL, html.encode(), "utf-8"))


def build_meta_tag(name, content):
    return f'<meta property="{name}" content="{content}">'


def build_json_ld(**fields):
    product = {"@type": "Product", "name": "Nova Lamp", **fields}
    return f'<script type="application/ld+json">{json.dumps({"@graph": [product]})}</script>'
