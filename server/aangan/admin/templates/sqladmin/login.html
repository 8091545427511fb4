{% extends "login.html.jinja" %}
