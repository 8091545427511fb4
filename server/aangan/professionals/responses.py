from aangan.geo.cells import round_distance_km
from aangan.models import ProfessionalProfile
from aangan.professionals.schemas import ProfessionalResponse, PublicProfile
from aangan.reputation.schemas import Reputation


def build_professional_response(
    profile: ProfessionalProfile, distance_km: float | None, reputation: Reputation
) -> ProfessionalResponse:
    return ProfessionalResponse(
        **vars(PublicProfile.model_validate(profile)),
        id=profile.user_id,
        display_name=profile.user.display_name,
        photo_url=profile.user.photo_url,
        distance_km=None if distance_km is None else round_distance_km(distance_km),
        reputation=reputation,
    )
