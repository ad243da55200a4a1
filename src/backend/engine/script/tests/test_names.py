import pytest

from engine.script.names import derive_short_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Desk lamp", "Desk lamp"),
        ("NOVA LED LAMP!!! 💡", "Nova LED Lamp"),
        ("Oak Tray | Handmade | Example Goods", "Oak Tray"),
        ("Yoga Mat (Blue) - Extra Thick", "Yoga Mat"),
        ("2025 NEW Travel Backpack 40L Carry On Luggage for Men Women", "Travel Backpack"),
        ("Steel Wide Mouth Vacuum Insulated Travel Mug 16oz", "Insulated Travel Mug"),
        ("Zorvik Ultra Slim Backlit Mechanical Keyboard KB-2200X", "Zorvik Mechanical Keyboard"),
        ("NEW!! Cork Lamp, Dimmable", "Cork Lamp"),
        ("Fern & Oak Carpet Cleaning", "Fern & Oak Carpet Cleaning"),
        ('Carbon steel pan 10"', "Carbon steel pan"),
        ("Zinc Citrate 25mg 90 Capsules", "Zinc Citrate Capsules"),
        ("Dumbbell 8kg", "Dumbbell"),
        ('Boxy Tee "Slow Days"', "Boxy Tee"),
        ("Women's Soft Long Sleeve Linen Shirt", "Linen Shirt"),
        ("Set of 4 Cork Coasters", "Cork Coasters"),
        ("Настольная лампа Nova One", "Nova One"),
        ("台灯", "台灯"),
        ("x" * 120, "x" * 40),
    ],
)
def test_short_name_is_what_a_person_would_say(name, expected):
    assert derive_short_name(name) == expected
