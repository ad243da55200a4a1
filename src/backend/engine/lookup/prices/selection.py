"""Reconciles declared and shown prices. When they leave doubt, there is no price."""

from collections.abc import Sequence
from decimal import Decimal

from babel.numbers import format_currency, is_currency

from engine.lookup.prices.shown import ShownPrice
from engine.lookup.structured_data.types import DeclaredPrice, DeclaredProduct

# Some shops declare the price before tax. VAT rates go up to 27% in steps of 0.5.
TAX_PERCENTS = [Decimal(step) / 2 for step in range(1, 55)]
# An amount this close to the title is the main price even without a class that says so.
MAX_UNMARKED_TITLE_DISTANCE = 200
# Prices this close, in characters of visible text, are shown side by side.
MAX_NEIGHBOR_DISTANCE = 40


def choose_price_text(
    products: Sequence[DeclaredProduct], shown_prices: Sequence[ShownPrice]
) -> str | None:
    declared_prices = [price for product in products for price in product.prices]
    declared_amounts = {price.amount for price in declared_prices}
    current_prices = [
        price
        for price in shown_prices
        if not _is_superseded(price, shown_prices)
        and (price.amount in declared_amounts or not price.has_unknown_label)
    ]
    if not declared_prices:
        return _choose_undeclared_price(current_prices, shown_prices)

    currency_code = next(filter(None, (price.currency_code for price in declared_prices)), "")
    for price in current_prices:
        # Some shops declare the amount in cents.
        if declared_amounts & {price.amount, price.amount * 100}:
            return _format_shown_price(price, currency_code)

    # No declared amount is shown as the current price.
    main_price = next(filter(_is_prominent, current_prices), None)
    if main_price is None:
        return _choose_unshown_price(products, currency_code)
    is_reduced = any(price.amount in declared_amounts for price in shown_prices)
    is_taxed = any(_includes_tax(main_price.amount, amount) for amount in declared_amounts)
    return _format_shown_price(main_price, currency_code) if is_reduced or is_taxed else None


def _is_prominent(price: ShownPrice) -> bool:
    return price.is_marked or price.title_distance <= MAX_UNMARKED_TITLE_DISTANCE


def _includes_tax(gross_amount: Decimal, net_amount: Decimal) -> bool:
    return any(
        abs(net_amount * (1 + percent / 100) - gross_amount) <= Decimal("0.01")
        for percent in TAX_PERCENTS
    )


def _list_neighbors(price: ShownPrice, prices: Sequence[ShownPrice]) -> list[ShownPrice]:
    return [
        other
        for other in prices
        if other.amount != price.amount
        and abs(other.title_distance - price.title_distance) <= MAX_NEIGHBOR_DISTANCE
    ]


def _is_superseded(price: ShownPrice, prices: Sequence[ShownPrice]) -> bool:
    if price.is_former:
        # Some themes use a class such as "price-old" also when nothing is reduced.
        return price.is_visibly_former or len(prices) > 1
    return not price.is_reduced and any(
        other.is_reduced and not other.is_former and other.amount < price.amount
        for other in _list_neighbors(price, prices)
    )


def _choose_undeclared_price(
    current_prices: Sequence[ShownPrice], shown_prices: Sequence[ShownPrice]
) -> str | None:
    """Accept the nearest amount that is marked as a price, replaces one, or is the only one."""
    is_only_amount = len({price.amount for price in current_prices}) == 1
    for price in current_prices:
        replaces_price = any(
            other.is_former and other.amount > price.amount
            for other in _list_neighbors(price, shown_prices)
        )
        if replaces_price:
            return _format_shown_price(price, "")
        if price.is_marked or is_only_amount:
            is_ambiguous = _list_neighbors(price, current_prices) and not price.is_minimum
            return None if is_ambiguous else _format_shown_price(price, "")
    return None


def _choose_unshown_price(products: Sequence[DeclaredProduct], currency_code: str) -> str | None:
    """Accept the amounts on which all kinds of structured data agree."""
    amount_sets = [{price.amount for price in item.prices} for item in products if item.prices]
    amounts = set.intersection(*amount_sets)
    if not amounts or not is_currency(currency_code):
        return None
    text = _format_declared_price(DeclaredPrice(min(amounts), currency_code))
    is_minimum = any(price.is_minimum for product in products for price in product.prices)
    return f"From {text}" if is_minimum or len(amounts) > 1 else text


def _format_shown_price(price: ShownPrice, currency_code: str) -> str:
    """Name the declared currency, as in "A$" for "$", unless the page shows another one."""
    declared_text = _format_declared_price(DeclaredPrice(price.amount, currency_code))
    is_same_currency = price.currency[-1] in declared_text or price.currency == currency_code
    text = declared_text if is_same_currency else price.text
    if price.billing_period:
        text = f"{text}/{price.billing_period}"
    return f"From {text}" if price.is_minimum else text


def _format_declared_price(price: DeclaredPrice) -> str:
    if not is_currency(price.currency_code):
        return f"{price.amount:.2f}"
    text = format_currency(price.amount, price.currency_code, locale="en_US")
    return text.replace(price.currency_code, f"{price.currency_code} ")
