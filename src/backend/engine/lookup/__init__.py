"""Fills a product's fields from a shop link. `product.py` is the entry point.

    links.py          Finds the URL in the pasted text.
    fetching.py       Downloads the page, from public addresses only (`transport.py`).
    parsing.py        Reads the page from two sources:
      structured_data/  what it declares in JSON-LD, microdata and Open Graph, and
      visible_text.py   what it shows.

`titles.py`, `prices/`, `descriptions.py`, `images.py` and `key_points.py` each choose one field.
"""
