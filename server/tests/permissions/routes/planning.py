from tests.permissions.rules import ANYONE, Rule

RULES = {
    "POST /plans": Rule(ANYONE),
    "POST /route/detours": Rule(ANYONE),
    "POST /route/optimisation": Rule(ANYONE),
}
