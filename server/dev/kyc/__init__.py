"""A fake identity provider and its consent page."""
