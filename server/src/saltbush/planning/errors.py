"""The planner's refusals. Each message tells the traveller what to change."""

from saltbush.errors import ApiError
from saltbush.planning.formats import format_hours, format_whole_hours


class PlanError(ApiError):
    """`reason` and `advice` are the sentences of the message."""

    def __init__(self, code: str, reason: str, advice: str) -> None:
        super().__init__(422, code, f"{reason} {advice}")
        self.reason = reason


class TooFewDaysError(PlanError):
    def __init__(
        self, required_day_count: int, required_daily_drive_min: int, *, is_limit_raised: bool
    ) -> None:
        reason = (
            f"That trip needs {required_day_count} days at up to "
            f"{format_hours(required_daily_drive_min)} of driving a day."
        )
        advice = "Add days or allow more driving."
        if is_limit_raised:
            advice = "Camps are far apart, so add days and allow that much driving."
        super().__init__("plan_needs_more_days", reason, advice)
        self.required_day_count = required_day_count
        self.required_daily_drive_min = required_daily_drive_min


class DailyLimitTooLowError(PlanError):
    def __init__(self, required_daily_drive_min: int) -> None:
        super().__init__(
            "plan_needs_longer_days",
            "That trip has a long stretch with no camp or town that we know of.",
            f"Allow {format_hours(required_daily_drive_min)} of driving a day.",
        )
        self.required_daily_drive_min = required_daily_drive_min


class NoOvernightStopError(PlanError):
    def __init__(self, origin_name: str, drive_min: float) -> None:
        super().__init__(
            "plan_has_no_overnight_stop",
            f"We know of no camp or town for about {format_whole_hours(drive_min)} of driving "
            f"after {origin_name}.",
            "Plan a trip to there, then add the rest yourself, "
            "with a dropped pin for each bush camp.",
        )


class UnreachablePlaceError(PlanError):
    def __init__(self, place_name: str) -> None:
        super().__init__(
            "place_unreachable", f"We can't find a road to {place_name}.", "Try somewhere nearby."
        )


class NoPlacesError(PlanError):
    def __init__(self) -> None:
        super().__init__(
            "plan_has_no_places",
            "We couldn't find enough places in reach.",
            "Try a wider area or more driving.",
        )


class ClosedAreaError(PlanError):
    def __init__(self, closure_title: str) -> None:
        super().__init__(
            "plan_area_closed",
            f"{closure_title}, which leaves too few places on those dates.",
            "Try other dates or a wider area.",
        )
