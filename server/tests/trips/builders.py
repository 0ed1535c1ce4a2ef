import uuid

from django.core.files.uploadedfile import SimpleUploadedFile


def build_stop(label="Stop", lat=38.6, lng=-116.1, **values):
    return {"id": str(uuid.uuid4()), "label": label, "lat": lat, "lng": lng, **values}


def put_trip(client, trip_id=None, **values):
    body = {"version": 0, "name": "Desert loop", "stops": [], **values}
    return client.put(f"/trips/{trip_id or uuid.uuid4()}", body)


def create_trip(client, **values):
    response = put_trip(client, **values)
    assert response.status_code == 201, response.json()
    return response.json()


def update_trip(client, trip, **changes):
    return client.put(f"/trips/{trip['id']}", {**trip, **changes})


def upload_gpx(client, content, file_name="upload.gpx"):
    file = SimpleUploadedFile(file_name, content)
    return client.post("/trips/import", {"file": file}, format="multipart")


def get_labels(trip):
    return [stop["label"] for stop in trip["stops"]]
