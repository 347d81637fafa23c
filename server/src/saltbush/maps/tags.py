"""Classifies OpenStreetMap tags into map layers and labels."""

import re

from osmium.osm import Node, TagList

from saltbush.maps.labels import Label, LabelKind

ROAD_CLASSES = {
    "motorway": "highway",
    "trunk": "highway",
    "primary": "major",
    "secondary": "major",
    "tertiary": "minor",
    "unclassified": "local",
    "road": "local",
    "residential": "street",
    "living_street": "street",
    "track": "track",
}
SEALED_SURFACES = {"paved", "asphalt", "chipseal", "concrete", "paving_stones", "metal", "wood"}

# Protected areas that a traveller would not take for a park.
NON_PARK_NAME = re.compile(r"Marine|Indigenous Protected|Quarantine|Fish Habitat|World Heritage")

SETTLEMENT_KINDS_AND_ZOOMS = {
    "city": (LabelKind.CITY, 2),
    "town": (LabelKind.TOWN, 2),
    "village": (LabelKind.VILLAGE, 4),
    "hamlet": (LabelKind.LOCALITY, 5),
    "locality": (LabelKind.LOCALITY, 9),
    "suburb": (LabelKind.LOCALITY, 10),
}


def get_tag(tags: TagList, key: str) -> str:
    return tags.get(key) or ""


def classify_road(tags: TagList) -> str | None:
    road_class = ROAD_CLASSES.get(get_tag(tags, "highway").removesuffix("_link"))
    if road_class is None or tags.get("access") in ("private", "no"):
        return None
    if road_class in ("street", "track"):
        return road_class
    surface = get_tag(tags, "surface").partition(":")[0]
    if road_class == "highway":
        return "highway" if surface in ("", *SEALED_SURFACES) else "major_unsealed"
    if not surface:
        return f"{road_class}_unrecorded"
    return f"{road_class}_sealed" if surface in SEALED_SURFACES else f"{road_class}_unsealed"


def classify_way(tags: TagList) -> str | None:
    if "highway" in tags:
        return classify_road(tags)
    if tags.get("natural") == "coastline":
        return "coastline"
    if tags.get("waterway") == "river":
        return "river"
    if tags.get("route") == "ferry" and "yes" in (tags.get("motor_vehicle"), tags.get("motorcar")):
        return "ferry"
    return None


def classify_area(tags: TagList) -> str | None:
    boundary = tags.get("boundary")
    if tags.get("natural") == "water":
        return "dry_lake" if tags.get("intermittent") == "yes" else "lake"
    if boundary == "administrative":
        # The closed ways around a state's islands carry its admin_level but no name.
        return "state" if tags.get("admin_level") == "4" and "name" in tags else None
    if boundary in ("national_park", "protected_area") or tags.get("leisure") == "nature_reserve":
        return None if NON_PARK_NAME.search(get_tag(tags, "name")) else "park"
    return None


def parse_integer_tag(tags: TagList, key: str) -> int:
    digits = re.match(r"\d+", get_tag(tags, key).replace(",", ""))
    return int(digits[0]) if digits else 0


def build_node_label(node: Node) -> Label | None:
    name, place = node.tags.get("name"), node.tags.get("place")
    if name and place in SETTLEMENT_KINDS_AND_ZOOMS:
        kind, min_zoom = SETTLEMENT_KINDS_AND_ZOOMS[place]
        # Subtracting min_zoom ranks a hamlet above a suburb when neither has a population.
        weight = parse_integer_tag(node.tags, "population") - min_zoom
        return Label(name, kind, node.lon, node.lat, min_zoom, weight)
    if name and node.tags.get("natural") == "peak":
        elevation = parse_integer_tag(node.tags, "ele")
        return Label(name, LabelKind.PEAK, node.lon, node.lat, 9, elevation)
    return None
