from tests.campgrounds.fixtures import *  # noqa: F403
