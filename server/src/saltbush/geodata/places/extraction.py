"""The steps of the places import, from an extract to a list of places."""

from collections.abc import Sequence

from saltbush.geodata.places.attributes import build_attributes, find_chain_names
from saltbush.geodata.places.deduplication import merge_duplicates
from saltbush.geodata.places.reader import Amenity, Extract
from saltbush.geodata.places.surroundings import IN_TOWN_RADIUS_KM, Surroundings
from saltbush.geodata.places.tracks import extract_track_features
from saltbush.places.indexes import PointIndex
from saltbush.places.schemas import Category, PlaceAttributes

AMENITY_RADIUS_KM = 0.15


def add_adjacent_amenities(places: Sequence[PlaceAttributes], amenities: Sequence[Amenity]) -> None:
    """Records a toilet, tap or shower that is mapped beside a place whose own tags are silent."""
    index = PointIndex(amenities)
    for place in places:
        if place.category is not Category.TRACK:
            for amenity in index.find_within(place, AMENITY_RADIUS_KM):
                if getattr(place.facilities, amenity.facility_field) is None:
                    setattr(place.facilities, amenity.facility_field, True)


def add_town_fuel(places: Sequence[PlaceAttributes]) -> None:
    index = PointIndex(place for place in places if place.category is Category.FUEL)
    for town in (place for place in places if place.category is Category.TOWN):
        for station in index.find_within(town, IN_TOWN_RADIUS_KM):
            town.facilities.has_fuel = True
            if station.facilities.has_diesel:
                town.facilities.has_diesel = True


def extract_places(extract: Extract) -> list[PlaceAttributes]:
    extract.features = merge_duplicates(extract.features)
    surroundings = Surroundings(extract)
    features = [*extract.features, *extract_track_features(extract.roads, surroundings)]
    chain_names = find_chain_names(features)
    places = [
        place
        for feature in features
        if (place := build_attributes(feature, surroundings, chain_names))
    ]
    add_adjacent_amenities(places, extract.amenities)
    add_town_fuel(places)
    return places
