from datetime import UTC, date, datetime, time, timedelta

from django.db import transaction

from accounts.models import User
from attendance.models import AttendanceRecord, AttendanceStatus
from campuses.models import Batch, College, Membership, Section
from dev.server.demo_schedule import (
    DEMO_GROUP,
    DEMO_SUBJECTS,
    HISTORY_WEEK_COUNT,
    PERIOD_TIMES,
    WEEKDAY_NUMBERS,
    DemoSubject,
)
from holidays.models import Holiday, HolidayScope
from timetables.models import Enrollment, Slot, Subject, Timetable

STUDENT_EMAIL = "student@example.org"
MAINTAINER_EMAIL = "maintainer@example.org"
DEMO_PASSWORD = "rollbell-demo"

TERM_WEEK_COUNT = 16
STATUS_BY_LETTER = {"P": AttendanceStatus.PRESENT, "A": AttendanceStatus.ABSENT, "C": AttendanceStatus.CANCELLED}


@transaction.atomic
def create_demo_data(today: date) -> None:
    term_start = today - timedelta(weeks=HISTORY_WEEK_COUNT)
    maintainer = User.objects.create_user(MAINTAINER_EMAIL, DEMO_PASSWORD, display_name="Demo Maintainer")
    student = User.objects.create_user(STUDENT_EMAIL, DEMO_PASSWORD, display_name="Demo Student")

    college = College.objects.create(name="Demo Institute of Technology", created_by=maintainer)
    section = Section.objects.create(batch=Batch.objects.create(college=college, name="2025 CSE"), name="A")
    timetable = Timetable.objects.create(
        section=section, version=1, term_start=term_start, term_end=term_start + timedelta(weeks=TERM_WEEK_COUNT)
    )
    for user in [maintainer, student]:
        Membership.objects.create(user=user, section=section, is_maintainer=user == maintainer)
        Enrollment.objects.create(user=user, timetable=timetable, followed_from=term_start, groups=[DEMO_GROUP])

    for demo_subject in DEMO_SUBJECTS:
        slots = create_subject_slots(timetable, demo_subject)
        for user in [maintainer, student]:
            create_records(user, slots, demo_subject.attendance, term_start)

    holiday_date = today + timedelta(days=3)
    if holiday_date.isoweekday() not in WEEKDAY_NUMBERS.values():
        holiday_date += timedelta(days=1)
    Holiday.objects.create(
        scope=HolidayScope.BATCH,
        announcing_section=section,
        announced_by=maintainer,
        start_date=holiday_date,
        end_date=holiday_date,
        name="Founders' Day",
    )


def create_subject_slots(timetable: Timetable, demo_subject: DemoSubject) -> list[Slot]:
    subject = Subject.objects.create(
        timetable=timetable, name=demo_subject.name, code=demo_subject.code, colour=demo_subject.colour
    )
    return [
        Slot.objects.create(
            timetable=timetable,
            subject=subject,
            weekday=WEEKDAY_NUMBERS[weekday],
            start=time.fromisoformat(PERIOD_TIMES[period][0]),
            end=time.fromisoformat(PERIOD_TIMES[period][1]),
            room=demo_subject.room,
            teacher=demo_subject.teacher,
            group=groups[0] if groups else None,
        )
        for weekday, period, *groups in map(str.split, demo_subject.classes)
    ]


def create_records(user: User, slots: list[Slot], attendance: str, term_start: date) -> None:
    past_dates = [term_start + timedelta(days=index) for index in range(HISTORY_WEEK_COUNT * 7)]
    occurrences = [
        (class_date, slot)
        for class_date in past_dates
        for slot in slots
        if slot.weekday == class_date.isoweekday() and slot.group in {None, DEMO_GROUP}
    ]
    AttendanceRecord.objects.bulk_create(
        AttendanceRecord(
            user=user,
            slot=slot,
            date=class_date,
            subject=slot.subject,
            start=slot.start,
            end=slot.end,
            status=STATUS_BY_LETTER[letter],
            logged_at=datetime.combine(class_date, slot.start, UTC),
            revision=user.record_revision,
        )
        for (class_date, slot), letter in zip(occurrences, attendance.replace(" ", ""), strict=True)
        if letter in STATUS_BY_LETTER
    )
