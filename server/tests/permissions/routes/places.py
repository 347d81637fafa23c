from tests.permissions.rules import ANYONE, Rule

RULES = {
    "GET /places": Rule(ANYONE),
    "GET /place-pins": Rule(ANYONE),
    "GET /places/{place_id}": Rule(ANYONE),
    "GET /places/{place_id}/nearest-fuel": Rule(ANYONE),
    "GET /regions": Rule(ANYONE),
}
