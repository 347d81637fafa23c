import signal
from typing import Annotated

import typer

from saltbush.geodata.errors import GeodataError
from saltbush.geodata.pipeline import Stage, run_pipeline
from saltbush.routing.graphs import GraphBuildError
from saltbush.settings import GeodataSettings

DEFAULT_SOURCE = "https://download.geofabrik.de/australia-oceania/australia-latest.osm.pbf"

commands = typer.Typer()


@commands.command()
def build_geodata(
    source: Annotated[
        str, typer.Option(metavar="FILE_OR_URL", help="An OpenStreetMap extract in PBF format.")
    ] = DEFAULT_SOURCE,
    only: Annotated[
        list[Stage] | None,
        typer.Option(case_sensitive=False, help="Run this stage alone. Repeatable."),
    ] = None,
) -> None:
    """Build the places, the routing graphs and the detailed map from one extract."""
    # The default SIGTERM handler would leave gigabytes in the staging directory.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        run_pipeline(source, only or list(Stage), GeodataSettings())
    except (GeodataError, GraphBuildError) as error:
        typer.echo(f"{error}\nThe previous build is unchanged.", err=True)
        raise typer.Exit(1) from error
    typer.echo("The build is complete. Restart the server to use it.")
