import pytest

from campuses.names import build_search_text, rank_match


def is_match(query, name):
    return rank_match(build_search_text(query), build_search_text(name)) is not None


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("IIT", "Indian Institute of Technology Bombay"),
        ("I.I.T. Bombay", "Indian Institute of Technology Bombay"),
        ("Indian Institute of Technology, Bombay", "IIT Bombay"),
        ("st xaviers", "St. Xavier's College"),
        ("st xavier\u2019s", "St. Xaviers College"),
        ("\u200bIIT\u00a0Bombay", "IIT Bombay"),
        ("ecole", "École Polytechnique"),
        ("insitute tecnology", "National Institute of Technology"),
        ("nat inst", "National Institute of Technology"),
        ("cse-2025", "2025 CSE"),
        ("2025cse", "2025 CSE"),
        ("btech", "B.Tech 2025"),
        ("Section A", "A"),
        ("a", "Section A"),
        ("दिल्ली", "दिल्ली विश्वविद्यालय"),
    ],
)
def test_query_finds_name(query, name):
    assert is_match(query, name) is True


@pytest.mark.parametrize(
    ("query", "name"),
    [("2024 CSE", "2025 CSE"), ("2025 ECE", "2025 CSE"), ("IIT Delhi", "IIT Bombay"), ("B", "A"), ("Alpha", "A")],
)
def test_query_does_not_find_a_different_name(query, name):
    assert is_match(query, name) is False
