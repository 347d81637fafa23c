from tests.permissions.rules import ANYONE, Rule

RULES = {
    "GET /itinerary-templates": Rule(ANYONE),
    "GET /itinerary-templates/{template_id}": Rule(ANYONE),
}
