"""The key beside a grid that gives the names behind its abbreviations, codes and initials."""

import re
from dataclasses import dataclass

from recognition.syntax.patterns import TITLE
from recognition.syntax.words import is_acronym, is_loose_acronym, normalize_shape


@dataclass(frozen=True)
class Course:
    """`keys` are the abbreviations and codes printed beside `name`."""

    name: str
    keys: tuple[str, ...] = ()
    teacher: str | None = None
    room: str | None = None

    @property
    def is_lab(self) -> bool:
        return bool(re.search(r"(?i)\b(?:lab|laboratory|practical)\b", self.name))


@dataclass(frozen=True)
class Teacher:
    name: str
    initials: tuple[str, ...] = ()


@dataclass(frozen=True)
class Legend:
    courses: tuple[Course, ...] = ()
    teachers: tuple[Teacher, ...] = ()

    def find_listed_course(self, text: str) -> Course | None:
        """Return the course that has `text` as its name or as a key, preferring its lectures to its lab."""
        shape = normalize_shape(text)
        courses = [course for course in self.courses if shape in map(normalize_shape, (course.name, *course.keys))]
        return min(courses, key=lambda course: course.is_lab, default=None)

    def find_course(self, text: str) -> Course | None:
        """Return the course that lists `text`, or else the only one whose initials it is."""
        courses = [course for course in self.courses if is_acronym(text, course.name)] or [
            course
            for course in self.courses
            if text.isupper() and not course.is_lab and is_loose_acronym(text, course.name)
        ]
        return self.find_listed_course(text) or (courses[0] if len({course.name for course in courses}) == 1 else None)

    def is_same_course(self, first_text: str, second_text: str) -> bool:
        course = self.find_course(first_text)
        return first_text != second_text and course is not None and course == self.find_course(second_text)

    def find_teacher(self, initials: str) -> str | None:
        listed_names = {teacher.name for teacher in self.teachers if initials in teacher.initials}
        names = listed_names or {
            teacher.name for teacher in self.teachers if is_acronym(initials, re.sub(TITLE, "", teacher.name).strip())
        }
        return names.pop() if len(names) == 1 else None
