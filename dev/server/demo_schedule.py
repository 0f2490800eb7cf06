"""The demo section's week, which is also the content of dev/sample-timetable.png."""

from typing import NamedTuple

from timetables.models import SubjectColour

HISTORY_WEEK_COUNT = 6
DEMO_GROUP = "B2"

PERIOD_TIMES = {
    "1": ("09:00", "10:00"),
    "2": ("10:00", "11:00"),
    "3": ("11:15", "12:15"),
    "4": ("12:15", "13:15"),
    "5": ("14:00", "15:00"),
    "6": ("15:00", "16:00"),
    "lab": ("14:00", "16:00"),
}
WEEKDAY_NUMBERS = {"Mon": 1, "Tue": 2, "Wed": 3, "Thu": 4, "Fri": 5, "Sat": 6}


class DemoSubject(NamedTuple):
    name: str
    code: str
    colour: SubjectColour
    room: str
    teacher: str | None
    # "Mon 1" is Monday's first period, and "Mon lab B1" is for group B1 only.
    classes: list[str]
    # One letter a class, oldest first, a word a week: Present, Absent, Cancelled, or "-" for not marked.
    attendance: str


# fmt: off
DEMO_SUBJECTS = [
    DemoSubject("Data Structures", "CS201", SubjectColour.GREEN, "LH-204", "Prof. AK",
                ["Mon 1", "Tue 3", "Wed 5", "Thu 4", "Sat 1"], "PPPPP PPAPP PPPPC PPPPP APPPP PPPPP"),
    DemoSubject("Database Systems", "CS202", SubjectColour.BLUE, "LH-204", "Prof. MN",
                ["Mon 2", "Wed 1", "Thu 3", "Fri 2"], "PPPP PAPP PPPP PPAP PAPP PPP-"),
    # 16 of 24 is below the goal of 75%.
    DemoSubject("Operating Systems", "CS203", SubjectColour.ORANGE, "LH-204", "Prof. RS",
                ["Mon 4", "Tue 1", "Wed 6", "Thu 2"], "PPAP PAPP AAPP PPAP APAP PAPP"),
    # 18 of 24 is exactly the goal.
    DemoSubject("Discrete Mathematics", "MA201", SubjectColour.VIOLET, "LH-101", "Prof. VP",
                ["Mon 3", "Tue 5", "Wed 2", "Fri 1"], "PPPA PPPP APPA PPAP PAPP PPAP"),
    DemoSubject("Computer Networks", "CS204", SubjectColour.TEAL, "LH-204", "Prof. JT",
                ["Tue 2", "Wed 3", "Thu 1", "Fri 4"], "PPPP PCPP PAPP PPPA PPAP PP-P"),
    DemoSubject("Technical Writing", "HS201", SubjectColour.PINK, "LH-305", "Prof. LD",
                ["Tue 4", "Fri 3", "Sat 2"], "PPP PPA PCP PPP APP PPA"),
    DemoSubject("Database Lab", "CS251", SubjectColour.INDIGO, "Lab-2", None,
                ["Mon lab B1", "Thu lab B2"], "P P P P P P"),
    DemoSubject("Networks Lab", "CS252", SubjectColour.AMBER, "Lab-3", None,
                ["Mon lab B2", "Thu lab B1"], "P P A P P P"),
]
# fmt: on
