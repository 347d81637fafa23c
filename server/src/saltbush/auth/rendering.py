"""Renders the sign-in e-mail and the public web pages."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("saltbush.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(name: str, **variables: object) -> str:
    return environment.get_template(name).render(variables)
