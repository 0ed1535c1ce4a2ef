import pytest

from reviews import ratings
from reviews.models import Review


@pytest.mark.parametrize(
    ("scores", "expected_average"),
    [
        ([], None),
        ([4, 4, 4, 5], 4.3),
        ([1] * 17 + [2] * 3, 1.2),
        ([4, 4, 5], 4.3),
        ([4, 5, 5], 4.7),
    ],
)
def test_average_rounds_half_up(scores, expected_average):
    reviews = [Review(overall=score) for score in scores]

    assert ratings.summarize_scores(reviews, "overall").average == expected_average


def test_missing_score_is_left_out_of_the_average():
    summary = ratings.summarize_scores([Review(sewer=4), Review(sewer=None)], "sewer")

    assert (summary.average, summary.count) == (4, 1)


def test_typical_speed_is_the_median_of_the_newest_20_reports():
    speeds = [None, *range(20), *[900] * 15]

    assert ratings.compute_median_speed([Review(down_mbps=speed) for speed in speeds]) == 9.5


def test_zero_speed_is_a_report():
    assert ratings.compute_median_speed([Review(down_mbps=0)]) == 0
