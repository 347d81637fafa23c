from tests.permissions.rules import PREMIUM, Rule

RULES = {
    "POST /guide": Rule(PREMIUM),
    "GET /guide/capabilities": Rule(PREMIUM),
    "POST /guide/transcriptions": Rule(PREMIUM),
}
