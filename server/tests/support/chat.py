"""Builds chat frames, and creates conversations, uploads, blocks and reports through the API."""

from uuid import uuid4

from dev.sample_media import draw_thali, encode_image
from tests.support.clients import parse_success
from tests.support.records import build_profile_record, insert_records

JPEG_BYTES = encode_image(draw_thali((800, 600)))


def build_message(conversation, **overrides):
    return {
        "clientMessageId": str(uuid4()),
        "conversationId": conversation["id"],
        "type": "text",
        "body": "Namaste",
        **overrides,
    }


async def request_conversation(user, other_user, **fields):
    return await user.post("/conversations", json={"userId": other_user.user_id, **fields})


async def create_conversation(user, other_user, **fields):
    return parse_success(await request_conversation(user, other_user, **fields))


async def create_conversations(context, homeowner, conversation_count):
    """Open conversations with new professionals and return their ids."""
    profiles = [build_profile_record() for _ in range(conversation_count)]
    await insert_records(context, profiles)
    responses = [
        await homeowner.post("/conversations", json={"userId": str(profile.user_id)})
        for profile in profiles
    ]
    return [parse_success(response)["id"] for response in responses]


async def get_conversation(user, conversation):
    return await user.get_json(f"/conversations/{conversation['id']}")


async def list_messages(user, conversation, after_sequence_number=0):
    path = f"/conversations/{conversation['id']}/messages"
    return await user.list_items(path, afterSequenceNumber=after_sequence_number)


async def request_upload(user, kind="image", content=JPEG_BYTES, file_name="upload"):
    return await user.post(
        "/media",
        params={"kind": kind},
        files={"file": ("cached-file", content)},
        data={"fileName": file_name},
    )


async def upload_media(user, *arguments, **options):
    return parse_success(await request_upload(user, *arguments, **options))


async def set_photo(user):
    media = await upload_media(user)
    return parse_success(await user.put("/me/photo", json={"mediaId": media["id"]}))["photoUrl"]


async def block_user(blocker, blocked_user):
    parse_success(await blocker.put(f"/blocks/{blocked_user.user_id}"))


async def unblock_user(blocker, blocked_user):
    parse_success(await blocker.delete(f"/blocks/{blocked_user.user_id}"))


async def request_report(reporter, target, **overrides):
    body = {"targetUserId": target.user_id, "reason": "harassment", **overrides}
    return await reporter.post("/reports", json=body)


def list_stored_files(settings):
    return [path for path in settings.data_directory.rglob("*") if path.is_file()]
