from geocoding.results import convert_features
from tests.support.fake_photon import build_feature


def get_labels(**properties):
    [result] = convert_features([build_feature(**properties)])
    return result.title, result.subtitle


def test_name_is_the_title_and_the_address_is_the_subtitle():
    labels = get_labels(
        name="Willis Tower",
        housenumber="233",
        street="South Wacker Drive",
        city="Chicago",
        state="Illinois",
        country="United States",
    )

    assert labels == ("Willis Tower", "233 South Wacker Drive, Chicago, Illinois, United States")


def test_street_is_the_title_without_a_name():
    labels = get_labels(housenumber="10", street="Downing Street", city="London")

    assert labels == ("10 Downing Street", "London")


def test_house_number_follows_the_street_where_that_is_the_convention():
    labels = get_labels(housenumber="5", street="Hauptstraße", countrycode="DE")

    assert labels == ("Hauptstraße 5", "")


def test_repeated_parts_appear_once():
    labels = get_labels(name="Berlin", city="Berlin", state="Berlin", country="Germany")

    assert labels == ("Berlin", "Germany")


def test_county_replaces_a_missing_city():
    assert get_labels(name="Half Dome", county="Mariposa") == ("Half Dome", "Mariposa")


def test_first_of_equally_labeled_features_is_kept():
    features = [build_feature(latitude=latitude, name="State Street") for latitude in (41.1, 41.2)]

    assert [result.latitude for result in convert_features(features)] == [41.1]


def test_order_of_photon_is_kept():
    features = [build_feature(name=name) for name in ("B", "C", "A")]

    assert [result.title for result in convert_features(features)] == ["B", "C", "A"]


def test_coordinates_are_rounded_to_six_decimal_places():
    [result] = convert_features([build_feature(13.3888599, 52.5170361, name="Berlin")])

    assert (result.latitude, result.longitude) == (52.517036, 13.38886)


def test_feature_without_a_label_is_dropped():
    assert convert_features([build_feature()]) == []


def test_feature_with_an_invalid_position_is_dropped():
    assert convert_features([build_feature(latitude=91, name="Nowhere")]) == []
