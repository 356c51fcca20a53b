"""Interprets the OpenStreetMap tags of roads."""

from osmium.osm import TagList

type Tags = dict[str, str]

DRIVABLE_HIGHWAYS = frozenset(
    {"motorway", "trunk", "primary", "secondary", "tertiary"}
    | {"motorway_link", "trunk_link", "primary_link", "secondary_link", "tertiary_link"}
    | {"unclassified", "residential", "living_street", "service", "road"}
)
# From the most specific key to the most general.
CAR_ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")


def get_car_access(tags: Tags) -> str:
    return next((tags[key] for key in CAR_ACCESS_KEYS if key in tags), "yes")


def mentions_hov(tags: TagList) -> bool:
    return "hov" in tags or any(tags.get(key) == "hov" for key in CAR_ACCESS_KEYS)


def has_redundant_number(tags: TagList) -> bool:
    """For `ref=101` and `name=Ruta 101`, Valhalla says "onto 101" and writes "101/Ruta 101"."""
    ref = tags.get("ref") or ""
    return ref.isdigit() and ref in (tags.get("name") or "").split()


def normalize_hov_tags(tags: Tags) -> Tags:
    """Rewrite each way of tagging an HOV-only road to the one that Valhalla recognizes.

    Valhalla needs `hov=designated` with `hov:minimum` of 2 or 3, and no access tag that
    excludes cars. Otherwise it opens the road to every car or to none.
    """
    car_access = get_car_access(tags)
    is_hov_only = (
        car_access == "hov"
        or (tags.get("hov") == "designated" and car_access != "private")
        or (tags.get("hov") == "yes" and car_access == "no")
    )
    has_general_lane = set(tags.get("hov:lanes", "designated").split("|")) != {"designated"}
    if not is_hov_only or has_general_lane:
        return tags
    other_tags = {key: value for key, value in tags.items() if key not in CAR_ACCESS_KEYS}
    minimum_occupancy = "2" if tags.get("hov:minimum", "2") == "2" else "3"
    return other_tags | {"hov": "designated", "hov:minimum": minimum_occupancy}
