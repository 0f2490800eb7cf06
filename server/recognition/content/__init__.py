"""Stages that turn the text of a cell into subjects, rooms, teachers and groups."""
