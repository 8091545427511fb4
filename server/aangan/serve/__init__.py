"""A package, because multiprocessing runs a main module again in each child unless it is named
`__main__.py`. A child must answer uvicorn's health check before it imports the application.
"""
