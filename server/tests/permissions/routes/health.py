from tests.permissions.rules import ANYONE, Rule

RULES = {
    "GET /health": Rule(ANYONE),
}
