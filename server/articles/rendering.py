"""Markdown to sanitised HTML. Images are embedded, so that a cached article keeps them."""

import base64
from pathlib import Path
from urllib.parse import unquote

import nh3
from markdown_it import MarkdownIt

MAX_IMAGE_BYTES = 500_000
IMAGE_TYPES = {
    ".jpeg": "image/jpeg",
    ".jpg": "image/jpeg",
    ".png": "image/png",
    ".svg": "image/svg+xml",
    ".webp": "image/webp",
}

markdown = MarkdownIt("js-default", {"typographer": True})


def build_image_url(source: str, directory: Path, max_bytes: int = MAX_IMAGE_BYTES) -> str:
    path = (directory / unquote(source)).resolve()
    if not path.is_relative_to(directory.resolve()) or not path.is_file():
        raise ValueError(f"image {source!r} is not a file inside the article directory")
    if path.suffix.lower() not in IMAGE_TYPES:
        raise ValueError(f"image {source!r} is not JPEG, PNG, SVG or WebP")
    if path.stat().st_size > max_bytes:
        raise ValueError(f"image {source!r} exceeds {max_bytes} bytes")
    encoded_image = base64.b64encode(path.read_bytes()).decode()
    return f"data:{IMAGE_TYPES[path.suffix.lower()]};base64,{encoded_image}"


def remove_data_links(element: str, attribute: str, value: str) -> str | None:
    return None if attribute == "href" and value.lower().startswith("data:") else value


def render_html(body: str, image_directory: Path) -> str:
    tokens = markdown.parse(body)
    for child in (child for token in tokens for child in token.children or []):
        if child.type == "image":
            child.attrs["src"] = build_image_url(str(child.attrs["src"]), image_directory)
    return nh3.clean(
        markdown.renderer.render(tokens, markdown.options, {}),
        url_schemes={"https", "http", "mailto", "tel", "data"},
        attribute_filter=remove_data_links,
    )
