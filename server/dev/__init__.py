"""Development tooling: the entry point with fake providers, seed data and database utilities."""
