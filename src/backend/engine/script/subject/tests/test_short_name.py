import pytest

from engine.script.subject.short_name import derive_short_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Desk lamp", "Desk lamp"),
        ("NOVA LED LAMP!!! 💡", "Nova LED Lamp"),
        ("Oak Tray | Handmade | Example Goods", "Oak Tray"),
        ("Yoga Mat (Blue) - Extra Thick", "Yoga Mat"),
        ("2025 NEW Travel Backpack 40L Carry On Luggage for Men Women", "Travel Backpack"),
        ("Steel Wide Mouth Vacuum Insulated Travel Mug 16oz", "Vacuum Insulated Travel Mug"),
        ("Zorvik Ultra Slim Backlit Mechanical Keyboard KB-2200X", "Zorvik Mechanical Keyboard"),
        ("NEW!! Cork Lamp, Dimmable", "Cork Lamp"),
        ("Fern & Oak Carpet Cleaning", "Fern & Oak Carpet Cleaning"),
        ('Carbon steel pan 10"', "Carbon steel pan"),
        ("Zinc Citrate 25mg 90 Capsules", "Zinc Citrate Capsules"),
        ("Dumbbell 8kg", "Dumbbell"),
        ('Boxy Tee "Slow Days"', "Boxy Tee"),
        ("Women's Soft Long Sleeve Linen Shirt", "Long Sleeve Linen Shirt"),
        ("Set of 4 Cork Coasters", "Cork Coasters"),
        ("Настольная лампа Nova One", "Nova One"),
        ("台灯", "台灯"),
        ("x" * 120, "x" * 40),
    ],
)
def test_short_name_is_what_a_person_would_say(name, expected):
    assert derive_short_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Violin Strings Nickel Wound 4/4 Medium", "Violin Strings"),
        ("Pocket Video Game Console 2.8 Inch Screen", "Pocket Video Game Console"),
        ("Large Oak Cheese Board and Knife Set", "Cheese Board and Knife Set"),
        ("RC Stunt Kite 2 Lines Nylon", "RC Stunt Kite"),
        ("Wireless Label Printer Bluetooth 203dpi Home Office", "Wireless Label Printer"),
        ("Color by Numbers for Kids", "Color by Numbers"),
        ("Steel Jerry Can Leakproof Fuel Storage", "Steel Jerry Can"),
        ("Zorvik Trail Cam Outdoor 4K Night Vision 32GB", "Zorvik Trail Cam"),
    ],
)
def test_short_name_keeps_the_head_noun(name, expected):
    assert derive_short_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Non Slip Kitchen Floor Mat", "Kitchen Floor Mat"),
        ("Sugar Free Sour Cherry Candy", "Sour Cherry Candy"),
        ("Ankle Weights 1-4.5 lbs", "Ankle Weights"),
    ],
)
def test_modifier_is_dropped_whole(name, expected):
    assert derive_short_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Maple Cutting Board Edge Grain Butcher Block Large", "Maple Cutting Board"),
        ("Initial Necklace Gold Tiny Letter Custom Jewelry", "Initial Necklace"),
        ("Harmonica 10 Holes Key of C Blues", "Harmonica"),
        ("Coat Hooks Hangers Rust Proof Hallway", "Coat Hooks"),
        ("Round Cat Bed Washable Donut Cushion", "Round Cat Bed"),
    ],
)
def test_keywords_after_the_head_noun_are_dropped(name, expected):
    assert derive_short_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Milk Chocolate Almond Butter Cups 6 Pieces", "Milk Chocolate Almond Butter Cups"),
        ("Garden Ring Toss Game Outdoor Family", "Garden Ring Toss Game"),
        ("Zorvik Machine Washable Runner Rug Hallway", "Zorvik Runner Rug"),
    ],
)
def test_noun_that_modifies_a_later_one_is_not_the_head(name, expected):
    assert derive_short_name(name) == expected


def test_initialism_keeps_its_capitals():
    assert derive_short_name("MIDI Pad") == "MIDI Pad"
