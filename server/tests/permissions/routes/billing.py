from tests.permissions.rules import SIGNED_IN, Rule

RULES = {
    "GET /me/entitlement": Rule(SIGNED_IN),
    "POST /me/purchases": Rule(SIGNED_IN),
}
