"""Stages that turn pixels into a `Page` of text lines and rules."""
