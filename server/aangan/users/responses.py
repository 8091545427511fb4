from aangan.models import User
from aangan.settings import Settings
from aangan.users.schemas import UserDetails, UserResponse


def build_user_response(user: User, settings: Settings) -> UserResponse:
    return UserResponse(
        **dict(UserDetails.model_validate(user)), grievance_email=settings.grievance_email
    )
