# With the isolated_environment fixture, these satisfy the production entry point.
PRODUCTION_VARIABLES = {
    "DATABASE_URL": "postgresql://database.invalid/aangan",
    "JWT_SECRET": "0123456789abcdef" * 2,
    "PHONE_HASH_KEY": "fedcba9876543210" * 2,
    "KANNEL_USERNAME": "aangan",
    "KANNEL_PASSWORD": "gateway-password",
    "KANNEL_SENDER_ID": "AANGAN",
    "KANNEL_DLT_ENTITY_ID": "1101000000000000001",
    "KANNEL_DLT_TEMPLATE_ID": "1107000000000000002",
    "KANNEL_OTP_TEMPLATE": "{code} is your Aangan code.",
}
