"""Reads moderation cases with their items, context and reports."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from saltbush.community.models import Comment, Review, SharedItinerary
from saltbush.community.pagination import fetch_page
from saltbush.community.schemas import Author, PlaceSubmission
from saltbush.community.submissions import read_submissions
from saltbush.moderation.models import Case, Report
from saltbush.moderation.schemas import (
    CaseContent,
    CaseRead,
    DecisionRead,
    ItemLink,
    QueueQuery,
    ReportRead,
)
from saltbush.places.models import Place
from saltbush.schemas import Page

MAX_LISTED_REPORT_COUNT = 5


def select_cases() -> Select[Case]:
    return select(Case).options(
        joinedload(Case.comment).joinedload(Comment.place),
        joinedload(Case.comment).joinedload(Comment.shared_itinerary),
        joinedload(Case.review).joinedload(Review.place),
        joinedload(Case.shared_itinerary),
        joinedload(Case.place),
        joinedload(Case.user),
        joinedload(Case.likely_duplicate),
        joinedload(Case.decision),
    )


def build_link(item: Place | SharedItinerary | None) -> ItemLink | None:
    if item is None:
        return None
    return ItemLink(id=item.id, name=item.name if isinstance(item, Place) else item.title)


def build_content(case: Case, places: Mapping[UUID, PlaceSubmission]) -> CaseContent:
    if comment := case.comment:
        return CaseContent(
            author=Author.model_validate(comment.author),
            text=comment.text,
            status=comment.status,
            parent_place=build_link(comment.place),
            shared_itinerary=build_link(comment.shared_itinerary),
        )
    if review := case.review:
        return CaseContent(
            author=Author.model_validate(review.author),
            text=review.text,
            status=review.status,
            stars=review.stars,
            parent_place=build_link(review.place),
        )
    if share := case.shared_itinerary:
        return CaseContent(
            author=Author.model_validate(share.author),
            text=share.summary,
            status=share.status,
            shared_itinerary=build_link(share),
        )
    if place := places.get(case.id):
        return CaseContent(author=place.author, text=place.description, place=place)
    if case.guide_reply:
        return CaseContent(text=case.guide_reply)
    return CaseContent(author=Author.model_validate(case.user) if case.user else None)


async def list_latest_reports(
    session: AsyncSession, cases: Sequence[Case]
) -> tuple[dict[UUID, list[ReportRead]], dict[UUID, int]]:
    """Returns the latest counted reports and the count of all counted reports, by case id."""
    rank = func.row_number().over(partition_by=Report.case_id, order_by=Report.created_at.desc())
    report_count = func.count().over(partition_by=Report.case_id)
    ranked = (
        select(Report, rank.label("rank"), report_count.label("report_count"))
        .where(Report.case_id.in_([case.id for case in cases]), Report.is_counted)
        .subquery()
    )
    reports, counts = defaultdict(list), {}
    statement = select(ranked).where(ranked.c.rank <= MAX_LISTED_REPORT_COUNT)
    for row in await session.execute(statement.order_by(ranked.c.rank)):
        reports[row.case_id].append(ReportRead.model_validate(row))
        counts[row.case_id] = row.report_count
    return reports, counts


async def list_cases(session: AsyncSession, query: QueueQuery) -> Page[CaseRead]:
    is_open = Case.decision_id.is_(None)
    cases, next_cursor = await fetch_page(
        session,
        select_cases().where(~is_open if query.is_decided else is_open),
        [Case.updated_at, Case.id],
        query,
        is_ascending=not query.is_decided,
    )
    submissions = await read_submissions(session, [case.place for case in cases if case.place])
    places = {submission.id: submission for submission in submissions}
    reports, report_counts = await list_latest_reports(session, cases)
    items = [
        CaseRead(
            **dict(build_content(case, places)),
            id=case.id,
            target_type=case.target_type,
            updated_at=case.updated_at,
            likely_duplicate=build_link(case.likely_duplicate),
            report_count=report_counts.get(case.id, 0),
            reports=reports.get(case.id, []),
            decision=DecisionRead.model_validate(case.decision) if case.decision else None,
        )
        for case in cases
    ]
    return Page(items=items, next_cursor=next_cursor)
