"""Regular expressions for the fields of a cell."""

import re

from recognition.syntax.weekdays import DATE_PATTERN

TITLE = r"(?:(?:Dr|Prof|Mrs?|Ms|Miss|Er|Engr|Shri|Smt|Sri|Sir)(?:\.|\b)|(?:DR|PROF|MRS?|MS|ER)\.|(?:DR|PROF|MRS?) )"
CODE = (
    r"(?!(?:LEC|LAB|TUT|DIS|REC|SEC|ROOM)[ -]?\d)"
    r"(?:(?:P[CE]C?|OEC?|[BE]SC?|HSMC?|MC)[ -][A-Z]{1,4}[ -]?\d{3}[A-Z]?"  # PCC-CS501: a category, then the course
    r"|[A-Z]{2,9}(?:[ -]| - )?\d{3,5}[A-Z]{0,2}"  # CS 201, MAT-121
    r"|\d\d[A-Z]{2,4}-\d{3}"  # 21CSH-315
    r"|(?=(?:\d*[A-Z]){2})(?=(?:[A-Z]*\d){2})[A-Z\d]{5,}"  # 19CSE111, EC19P52
    r"|[A-Z]?\d{5,}[A-Z]?"  # 22616
    r"|[A-Z][a-z]{1,3}[A-Z]?-?\d{3,4})"  # Math101
)
COURSE_TITLE_PATTERN = re.compile(
    r"[A-Z]{2,9} ?-?\d{2,5}[A-Z]{0,2}(?:$| ?[-:] ?[A-Z]| [A-Z][a-z])"  # CS 201 - Algorithms
    rf"|[A-Z].+ ?- ?{CODE} ?- ?\w{{1,4}}$"  # Algorithms - CS 201 - 001
)
_GROUP = r"[A-HPST][1-9]"
# In "B1, B2" both groups share a class, whereas in "B1, B2-OS" the second starts one.
_FURTHER_GROUP = rf"{_GROUP}\b(?![ :-]+(?!LAB)[A-Z]{{2}})"

# A group's name up to the underscore is the kind of field. The first alternative that matches applies.
_FIELD_ALTERNATIVES = (
    r"(?i:teacher|faculty|instructors?|lecturer|staff) ?: ?(?P<teacher_labelled>.*)",
    rf"(?P<teacher_titled>{TITLE} ?[A-Z][A-Za-z. ]*?(?= [A-Z]*[ -]?\d| ?[^A-Za-z. ]| Room|$))",
    r"(?P<teacher_honorific>[A-Z]\w+ (?i:sir|ma'?a?m|madam))",
    r"(?i:room(?: ?no\.?)?|venue|location|loc) ?:[ -]*(?P<room_labelled>.+)",
    r"(?:(?i:(?:class ?)?room|rm|r\.? ?no)[ .]*(?i:no)?[ .:#-]*|R ?[#:] ?|@ ?)"
    r"(?P<room_numbered>[A-Z]{0,4}[ -]?\d[\w.-]*)",
    r"(?P<room_hall>(?:L[HT][A-Z]?|CR|(?i:hall))[ -]?[A-Z]?\d[\w.-]*)",
    r"(?P<room_lecture>(?i:lecture (?:hall|theat(?:er|re)|room))(?:[ -]*(?:[IVX]+|[A-Z]?-?\d+|[A-Z]))?)",
    r"(?i:batch|group|grp|gr)[ .:-]*(?P<group_labelled>[A-Z]?-?\d{1,2}|[A-Z]|I{1,3}|IV)",
    r"(?P<group_suffixed>[A-Z]\d?)[ -](?i:batch|group)",
    r"(?P<room_block>[A-Z]{1,3}\d ?-[A-Z]?\d{2,4}[A-Z]?|[A-Z]+_[A-Z]+-\d+|\d{1,2}[.-]\d{2,3}[A-Z]?(?<!\.00))",
    rf"(?P<group_bare>{_GROUP}(?: ?[,&+] ?{_FURTHER_GROUP})*|[BG]-[1-9])",
    r"(?P<room_lab>(?i:lab)[ -]?(?!0\d\d)[A-Z]{0,2}-?\d{2,4}[A-Z]?)",
    # The suffix is a section, a term or the credits.
    rf"(?P<code>{CODE})(?:(?: ?- ?|\.)(?:\d{{1,3}}[A-Z]{{0,2}}|[A-Z]\d{{0,2}}(?<![A-H][1-9]))"
    r"| [FSY]$| \d\.\d\d| 0\d\d?)?",
    r"(?P<room_bare>[A-Z] ?-? ?\d{3,4}[A-Z]?|[A-Z]-?\d\d|\d{3,4}[A-Z]?|[A-Z]{2,3}-?\d\d)",
    r"(?P<qualifier>(?i:lab(?:oratory|s)?|practicals?|prac|tutorials?|tut|lecture|lect?|recitation|discussion)|DIS|REC)"
    r"(?: ?0\d{1,3}| \d{4})?",
)
FIELD_PATTERN = re.compile(rf"(?<![A-Za-z\d])(?:{'|'.join(_FIELD_ALTERNATIVES)})(?![A-Za-z\d])")

_SEPARATOR_ALTERNATIVES = (
    r"\s*\n\s*\n\s*",
    r"\s*(?!(?<=UI)/UX|(?<=TCP)/IP|(?<=AI)/ML|(?<=CAD)/CAM|(?<=\bI)/O\b)[/|;]+\s*",
    r"\s*(?<!\+)\+(?=\s*\w)\s*",
    r"\s*\n\s*",
    rf",(?! ?{_FURTHER_GROUP})\s*",
)
# Nothing separates inside brackets.
SEPARATOR_PATTERN = re.compile(rf"({'|'.join(_SEPARATOR_ALTERNATIVES)})(?![^()\[\]]*[)\]])")
BRACKET_PATTERN = re.compile(r"[(\[{]+([^()\[\]{}]*)(?:[)\]}]+|$)")

_NOISE_ALTERNATIVES = (
    rf"(?i:{DATE_PATTERN.pattern})",
    r"https?:\S+|\S+@\S+\.\S+",
    r"\(\d{5}\)|(?i:\bcrn\b[ :#]*\d+)",
    r"(?i:\bw(?:ee)?ks?\b[ :]*\d[\d, -]*)",
    r"(?i:\bsec(?:tion|t)?(?:[ .:-]+(?:[a-z]\d{0,2}|\d+[a-z]?)|\d+\w*)\b|\bterm [a-z]\b)",
    r"(?i:\(?\b(?:in[ -]person|(?:online )?a?synchronous|face[ -]to[ -]face)\b\)?)",
    r"(?i:\b(?:time|(?:subject|course|module)(?: name| code| title)?) ?:|\b\d+ (?:more|credits?|units?)\b)",
    rf"\b[Bb]y(?=\s{TITLE})|\b(?:in|at)(?=\s(?i:room)\b)",
    r"[<\u2190]-*|-*[>\u2192]|-{2,}|[*=]+|_{2,}",
)
NOISE_PATTERN = re.compile("|".join(_NOISE_ALTERNATIVES))
