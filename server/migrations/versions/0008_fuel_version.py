"""Record when a place that sells fuel changes, instead of computing a checksum of them all."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# now() is constant within a transaction, so an import writes the row once.
CREATE_RECORD_FUEL_CHANGE = """
CREATE FUNCTION record_fuel_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO fuel_version VALUES (1, now())
    ON CONFLICT (id) DO UPDATE SET changed_at = now() WHERE fuel_version.changed_at <> now();
    RETURN NULL;
END $$
"""
FUEL_STOP_COLUMNS = (
    "name",
    "category",
    "state",
    "lat",
    "lng",
    "time_zone",
    "landscape",
    "facilities",
    "status",
    "is_retired",
)


def format_sells_fuel(row: str) -> str:
    return f"""({row}.category = 'fuel' OR {row}.facilities @> '{{"has_fuel": true}}')"""


def format_columns(row: str) -> str:
    return f"({', '.join(f'{row}.{column}' for column in FUEL_STOP_COLUMNS)})"


def create_trigger(name: str, event: str, condition: str) -> None:
    # A deferred trigger locks the version row last, so that it cannot cause a deadlock.
    op.execute(
        f"CREATE CONSTRAINT TRIGGER {name} AFTER {event} ON places INITIALLY DEFERRED FOR EACH ROW"
        f" WHEN (NEW.source <> 'submission' AND {condition}) EXECUTE FUNCTION record_fuel_change()"
    )


def upgrade() -> None:
    op.create_table(
        "fuel_version",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(CREATE_RECORD_FUEL_CHANGE)
    create_trigger("record_fuel_change_on_insert", "INSERT", format_sells_fuel("NEW"))
    create_trigger(
        "record_fuel_change_on_update",
        "UPDATE",
        f"({format_sells_fuel('OLD')} OR {format_sells_fuel('NEW')})"
        f" AND {format_columns('OLD')} IS DISTINCT FROM {format_columns('NEW')}",
    )
    op.drop_index("ix_places_fuel")


def downgrade() -> None:
    op.create_index(
        "ix_places_fuel",
        "places",
        ["id"],
        postgresql_include=["lat", "lng", "status", "source", "is_retired"],
        postgresql_where=sa.text(format_sells_fuel("places")),
    )
    op.execute("DROP FUNCTION record_fuel_change CASCADE")
    op.drop_table("fuel_version")
