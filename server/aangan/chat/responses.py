from aangan.chat.queries import ConversationView
from aangan.chat.schemas import ConversationParty, ConversationResponse, MessageResponse
from aangan.media.responses import build_media_response
from aangan.models import KycStatus, Message
from aangan.schemas.fields import PartyResponse


def build_message_response(message: Message) -> MessageResponse:
    media = build_media_response(message.media) if message.media else None
    return MessageResponse(
        id=message.id,
        client_message_id=message.client_message_id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number,
        sender_id=message.sender_id,
        type=message.type,
        body=message.body,
        quick_reply_code=message.quick_reply_code,
        media=media,
        media_url=media.url if media else None,
        media_bytes=media.bytes if media else None,
        location=message.location,
        sent_at=message.created_at,
        read_at=message.read_at,
    )


def build_conversation_response(view: ConversationView) -> ConversationResponse:
    can_send = not view.is_pair_blocked and view.other_user.is_active
    return ConversationResponse(
        id=view.conversation.id,
        member_ids=sorted([view.member.user_id, view.member.other_user_id]),
        other_party=ConversationParty(
            **dict(PartyResponse.model_validate(view.other_user)),
            role=view.other_user.role,
            is_verified=None
            if view.other_kyc_status is None
            else view.other_kyc_status == KycStatus.VERIFIED,
        ),
        job_id=view.conversation.job_id if view.job_title else None,
        # A block or suspension hides the job. Its id stays, so that a report can name it.
        job_title=view.job_title if can_send else None,
        latest_agreement_id=view.latest_agreement_id,
        last_message=build_message_response(view.last_message) if view.last_message else None,
        last_message_at=view.conversation.last_message_at,
        unread_count=view.unread_count,
        read_sequence_number=view.member.read_sequence_number,
        other_read_sequence_number=view.other_read_sequence_number,
        is_blocked_by_me=view.is_blocked_by_viewer,
        can_send=can_send,
    )
