"""Writes an ad's voiceover (`writer.py`) and its post caption (`caption.py`).

A product passes through these packages in order, and each imports only those above it:

    data/         Word lists, patterns and phrases in YAML, and their schemas.
    text/         Cleaning, words, language and grammar.
    subject/      What the product is and how to call it: "our Nova Lamp", singular, decor.
    facts/        What may be claimed about it: "clips to any shelf", a verb phrase, a key point.
    rules/        The limits on time, claims and similarity that every script must meet.
    composition/  The built-in writer: a candidate for each angle, then a selection.

`model_server.py` replaces `composition/` when an operator has set a model server.
"""
