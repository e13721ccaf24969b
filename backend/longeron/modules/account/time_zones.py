"""The time zones that a user can choose. Hermes has no `Intl.supportedValuesOf` to list them."""

from datetime import datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from longeron.modules.account.schemas import TimeZoneList, TimeZoneOption


def list_time_zones(now: datetime) -> TimeZoneList:
    """Return the zones in the alphabetical order of their cities."""
    country_names = {row[0]: row[1] for row in _read_table("iso3166.tab")}
    items = [
        TimeZoneOption(
            name=name,
            country=country_names[country_code],
            region=comments[0] if comments else None,
            utc_offset=_format_utc_offset(now.astimezone(_load_zone(name))),
        )
        for country_code, _coordinates, name, *comments in _read_table("zone.tab")
    ]
    items.sort(key=lambda option: option.name.rpartition("/")[2])
    return TimeZoneList(items=items, next_cursor=None)


@cache
def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def _load_zone(name: str) -> ZoneInfo:
    """`ZoneInfo` itself retains only a few zones and reads the others from disk again."""
    return ZoneInfo(name)


def _format_utc_offset(local_time: datetime) -> str:
    offset = local_time.strftime("%z")
    return f"{offset[:3]}:{offset[3:]}"
