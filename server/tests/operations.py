"""One valid request for each operation in openapi.yaml, aimed at section A of the `campus` fixture."""

from pathlib import Path

import yaml
from django.core import mail
from django.core.files.base import ContentFile
from django.db import transaction

from accounts.sign_in import create_session, request_code
from scans.models import ScanJob
from tests import api
from tests.client import ApiClient
from tests.factories import HolidayFactory, UserFactory, create_member, encode_image

SCHEMA_PATH = Path(__file__).parent.parent / "openapi.yaml"
PASSWORD = "correct horse battery"


def list_operation_ids():
    paths = yaml.safe_load(SCHEMA_PATH.read_text())["paths"]
    return {operation["operationId"] for operations in paths.values() for operation in operations.values()}


def prepare_requests(campus):
    """Creates the rows that the requests need, and returns a function of a client for each operation id."""
    section, timetable = f"/sections/{campus.section.id}", f"/timetables/{campus.timetable.id}"
    batches, sections = f"/colleges/{campus.college.id}/batches", f"/batches/{campus.batch.id}/sections"
    slot_override = f"{timetable}/slot-overrides/{campus.slot.id}/2027-01-18"
    day_override = f"{timetable}/day-overrides/2027-01-16"
    holiday = f"/holidays/{HolidayFactory(announcing_section=campus.section).id}"
    image = ContentFile(encode_image(), "scan.png")
    scan = f"/scans/{ScanJob.objects.create(user=campus.member, target='user', image=image).id}"
    classmate, second_maintainer = create_member(campus.section), create_member(campus.section)
    campus.section.memberships.filter(user=second_maintainer).update(is_maintainer=True)
    user = UserFactory(password=PASSWORD)
    request_code(user.email)
    code, refresh_token = mail.outbox[-1].subject[:6], create_session(user).refresh_token
    subject = api.build_subject()
    edit = {"subjects": [subject], "slots": [api.build_slot(subject["id"])]}
    logged_at = {"loggedAt": api.LOGGED_AT}
    return {
        "getLiveness": lambda client: client.get("/health/live"),
        "getReadiness": lambda client: client.get("/health/ready"),
        "requestCode": lambda client: client.post("/auth/code/request", {"email": user.email}),
        "verifyCode": lambda client: client.post("/auth/code/verify", {"email": user.email, "code": code}),
        "signInWithPassword": lambda client: client.post("/auth/password", {"email": user.email, "password": PASSWORD}),
        "refreshSession": lambda client: client.post("/auth/refresh", {"refreshToken": refresh_token}),
        "updateAccount": lambda client: client.patch("/account", {"displayName": "New Name"}),
        "setPassword": lambda client: client.put("/account/password", {"password": PASSWORD}),
        "deleteAccount": lambda client: client.delete("/account"),
        "registerDevice": lambda client: client.put("/devices/phone", {"pushToken": "token", "platform": "ios"}),
        "unregisterDevice": lambda client: client.delete("/devices/phone"),
        "getSync": lambda client: client.get("/sync"),
        "updateSettings": lambda client: client.patch("/settings", {**logged_at, "theme": "dark"}),
        "putAttendanceRecord": lambda client: api.put_record(client, campus.slot),
        "updateSubjectPreference": lambda client: client.patch(
            f"/subjects/{campus.subject.id}/preference", {**logged_at, "isMuted": True}
        ),
        "updateEnrollment": lambda client: client.patch(f"{timetable}/enrollment", {**logged_at, "groups": ["B2"]}),
        "listColleges": lambda client: client.get("/colleges", {"search": "institute"}),
        "createCollege": lambda client: client.post("/colleges", {"name": "New"}),
        "listBatches": lambda client: client.get(batches),
        "createBatch": lambda client: client.post(batches, {"name": "New"}),
        "listSections": lambda client: client.get(sections),
        "createSection": lambda client: client.post(sections, {"name": "New", "localDate": api.TODAY}),
        "setMembership": lambda client: api.set_membership(client, campus.sibling_section),
        "listMembers": lambda client: client.get(f"{section}/members"),
        "addMaintainer": lambda client: client.put(f"{section}/maintainers/{classmate.id}"),
        "removeMaintainer": lambda client: client.delete(f"{section}/maintainers/{second_maintainer.id}"),
        "getSectionTimetable": lambda client: client.get(f"{section}/timetable"),
        "saveTimetable": lambda client: api.save_timetable(client, campus.timetable, **edit),
        "startTerm": lambda client: api.start_term(client, campus.timetable, copiesClasses=True),
        "putSlotOverride": lambda client: client.put(slot_override, {"isCancelled": True}),
        "deleteSlotOverride": lambda client: client.delete(slot_override),
        "putDayOverride": lambda client: client.put(day_override, {"weekday": 1}),
        "deleteDayOverride": lambda client: client.delete(day_override),
        "createHoliday": lambda client: api.create_holiday(client, scope="batch"),
        "deleteHoliday": lambda client: client.delete(holiday),
        "addHolidayExemption": lambda client: client.put(f"{holiday}/exemption"),
        "removeHolidayExemption": lambda client: client.delete(f"{holiday}/exemption"),
        "createScan": lambda client: api.create_scan(client, target="section"),
        "getScan": lambda client: client.get(scan),
        "cancelScan": lambda client: client.delete(scan),
        "getScanImage": lambda client: client.get(f"{scan}/image"),
    }


def create_permitted_client(campus, operation_id):
    if operation_id in ("getScan", "getScanImage", "cancelScan"):
        return ApiClient(campus.member)
    return ApiClient(campus.sibling_maintainer if operation_id.endswith("Exemption") else campus.maintainer)


def send_and_roll_back(send_request, client):
    with transaction.atomic():
        response = send_request(client)
        transaction.set_rollback(True)
    return response
