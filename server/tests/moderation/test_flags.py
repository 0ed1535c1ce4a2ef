import uuid

import pytest

from tests.campgrounds.factories import (
    backdate_review,
    create_verified_client,
    get_detail,
    get_rating,
    post_record,
    post_review,
    post_tip,
)
from tests.factories import create_client, create_user, run_concurrently


@pytest.fixture
def review_id(campground):
    post_review(create_verified_client(), campground, overall=5)
    return post_review(create_verified_client(), campground, overall=1).json()["id"]


def post_flag(client, target_id, target_type="review", reason="Spam"):
    return post_record(client, "/flags", targetType=target_type, targetId=target_id, reason=reason)


def flag_by_new_users(user_count, target_id, **values):
    clients = [create_client(create_user()) for _ in range(user_count)]
    for client in clients:
        assert post_flag(client, target_id, **values).status_code == 201
    return clients


def list_cases(moderator_client, state="open"):
    return moderator_client.get("/moderation/cases", {"state": state}).json()["results"]


def decide_case(moderator_client, decision, state="open"):
    [case] = list_cases(moderator_client, state)
    moderator_client.post(f"/moderation/cases/{case['id']}/decision", {"decision": decision})


def test_two_flags_leave_a_review_visible(campground, review_id):
    flag_by_new_users(2, review_id)

    assert get_rating(campground) == (3, 2)


def test_three_flags_hide_a_review(client, campground, review_id):
    flag_by_new_users(3, review_id)

    assert get_rating(campground) == (5, 1)
    assert len(get_detail(client, campground)["reviews"]) == 1


def test_three_flags_hide_a_tip(verified_client, campground):
    flag_by_new_users(3, post_tip(verified_client, campground).json()["id"], target_type="tip")

    assert get_detail(verified_client, campground)["tips"] == []


def test_one_user_counts_once(client, campground, review_id):
    flag_ids = {post_flag(client, review_id).json()["id"] for _ in range(3)}

    assert (len(flag_ids), get_rating(campground)) == (1, (3, 2))


def test_flag_on_an_unknown_item_is_not_found(client):
    assert post_flag(client, str(uuid.uuid4())).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_flags_and_reviews_leave_the_right_average(campground, review_id):
    clients = [create_verified_client() for _ in range(5)]

    def flag_or_review(index):
        if index < 3:
            return post_flag(clients[index], review_id)
        return post_review(clients[index], campground, overall=2)

    run_concurrently(flag_or_review, 5)

    assert get_rating(campground) == (3, 3)


def test_approval_restores_a_review_and_empties_the_queue(moderator_client, campground, review_id):
    flag_by_new_users(3, review_id)

    decide_case(moderator_client, "approve")

    assert (get_rating(campground), list_cases(moderator_client)) == ((3, 2), [])


def test_restored_review_needs_three_new_flags(moderator_client, campground, review_id):
    flag_by_new_users(3, review_id)
    decide_case(moderator_client, "approve")

    flag_by_new_users(2, review_id, reason="Rude")
    assert get_rating(campground) == (3, 2)
    assert list_cases(moderator_client)[0]["reasons"] == ["Rude", "Rude"]

    flag_by_new_users(1, review_id)
    assert get_rating(campground) == (5, 1)


def test_moderator_hides_a_review_and_can_restore_it(moderator_client, campground, review_id):
    flag_by_new_users(1, review_id)

    decide_case(moderator_client, "hide")
    assert get_rating(campground) == (5, 1)

    decide_case(moderator_client, "approve", state="hidden")
    assert get_rating(campground) == (3, 2)


def test_hiding_the_newer_review_counts_the_older_one_again(verified_client, campground):
    backdate_review(post_review(verified_client, campground, overall=2), days=40)

    flag_by_new_users(3, post_review(verified_client, campground, overall=5).json()["id"])

    assert get_rating(campground) == (2, 1)


def test_case_stays_in_the_queue_after_its_flaggers_leave(moderator_client, review_id):
    for client in flag_by_new_users(3, review_id):
        client.delete("/me")

    [case] = list_cases(moderator_client)

    assert (case["targetId"], case["status"], case["reasons"]) == (review_id, "hidden", [])


def test_case_for_a_tip_has_no_rating(moderator_client, verified_client, campground):
    flag_by_new_users(1, post_tip(verified_client, campground).json()["id"], target_type="tip")

    [case] = list_cases(moderator_client)

    assert (case["targetType"], case["overall"], case["text"]) == ("tip", None, "Try the diner.")
