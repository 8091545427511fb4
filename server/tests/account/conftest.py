import pytest

from tests.support.chat import block_user, set_photo, upload_media
from tests.support.clients import parse_success
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_job,
    create_sent_agreement,
)
from tests.support.kyc import complete_attempt
from tests.support.requests import register_device_token


async def share_personal_data(user, socket, conversation):
    account = await user.get_json("/me")
    await register_device_token(user, f"device-token-{user.user_id}")
    await set_photo(user)
    await upload_media(user)
    media = await upload_media(user, file_name=f"{account['displayName']}.jpg")
    await socket.send_message(conversation, body="Namaste")
    await socket.send_message(conversation, type="image", mediaId=media["id"])
    await socket.send_message(
        conversation, type="location", location=account["location"], body=account["addressLine"]
    )


@pytest.fixture
async def populated_accounts(
    providers, homeowner, professional, conversation, homeowner_socket, professional_socket
):
    """Give both users every kind of record except a report, and return their signed agreement."""
    await complete_attempt(providers, professional)
    await share_personal_data(homeowner, homeowner_socket, conversation)
    await share_personal_data(professional, professional_socket, conversation)
    job = await create_job(homeowner)
    invitation = {"professionalId": professional.user_id}
    parse_success(await homeowner.post(f"/jobs/{job['id']}/invitations", json=invitation))
    application = await create_application(professional, job)
    await create_sent_agreement(homeowner, application)
    revised_agreement = await create_sent_agreement(homeowner, application, salary=12000)
    signed_agreement = await accept_agreement(professional, revised_agreement)
    await block_user(homeowner, professional)
    return signed_agreement


@pytest.fixture(params=["homeowner", "professional"])
def role(request):
    return request.param


@pytest.fixture
def user(role, homeowner, professional):
    return homeowner if role == "homeowner" else professional


@pytest.fixture
def other_user(role, homeowner, professional):
    return professional if role == "homeowner" else homeowner
