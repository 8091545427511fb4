"""Conversations for the first homeowner and the second cook of a city."""

from datetime import timedelta
from functools import cache
from io import BytesIO
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import update
from starlette.datastructures import UploadFile

from aangan.chat.conversations import open_conversation
from aangan.chat.frames import ReadPosition
from aangan.chat.messages import mark_messages_read, send_message
from aangan.chat.schemas import ConversationRequest, MessageSendRequest
from aangan.clock import get_current_time
from aangan.database import SessionFactory
from aangan.media.service import store_upload
from aangan.models import Conversation, MediaKind, Message, MessageType, QuickReplyCode, Role, User
from aangan.settings import Settings
from dev.sample_media import draw_thali, encode_image, generate_audio, generate_pdf, generate_video

MESSAGE_INTERVAL = timedelta(minutes=4)
REFERENCE_LETTER = """To whom it may concern

The bearer cooked for our family for four years,
and was always punctual, careful and honest.

We are moving to another city and gladly recommend them."""


class SeedMessage(NamedTuple):
    sender: Role
    body: str | None = None
    type: MessageType = MessageType.TEXT
    quick_reply_code: QuickReplyCode | None = None


class SeedConversation(NamedTuple):
    homeowner_number: int
    professional_number: int
    age: timedelta
    messages: list[SeedMessage]


SEED_CONVERSATIONS = [
    SeedConversation(
        homeowner_number=1,
        professional_number=108,
        age=timedelta(days=4),
        messages=[
            SeedMessage(Role.HOMEOWNER, "Have you looked after a small child before?"),
            SeedMessage(Role.PROFESSIONAL, "Yes, twins, until they started school."),
            SeedMessage(Role.HOMEOWNER, quick_reply_code=QuickReplyCode.THANK_YOU),
        ],
    ),
    SeedConversation(
        homeowner_number=3,
        professional_number=102,
        age=timedelta(days=2),
        messages=[
            SeedMessage(Role.PROFESSIONAL, quick_reply_code=QuickReplyCode.WHAT_IS_THE_PAY),
            SeedMessage(Role.HOMEOWNER, "₹11,000 a month, with Sundays off."),
        ],
    ),
    SeedConversation(
        homeowner_number=1,
        professional_number=105,
        age=timedelta(days=1),
        messages=[
            SeedMessage(Role.HOMEOWNER, "Can you come before 9 in the morning?"),
            SeedMessage(Role.PROFESSIONAL, type=MessageType.AUDIO),
        ],
    ),
    SeedConversation(
        homeowner_number=1,
        professional_number=102,
        age=timedelta(hours=1),
        messages=[
            SeedMessage(Role.HOMEOWNER, "Hello! Do you cook both North and South Indian food?"),
            SeedMessage(Role.PROFESSIONAL, type=MessageType.AUDIO),
            SeedMessage(Role.PROFESSIONAL, "I made this thali last Sunday.", MessageType.IMAGE),
            SeedMessage(Role.PROFESSIONAL, type=MessageType.VIDEO),
            SeedMessage(Role.HOMEOWNER, "That looks lovely. Do you have a reference?"),
            SeedMessage(Role.PROFESSIONAL, type=MessageType.DOCUMENT),
            SeedMessage(Role.HOMEOWNER, type=MessageType.LOCATION),
            SeedMessage(Role.HOMEOWNER, quick_reply_code=QuickReplyCode.WHEN_CAN_YOU_START),
            SeedMessage(Role.PROFESSIONAL, quick_reply_code=QuickReplyCode.CAN_START_TOMORROW),
            SeedMessage(Role.PROFESSIONAL, "I will come at 7 in the morning 🙏"),
        ],
    ),
]


@cache
def generate_sample_files() -> dict[MediaKind, tuple[str, bytes]]:
    return {
        MediaKind.IMAGE: ("Thali.jpg", encode_image(draw_thali((1024, 768)))),
        MediaKind.AUDIO: ("Voice note.m4a", generate_audio(seconds=12)),
        MediaKind.VIDEO: ("Thali.mp4", generate_video(seconds=3, size=(480, 360))),
        MediaKind.DOCUMENT: ("Reference letter.pdf", generate_pdf(REFERENCE_LETTER)),
    }


class ConversationSeeder:
    def __init__(
        self, session_factory: SessionFactory, settings: Settings, users_by_number: dict[int, User]
    ) -> None:
        self.session_factory = session_factory
        self.settings = settings
        self.users_by_number = users_by_number

    async def create_records(self) -> None:
        for seed in SEED_CONVERSATIONS:
            await self.create_conversation(seed)

    async def create_conversation(self, seed: SeedConversation) -> None:
        homeowner = self.users_by_number[seed.homeowner_number]
        professional = self.users_by_number[seed.professional_number]
        async with self.session_factory.begin() as session:
            request = ConversationRequest(user_id=professional.id)
            conversation = await open_conversation(session, homeowner, request)
        for index, seed_message in enumerate(seed.messages):
            sender = homeowner if seed_message.sender == Role.HOMEOWNER else professional
            message = await self.create_message(conversation.id, sender, seed_message)
            await self.backdate_message(message, seed.age - index * MESSAGE_INTERVAL)

    async def create_message(
        self, conversation_id: UUID, sender: User, seed: SeedMessage
    ) -> Message:
        """Send a message, and mark the earlier ones as read by its sender."""
        request = MessageSendRequest(
            client_message_id=uuid4(),
            conversation_id=conversation_id,
            type=seed.type,
            body=seed.body,
            quick_reply_code=seed.quick_reply_code,
            media_id=await self.upload_sample(sender, seed.type),
            location=sender.location if seed.type == MessageType.LOCATION else None,
        )
        message = await send_message(self.session_factory, sender.id, request)
        async with self.session_factory.begin() as session:
            await mark_messages_read(session, sender.id, ReadPosition.model_validate(message))
        return message

    async def upload_sample(self, owner: User, message_type: MessageType) -> UUID | None:
        if message_type in (MessageType.TEXT, MessageType.LOCATION):
            return None
        kind = MediaKind(message_type)
        file_name, content = generate_sample_files()[kind]
        upload = UploadFile(BytesIO(content), filename=file_name)
        return (await store_upload(self.session_factory, self.settings, owner, kind, upload)).id

    async def backdate_message(self, message: Message, age: timedelta) -> None:
        sent_at = get_current_time() - age
        async with self.session_factory.begin() as session:
            await session.execute(update(Message), [{"id": message.id, "created_at": sent_at}])
            await session.execute(
                update(Conversation), [{"id": message.conversation_id, "last_message_at": sent_at}]
            )
