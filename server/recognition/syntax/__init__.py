"""Parsers for the notations that timetables use. They work on strings alone."""
