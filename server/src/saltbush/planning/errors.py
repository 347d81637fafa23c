"""The planner's refusals. Each message tells the traveller what to change."""

from saltbush.errors import ApiError


def format_hours(duration_min: float) -> str:
    hours = round(duration_min / 60, 1)
    return "1 hour" if hours == 1 else f"{hours:g} hours"


class PlanError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


class TooFewDaysError(PlanError):
    def __init__(
        self, required_day_count: int, required_daily_drive_min: int, *, is_limit_raised: bool
    ) -> None:
        advice = "Add days or allow more driving."
        if is_limit_raised:
            advice = "Camps are far apart, so add days and allow that much driving."
        message = (
            f"That trip needs {required_day_count} days at up to "
            f"{format_hours(required_daily_drive_min)} of driving a day. {advice}"
        )
        super().__init__("plan_needs_more_days", message)
        self.required_day_count = required_day_count
        self.required_daily_drive_min = required_daily_drive_min


class DailyLimitTooLowError(PlanError):
    def __init__(self, required_daily_drive_min: int) -> None:
        message = (
            "That trip has a long stretch with no camp or town that we know of. "
            f"Allow {format_hours(required_daily_drive_min)} of driving a day."
        )
        super().__init__("plan_needs_longer_days", message)
        self.required_daily_drive_min = required_daily_drive_min


class NoOvernightStopError(PlanError):
    def __init__(self, origin_name: str, drive_min: float) -> None:
        message = (
            f"We know of no camp or town for about {format_hours(round(drive_min / 60) * 60)} of "
            f"driving after {origin_name}. Plan a trip to there, then add the rest yourself, "
            "with a dropped pin for each bush camp."
        )
        super().__init__("plan_has_no_overnight_stop", message)


class UnreachablePlaceError(PlanError):
    def __init__(self, place_name: str) -> None:
        message = f"We can't find a road to {place_name}. Try somewhere nearby."
        super().__init__("place_unreachable", message)


class NoPlacesError(PlanError):
    def __init__(self) -> None:
        message = "We couldn't find enough places in reach. Try a wider area or more driving."
        super().__init__("plan_has_no_places", message)
