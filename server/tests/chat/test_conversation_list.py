import pytest

from aangan.chat.queries import MESSAGE_PAGE_SIZE
from aangan.pagination import PAGE_SIZE
from tests.support.chat import create_conversation, create_conversations, get_conversation
from tests.support.clients import parse_error
from tests.support.factories import create_draft, create_homeowner, create_professional
from tests.support.records import capture_statements
from tests.support.requests import list_ids


@pytest.fixture
def messages_path(conversation):
    return f"/conversations/{conversation['id']}/messages"


@pytest.fixture
async def two_pages_of_messages(homeowner_socket, conversation):
    for _ in range(MESSAGE_PAGE_SIZE + 3):
        await homeowner_socket.send_message(conversation)


def list_sequence_numbers(messages):
    return [message["sequenceNumber"] for message in messages]


async def test_list_is_sorted_by_last_message(app, homeowner, homeowner_socket, conversation):
    newer_conversation = await create_conversation(homeowner, await create_professional(app))

    await homeowner_socket.send_message(conversation)

    expected_ids = [conversation["id"], newer_conversation["id"]]
    assert await list_ids(homeowner, "/conversations") == expected_ids


async def test_list_shows_last_message(professional, homeowner_socket, conversation):
    await homeowner_socket.send_message(conversation)
    last_message = await homeowner_socket.send_message(conversation)

    [item] = await professional.list_items("/conversations")

    assert item["lastMessage"] == last_message


async def test_empty_conversation_is_not_in_recipient_list(professional, conversation):
    assert await professional.list_items("/conversations") == []


async def test_total_unread_count_spans_conversations(app, connect_socket, professional):
    for message_count in (1, 2):
        sender = await create_homeowner(app)
        conversation = await create_conversation(sender, professional)
        socket = await connect_socket(sender)
        for _ in range(message_count):
            await socket.send_message(conversation)

    page = await professional.get_json("/conversations")

    assert [item["unreadCount"] for item in page["items"]] == [2, 1]
    assert page["unreadCount"] == 3


async def test_pages_hold_each_conversation_once(context, homeowner):
    conversation_ids = await create_conversations(context, homeowner, PAGE_SIZE + 1)

    assert await list_ids(homeowner, "/conversations") == conversation_ids[::-1]


async def test_list_query_count_is_constant(context, homeowner, conversation):
    with capture_statements() as statements_for_one:
        await homeowner.get_json("/conversations")
    await create_conversations(context, homeowner, 3)

    with capture_statements() as statements_for_four:
        await homeowner.get_json("/conversations")

    assert len(statements_for_four) == len(statements_for_one)


async def test_latest_agreement_is_never_a_draft(
    homeowner, professional, application, sent_agreement, conversation
):
    await create_draft(homeowner, application)

    view = await get_conversation(professional, conversation)

    assert view["latestAgreementId"] == sent_agreement["id"]


async def test_agreement_with_third_user_is_not_linked(app, homeowner, sent_agreement):
    conversation = await create_conversation(homeowner, await create_professional(app))

    assert conversation["latestAgreementId"] is None


@pytest.mark.parametrize("suffix", ["", "/messages"])
async def test_non_member_cannot_read(app, conversation, suffix):
    non_member = await create_homeowner(app)

    response = await non_member.get(f"/conversations/{conversation['id']}{suffix}")

    assert parse_error(response) == (404, "not_found")


async def test_history_pages_back_from_latest_message(
    homeowner, messages_path, two_pages_of_messages
):
    messages = await homeowner.list_items(messages_path)

    assert list_sequence_numbers(messages) == [*range(4, MESSAGE_PAGE_SIZE + 4), 1, 2, 3]


async def test_catch_up_pages_forward(homeowner, messages_path, two_pages_of_messages):
    messages = await homeowner.list_items(messages_path, afterSequenceNumber=1)

    assert list_sequence_numbers(messages) == list(range(2, MESSAGE_PAGE_SIZE + 4))


async def test_both_bounds_are_exclusive(homeowner, messages_path, two_pages_of_messages):
    page = await homeowner.get_json(messages_path, afterSequenceNumber=1, beforeSequenceNumber=4)

    assert list_sequence_numbers(page["items"]) == [2, 3]
