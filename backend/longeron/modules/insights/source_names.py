def get_site_name(url: str) -> str:
    """Return the host of an absolute `url`, without credentials or "www."."""
    return url.split("/")[2].partition("?")[0].rpartition("@")[2].removeprefix("www.")
