from tests.permissions.rules import ANYONE, Rule

RULES = {
    "GET /map": Rule(ANYONE),
    "GET /map/archives/{version}": Rule(ANYONE),
}
