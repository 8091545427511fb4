{% extends "error.html.jinja" %}
