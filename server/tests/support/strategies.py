"""Hypothesis strategies for locations."""

from hypothesis import strategies as st

# Edges of 2-character geohash cells. Longitude 90 is also the edge of a 1-character cell.
LATITUDE_EDGES = [11.25, 16.875, 22.5, 28.125, 33.75]
LONGITUDE_EDGES = [78.75, 90.0]
EDGE_OFFSETS_DEGREES = [0, -1e-9, 0.002, -0.002, 0.03, -0.03]


def generate_coordinates(edges, minimum, maximum):
    near_edges = [edge + offset for edge in edges for offset in EDGE_OFFSETS_DEGREES]
    return st.sampled_from(near_edges) | st.floats(minimum, maximum)


LOCATIONS = st.fixed_dictionaries(
    {
        "lat": generate_coordinates(LATITUDE_EDGES, 6.5, 37.5),
        "lng": generate_coordinates(LONGITUDE_EDGES, 68.0, 97.5),
    }
)
BEARINGS_DEGREES = st.sampled_from([0, 90, 180, 270]) | st.floats(0, 360)
