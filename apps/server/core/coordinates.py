MAX_LATITUDE = 90
MAX_LONGITUDE = 180
DECIMAL_PLACES = 6


def round_coordinate(degrees: float) -> float:
    # Adding 0.0 turns -0.0 into 0.0.
    return round(degrees, DECIMAL_PLACES) + 0.0
