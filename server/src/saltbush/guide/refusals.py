"""Turns the planner's refusal into a question whose quick replies resolve it."""

from math import ceil

from saltbush.guide.errors import ClarificationError
from saltbush.planning.errors import (
    ClosedAreaError,
    DailyLimitTooLowError,
    PlanError,
    TooFewDaysError,
)
from saltbush.planning.formats import format_count
from saltbush.planning.schemas import MAX_PLAN_DAY_COUNT


def convert_plan_error(error: PlanError) -> ClarificationError:
    if isinstance(error, TooFewDaysError):
        replies = [f"Make it {error.required_day_count} days", "Drive up to 10 hours a day"]
        return ClarificationError(
            "length",
            f"{error.reason} More days, or longer ones?",
            replies if error.required_day_count <= MAX_PLAN_DAY_COUNT else replies[1:],
        )
    if isinstance(error, DailyLimitTooLowError):
        hours = format_count(ceil(error.required_daily_drive_min / 60), "hour")
        question = f"{error.reason} Is a day with {hours} of driving all right?"
        return ClarificationError("length", question, [f"Drive up to {hours} a day"])
    if isinstance(error, ClosedAreaError):
        return ClarificationError("area", f"{error.reason} Which other month could you go?")
    return ClarificationError("other", f"{error.reason} What would you like to try instead?")
