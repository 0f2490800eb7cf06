import pytest

from campuses.memberships import set_maintainer
from tests.client import ApiClient
from tests.factories import create_member
from tests.operations import list_operation_ids, prepare_requests, send_and_roll_back

OK = "2xx"
# The expected status for: anonymous, outsider, removed maintainer, maintainer, sibling maintainer and member.
ANYONE = (OK, OK, OK, OK, OK, OK)
SIGNED_IN = (401, OK, OK, OK, OK, OK)
MEMBERS = (401, 403, OK, OK, 403, OK)
MAINTAINERS = (401, 403, 403, OK, 403, 403)
MAINTAINERS_OF_ANY_SECTION = (401, 403, 403, OK, OK, 403)
SIBLING_MAINTAINERS = (401, 403, 403, 403, OK, 403)
SCAN_OWNER = (401, 404, 404, 404, 404, OK)

EXPECTED_STATUSES = {
    "getLiveness": ANYONE,
    "getReadiness": ANYONE,
    "requestCode": ANYONE,
    "verifyCode": ANYONE,
    "signInWithPassword": ANYONE,
    "refreshSession": ANYONE,
    "updateAccount": SIGNED_IN,
    "setPassword": SIGNED_IN,
    "deleteAccount": SIGNED_IN,
    "registerDevice": SIGNED_IN,
    "unregisterDevice": SIGNED_IN,
    "getSync": SIGNED_IN,
    "updateSettings": SIGNED_IN,
    "listColleges": SIGNED_IN,
    "createCollege": SIGNED_IN,
    "listBatches": SIGNED_IN,
    "createBatch": SIGNED_IN,
    "listSections": SIGNED_IN,
    "createSection": SIGNED_IN,
    "setMembership": SIGNED_IN,
    "getSectionTimetable": SIGNED_IN,
    "putAttendanceRecord": MEMBERS,
    "updateSubjectPreference": MEMBERS,
    "updateEnrollment": MEMBERS,
    "listMembers": MEMBERS,
    "addMaintainer": MAINTAINERS,
    "removeMaintainer": MAINTAINERS,
    "saveTimetable": MAINTAINERS,
    "startTerm": MAINTAINERS,
    "putSlotOverride": MAINTAINERS,
    "deleteSlotOverride": MAINTAINERS,
    "putDayOverride": MAINTAINERS,
    "deleteDayOverride": MAINTAINERS,
    "deleteHoliday": MAINTAINERS,
    "createHoliday": MAINTAINERS_OF_ANY_SECTION,
    "createScan": MAINTAINERS_OF_ANY_SECTION,
    "addHolidayExemption": SIBLING_MAINTAINERS,
    "removeHolidayExemption": SIBLING_MAINTAINERS,
    "getScan": SCAN_OWNER,
    "cancelScan": SCAN_OWNER,
    "getScanImage": SCAN_OWNER,
}


def test_every_operation_has_an_entry():
    assert set(EXPECTED_STATUSES) == list_operation_ids()


@pytest.mark.parametrize("operation_id", EXPECTED_STATUSES)
def test_each_role_gets_the_expected_status(campus, operation_id):
    removed_maintainer = create_member(campus.section)
    for is_maintainer in (True, False):
        set_maintainer(campus.maintainer, campus.section.id, removed_maintainer.id, is_maintainer=is_maintainer)
    users = [None, campus.outsider, removed_maintainer, campus.maintainer, campus.sibling_maintainer, campus.member]
    send_request = prepare_requests(campus)[operation_id]

    statuses = [send_and_roll_back(send_request, ApiClient(user)).status_code for user in users]

    assert tuple(OK if status < 300 else status for status in statuses) == EXPECTED_STATUSES[operation_id]
