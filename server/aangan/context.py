from dataclasses import dataclass

from aangan.database import SessionFactory
from aangan.providers import Providers
from aangan.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The process-wide resources of the API or of one worker task."""

    settings: Settings
    providers: Providers
    session_factory: SessionFactory
