"""Valid requests that a test adjusts through camelCase keyword arguments."""

from uuid import uuid4

from tests.factories import create_upload

TODAY = "2027-01-11"
LOGGED_AT = "2027-01-11T08:00:00.000Z"


def get_sync(client, since=None):
    response = client.get("/sync", {"since": since} if since else {})
    assert response.status_code == 200
    return response.json()


def get_account(client):
    return get_sync(client)["account"]


def get_followed_timetable(client):
    snapshot = get_sync(client)
    return next(item for item in snapshot["timetables"] if item["id"] == snapshot["account"]["timetableId"])


def build_record(slot, **fields):
    defaults = {"start": "09:00", "end": "10:00", "status": "present", "loggedAt": LOGGED_AT}
    return {"subjectId": str(slot.subject_id), **defaults, **fields}


def put_record(client, slot, date=TODAY, **fields):
    return client.put(f"/attendance/{slot.id}/{date}", build_record(slot, **fields))


def set_membership(client, section, **fields):
    return client.put("/membership", {"sectionId": section and section.id, "localDate": TODAY, **fields})


def build_subject(**fields):
    return {"id": str(uuid4()), "name": "Physics", "code": None, "colour": "blue", "mergedIntoId": None, **fields}


def build_slot(subject_id, **fields):
    return {
        "id": str(uuid4()),
        "subjectId": str(subject_id),
        "weekday": 1,
        "start": "09:00",
        "end": "10:00",
        "room": None,
        "teacher": None,
        "group": None,
        "validFrom": None,
        "validUntil": None,
        "weekParity": "every",
        "isExtra": False,
        **fields,
    }


def save_timetable(client, timetable, **fields):
    return client.put(f"/timetables/{timetable.id}", {"baseVersion": 0, "subjects": [], "slots": [], **fields})


def start_term(client, timetable, **fields):
    defaults = {"baseVersion": 0, "localDate": TODAY, "termStart": "2027-01-18", "copiesClasses": False}
    return client.post(f"/timetables/{timetable.id}/terms", {**defaults, **fields})


def create_holiday(client, **fields):
    defaults = {"scope": "section", "startDate": "2027-01-12", "endDate": "2027-01-12", "name": "Sports Day"}
    return client.post("/holidays", {"id": str(uuid4()), "localDate": TODAY, **defaults, **fields})


def create_scan(client, content=None, target="user"):
    return client.post("/scans", {"image": create_upload(content), "target": target}, format="multipart")
