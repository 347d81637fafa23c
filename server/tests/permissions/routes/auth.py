from tests.permissions.rules import ANYONE, SIGNED_IN, Rule

RULES = {
    "POST /auth/email-links": Rule(ANYONE),
    "POST /auth/email": Rule(ANYONE),
    "POST /auth/nonces": Rule(ANYONE),
    "POST /auth/apple": Rule(ANYONE),
    "POST /auth/google": Rule(ANYONE),
    "GET /me": Rule(SIGNED_IN),
    "PATCH /me": Rule(SIGNED_IN),
    "DELETE /me": Rule(SIGNED_IN),
    "DELETE /me/session": Rule(SIGNED_IN),
}
