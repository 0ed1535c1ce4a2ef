import pytest


@pytest.fixture(autouse=True)
def planner_build(settings, tmp_path):
    settings.PLANNER_DIRECTORY = tmp_path / "planner"
    (settings.PLANNER_DIRECTORY / "assets").mkdir(parents=True)
    (settings.PLANNER_DIRECTORY / "index.html").write_text("<title>Planner</title>")
    (settings.PLANNER_DIRECTORY / "assets/main-1a2b.js").write_text("start()")
    (tmp_path / "private.txt").write_text("private")


def test_page_is_served_whole_and_revalidated(anonymous_client):
    response = anonymous_client.get("/planner/")

    assert (response.content, response["Content-Type"], response["Cache-Control"]) == (
        b"<title>Planner</title>",
        "text/html",
        "no-cache",
    )


def test_hashed_asset_is_immutable(anonymous_client):
    assert "immutable" in anonymous_client.get("/planner/assets/main-1a2b.js")["Cache-Control"]


def test_file_outside_the_build_is_refused(anonymous_client):
    assert anonymous_client.get("/planner/../private.txt").status_code == 400
