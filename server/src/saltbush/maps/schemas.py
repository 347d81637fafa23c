from saltbush.schemas import ApiModel


class MapArchiveRead(ApiModel):
    version: str
    size_bytes: int
    path: str


class DetailedMap(ApiModel):
    """`archive` is null until the geodata build has run."""

    archive: MapArchiveRead | None
