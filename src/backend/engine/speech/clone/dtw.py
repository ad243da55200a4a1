"""Dynamic time warping."""

import numpy as np
from numpy.typing import NDArray
from scipy.spatial.distance import cdist

from engine.speech.audio import FloatArray


def find_warping_path(source: FloatArray, target: FloatArray) -> NDArray[np.int64]:
    """Return the (source index, target index) rows that minimise the total Euclidean distance."""
    distances = cdist(source, target)
    totals = np.full((len(source) + 1, len(target) + 1), np.inf)
    totals[0, 0] = 0
    for row_index, row in enumerate(distances):
        # Steps from the previous row first, then steps along this row as a running minimum.
        entry_totals = row + np.minimum(totals[row_index, :-1], totals[row_index, 1:])
        prefix_sums = np.cumsum(row)
        totals[row_index + 1, 1:] = prefix_sums + np.minimum.accumulate(entry_totals - prefix_sums)

    path = [(len(source), len(target))]
    while path[-1] != (1, 1):
        row_index, column_index = path[-1]
        predecessors = [
            (row_index - 1, column_index - 1),
            (row_index - 1, column_index),
            (row_index, column_index - 1),
        ]
        path.append(min(predecessors, key=totals.item))
    return np.array(path[::-1]) - 1
