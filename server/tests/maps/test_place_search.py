import pytest

FLAGSTAFF = {"lat": 35.2, "lng": -111.65}
BOSTON = {"lat": 42.36, "lng": -71.06}

pytestmark = pytest.mark.usefixtures("current_region")


def search_places(client, query, origin=FLAGSTAFF):
    return client.get("/places", {"query": query, **origin}).json()["results"]


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_area"),
    [
        ("SEDONA", "Sedona", "AZ"),
        ("Sedona, AZ", "Sedona", "AZ"),
        ("sedona arizona", "Sedona", "AZ"),
        ("flag", "Flagstaff", "AZ"),
        ("canon city", "Cañon City", "CO"),
        ("Cañon City", "Cañon City", "CO"),
        ("coeur dalene", "Coeur d'Alene", "ID"),
        ("St. George", "Saint George", "UT"),
        ("saint louis mo", "St. Louis", "MO"),
        ("Ft Collins", "Fort Collins", "CO"),
        ("Portland, Maine", "Portland", "ME"),
        ("santa fe new mexico", "Santa Fe", "NM"),
        ("86336", "86336", "Sedona, AZ"),
        ("86336-1234", "86336", "Sedona, AZ"),
        ("05301", "05301", "Brattleboro, VT"),
        ("rock gas", "Red Rock Gas", "Sedona, AZ"),
    ],
)
def test_first_result(client, query, expected_name, expected_area):
    place = search_places(client, query)[0]

    assert (place["name"], place["area"]) == (expected_name, expected_area)


def test_nearest_namesake_is_first(client):
    assert search_places(client, "Portland", BOSTON)[0]["area"] in {"ME", "CT"}
    assert search_places(client, "Portland", {"lat": 46, "lng": -122})[0]["area"] == "OR"


def test_largest_namesake_is_first_without_origin(client):
    assert search_places(client, "Portland", {})[0]["area"] == "OR"


def test_town_in_region_and_gazetteer_is_listed_once_at_the_region_position(client):
    towns = [place for place in search_places(client, "Sedona") if place["name"] == "Sedona"]

    assert [(town["lat"], town["lng"]) for town in towns] == [(34.8697, -111.761)]


def test_distant_zip_code_centroid_is_not_listed_as_its_town(client):
    places = search_places(client, "Prescott, AZ", {"lat": 35.19, "lng": -114.05})

    longitudes = [place["lng"] for place in places if place["name"] == "Prescott"]
    assert longitudes == [pytest.approx(-112.47, abs=0.02)]


@pytest.mark.parametrize("query", ["zzzzqq", "%%%", "東京", "Sedona, VT"])
def test_query_without_match_returns_no_results(client, query):
    assert search_places(client, query) == []


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "query"),
        ({"query": "a" * 101}, "query"),
        ({"query": "a", "lat": 91, "lng": 0}, "lat"),
        ({"query": "a", "lat": "NaN", "lng": 0}, "lat"),
        ({"query": "a", "lat": 35}, "lng"),
    ],
)
def test_invalid_parameter_is_named(client, parameters, field):
    response = client.get("/places", parameters)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_search_requires_sign_in(anonymous_client):
    assert anonymous_client.get("/places", {"query": "Sedona"}).status_code == 401
