from dataclasses import dataclass
from datetime import date, time
from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from accounts.models import User
from campuses.memberships import set_membership
from campuses.models import Batch, College, Section
from campuses.services import create_section
from holidays.models import Holiday
from timetables.models import Slot, Subject, Timetable

JOIN_DATE = date(2025, 1, 6)


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"student{index}@example.com")
    display_name = "Student"

    @classmethod
    def _create(cls, model_class, **fields):
        return model_class.objects.create_user(**fields)


class SubjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Subject

    name = "Algorithms"
    colour = "green"


class SlotFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Slot

    timetable = factory.SelfAttribute("subject.timetable")
    weekday = 1
    start = time(9)
    end = time(10)


class HolidayFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Holiday

    scope = "batch"
    name = "Founders' Day"
    start_date = date(2027, 1, 12)
    end_date = date(2027, 1, 12)


@dataclass
class Campus:
    """A batch with sections A and B. A has a maintainer, a member and one slot; B has only its maintainer."""

    college: College
    batch: Batch
    section: Section
    sibling_section: Section
    timetable: Timetable
    subject: Subject
    slot: Slot
    maintainer: User
    member: User
    sibling_maintainer: User
    outsider: User


def create_campus():
    college = College.objects.create(name="Institute of Technology")
    batch = Batch.objects.create(college=college, name="2025 CSE")
    maintainer = UserFactory(display_name="Section Maintainer")
    sibling_maintainer = UserFactory(display_name="Sibling Maintainer")
    section = create_section(maintainer, batch.id, "A", JOIN_DATE)
    timetable = section.timetables.get()
    subject = SubjectFactory(timetable=timetable)
    return Campus(
        college=college,
        batch=batch,
        section=section,
        sibling_section=create_section(sibling_maintainer, batch.id, "B", JOIN_DATE),
        timetable=timetable,
        subject=subject,
        slot=SlotFactory(subject=subject),
        maintainer=maintainer,
        member=create_member(section, display_name="Member"),
        sibling_maintainer=sibling_maintainer,
        outsider=UserFactory(display_name="Outsider"),
    )


def create_member(section, **fields):
    user = UserFactory(**fields)
    set_membership(user, section.id, JOIN_DATE)
    return user


def create_personal_timetable(user):
    set_membership(user, None, JOIN_DATE)
    return user.personal_timetables.get()


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.linear_gradient("L")).save(output, image_format, **options)
    return output.getvalue()


def create_upload(content=None):
    return SimpleUploadedFile("timetable.png", encode_image() if content is None else content)
