"""Request and response building blocks that several domains share."""
