"""Timetable recognition: an image in, weekly class slots out. This package does not import Django."""
