import io
import json
import uuid

from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from accounts.models import Role, User
from billing.services import grant_pro
from campgrounds.models import Campground
from moderation.models import ModerationCase

LOCATIONS = json.loads((settings.BASE_DIRECTORY.parent / "dev/demo-locations.json").read_text())
STOPS = [LOCATIONS["juniperFlats"], LOCATIONS["nearbyPark"]]
POSITION = {"lat": LOCATIONS["lowBridge"]["lat"], "lng": LOCATIONS["lowBridge"]["lng"]}
DIMENSIONS = {"heightM": 3.8, "lengthM": 11, "weightKg": 9000}
RV = {"name": "Big Sky", "type": "classA", **DIMENSIONS}
TEXT = "Level sites and quiet nights all week."


def build_trip(version):
    stops = [{"id": str(uuid.uuid4()), **stop} for stop in STOPS]
    return {"name": "Weekend", "version": version, "stops": stops}


def build_photo_file():
    content = io.BytesIO()
    Image.new("RGB", (32, 24)).save(content, "JPEG")
    return SimpleUploadedFile("site.jpg", content.getvalue(), "image/jpeg")


def create_records(owner, client, run_commit_callbacks):
    def send(method, path, body=None, body_format="json"):
        with run_commit_callbacks():
            response = getattr(client, method)(path, body, format=body_format)
        assert response.status_code < 300, (path, response.content)
        return response

    def create(path, body_format="json", **body):
        return send("post", path, {"id": str(uuid.uuid4()), **body}, body_format).json()["id"]

    def set_standing(**values):
        User.objects.filter(id=owner.id).update(**values)

    now = timezone.now()
    park = Campground.objects.create(name="Park", data_changed_at=now, updated_at=now, **POSITION)
    ids = {"campground": str(park.id)}
    grant_pro(owner, owner.pro_expires_at)

    set_standing(verified=False)
    ids["verification"] = create("/verification-requests", message=TEXT)
    set_standing(verified=True, role=Role.MODERATOR)
    ids["override"] = create(
        "/moderation/restriction-overrides", kind="height", limitM=3, **POSITION
    )
    set_standing(role=Role.RVER)

    ids["rv"] = create("/rvs", **RV)
    ids["task"] = create(
        "/maintenance-tasks", rvId=ids["rv"], name="Seals", intervalDays=90, lastDoneAt="2020-01-01"
    )
    ids["log"] = create(
        "/service-logs", rvId=ids["rv"], taskId=ids["task"], taskName="Seals", doneAt="2020-02-01"
    )
    ids["route"] = create("/routes", stops=STOPS, **DIMENSIONS)
    ids["trip"] = send("put", f"/trips/{uuid.uuid4()}", build_trip(0)).json()["id"]
    ids["pack"] = create("/packs", tripId=ids["trip"])
    ids["review"] = create("/reviews", campgroundId=ids["campground"], overall=4, text=TEXT)
    ids["photo"] = create(f"/reviews/{ids['review']}/photos", "multipart", file=build_photo_file())
    ids["tip"] = create("/tips", campgroundId=ids["campground"], category="eat", text=TEXT)
    ids["suggestion"] = create("/suggestions", name="New Park", **POSITION)
    ids["ticket"] = create("/tickets", subject="Question", message=TEXT)
    ids["report"] = create("/restriction-reports", kind="height", limitM=3.2, **POSITION)
    ids["alert"] = create("/traffic", kind="jam", **POSITION)
    send("put", f"/traffic/{ids['alert']}/vote", {"isPresent": True})
    send("put", f"/saved-campgrounds/{ids['campground']}")
    ids["case"] = create_case(ids["campground"], create)
    return ids


def create_case(campground_id, create):
    tip = Campground.objects.get(id=campground_id).tips.create(category="do", text=TEXT)
    create("/flags", targetType="tip", targetId=str(tip.id), reason="Spam")
    return str(ModerationCase.objects.get().id)
