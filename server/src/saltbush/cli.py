"""The `saltbush` command."""

import json
from pathlib import Path

import typer

from saltbush.api import create_api
from saltbush.catalogue.commands import commands as catalogue_commands
from saltbush.geodata.commands import commands as geodata_commands
from saltbush.moderation.commands import commands as moderation_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(geodata_commands)
cli.add_typer(catalogue_commands)
cli.add_typer(moderation_commands)


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
