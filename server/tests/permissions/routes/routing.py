from tests.permissions.rules import ANYONE, Rule

RULES = {
    "POST /route": Rule(ANYONE),
}
