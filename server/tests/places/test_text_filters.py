from saltbush.places.text_filters import format_tsquery


def test_a_term_that_alternatives_share_is_written_once():
    alternatives = [["red", "rock"], ["reed", "rock"], ["redrock"]]

    assert format_tsquery(alternatives) == "rock & (red | reed) | redrock"


def test_an_alternative_that_contains_another_is_omitted():
    assert format_tsquery([["red", "rock"], ["rock"]]) == "rock"
