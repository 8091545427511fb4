"""Fails when a new table refers to users and the export or the deletion does not handle it."""

from uuid import uuid4

from aangan.account.deletion import build_erasure_statements
from aangan.account.export import build_export_sections
from aangan.models import Base, User

# The tables without an erasure statement, and what deletes their rows.
OTHER_DELETION_FUNCTIONS = {
    "auth_sessions": "revoke_all_sessions",
    "conversation_members": "build_chat_erasures, by cascade",
    "media": "delete_unreferenced_media",
    "reports": "delete_expired_reports",
}
# The operators' records, which are not exported and outlive the account.
MODERATION_TABLE_NAMES = {"moderation_actions", "suspensions"}


def list_user_table_names():
    return {
        table.name
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in ("users", "professional_profiles")
    } - MODERATION_TABLE_NAMES


def test_export_covers_every_table_that_refers_to_users():
    statements = build_export_sections(User(id=uuid4())).values()
    exported_names = {column.table.name for item in statements for column in item.selected_columns}

    assert list_user_table_names() - exported_names == set()


def test_deletion_covers_every_table_that_refers_to_users():
    erased_names = {statement.table.name for statement in build_erasure_statements(uuid4())}

    assert list_user_table_names() - erased_names == OTHER_DELETION_FUNCTIONS.keys()
