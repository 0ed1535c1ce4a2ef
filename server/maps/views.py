from django.http import Http404, HttpResponse
from django.utils.cache import get_conditional_response
from django.utils.http import quote_etag
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from pmtiles.tile import zxy_to_tileid
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.region_directory import find_region_directory, get_region_directory
from core.validation import validate_input
from maps.classification import MAX_ZOOM
from maps.negotiation import FixedContentNegotiation
from maps.serializers import PlaceListSerializer, PlaceQuerySerializer
from maps.services import load_place_index, load_tile_archive

TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
# Without must-revalidate, MapLibre Native still draws an expired tile while it has no connection.
TILE_CACHE_CONTROL = "public, max-age=86400"
PLACE_RESULT_LIMIT = 12


class TileView(APIView):
    """Tiles are OpenStreetMap data and the same for everyone, so shared caches may keep them."""

    authentication_classes = []
    permission_classes = [AllowAny]
    content_negotiation_class = FixedContentNegotiation

    @extend_schema(responses={(200, TILE_MEDIA_TYPE): OpenApiTypes.BINARY, 204: None, 304: None})
    def get(self, request: Request, z: int, x: int, y: int) -> HttpResponse:
        if z > MAX_ZOOM or max(x, y) >= 2**z:
            raise Http404
        # MapLibre Native caches a 204 over the tile that it had, but never an error.
        region_directory = get_region_directory()
        tile = load_tile_archive(region_directory).read_tile(zxy_to_tileid(z, x, y))
        etag = quote_etag(region_directory.name)
        headers = {"Cache-Control": TILE_CACHE_CONTROL, "ETag": etag}
        if tile is None:
            return HttpResponse(status=204, headers=headers)
        response = HttpResponse(
            tile, TILE_MEDIA_TYPE, headers={**headers, "Content-Encoding": "gzip"}
        )
        return get_conditional_response(request, etag=etag, response=response) or response


class PlaceSearchView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(parameters=[PlaceQuerySerializer], responses=PlaceListSerializer)
    def get(self, request: Request) -> Response:
        search = validate_input(PlaceQuerySerializer, request.query_params)
        origin = (search["lat"], search["lng"]) if "lat" in search else None
        index = load_place_index(find_region_directory())
        places = index.search_places(search["query"], origin, PLACE_RESULT_LIMIT)
        return Response(PlaceListSerializer({"results": places, "next": None}).data)
