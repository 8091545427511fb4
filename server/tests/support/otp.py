"""OTP requests that return the raw response."""

PHONE_NUMBER = "+919876543210"


async def post_otp_request(client, phone=PHONE_NUMBER):
    return await client.post("/auth/otp/request", json={"phone": phone})


async def post_code(client, code, phone=PHONE_NUMBER, **fields):
    return await client.post("/auth/otp/verify", json={"phone": phone, "code": code, **fields})


def derive_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def post_incorrect_codes(client, code, attempt_count, phone=PHONE_NUMBER):
    incorrect_code = derive_incorrect_code(code)
    return [await post_code(client, incorrect_code, phone) for _ in range(attempt_count)]
