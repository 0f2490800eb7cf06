"""Stages that place the text of a `Page` on weekdays and times."""
