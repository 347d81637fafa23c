"""The planner's refusals. Each message tells the traveller what to change."""

from saltbush.errors import ApiError


def format_hours(duration_min: float) -> str:
    hours = round(duration_min / 60, 1)
    return "1 hour" if hours == 1 else f"{hours:g} hours"


class PlanError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


class TooFewDaysError(PlanError):
    def __init__(self, required_day_count: int, max_daily_drive_min: int) -> None:
        message = (
            f"That trip needs {required_day_count} days at up to "
            f"{format_hours(max_daily_drive_min)} of driving a day. Add days or allow more driving."
        )
        super().__init__("plan_needs_more_days", message)
        self.required_day_count = required_day_count


class DailyLimitTooLowError(PlanError):
    def __init__(self, required_daily_drive_min: int) -> None:
        message = (
            "That trip has a long stretch with no camp or town that we know of. "
            f"Allow {format_hours(required_daily_drive_min)} of driving a day."
        )
        super().__init__("plan_needs_longer_days", message)
        self.required_daily_drive_min = required_daily_drive_min


class UnreachablePlaceError(PlanError):
    def __init__(self, place_name: str) -> None:
        message = f"We can't find a road to {place_name}. Try somewhere nearby."
        super().__init__("place_unreachable", message)


class NoPlacesError(PlanError):
    def __init__(self) -> None:
        message = "We couldn't find enough places in reach. Try a wider area or more driving."
        super().__init__("plan_has_no_places", message)
