from core.factories import ClipFactory, ProductFactory


def list_labels(client, url):
    labels = []
    while url:
        page = client.get(url).json()
        labels += [clip["label"] for clip in page["results"]]
        url = page["next"]
    return labels


def test_list_clips_groups_by_product_across_pages(user, client):
    products = {"mug": ProductFactory(user=user), "lamp": ProductFactory(user=user)}
    for index in range(3):
        for name, product in products.items():
            ClipFactory(user=user, product=product, label=f"{name} {index}")

    labels = list_labels(client, "/api/v1/clips?page_size=2")

    assert labels == ["lamp 2", "lamp 1", "lamp 0", "mug 2", "mug 1", "mug 0"]


def test_list_clips_filters_by_product(user, client):
    clip = ClipFactory(user=user, label="mug")
    ClipFactory(user=user, label="lamp")

    assert list_labels(client, f"/api/v1/clips?product_id={clip.product_id}") == ["mug"]


def test_list_clips_hides_another_users_clips(client):
    clip = ClipFactory()

    assert list_labels(client, f"/api/v1/clips?product_id={clip.product_id}") == []


def test_list_clips_has_a_constant_query_count(user, client, django_assert_num_queries):
    ClipFactory.create_batch(5, user=user)

    with django_assert_num_queries(2):
        client.get("/api/v1/clips")
