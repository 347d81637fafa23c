"""Corrects one typo in a search phrase against the keywords of all places."""

from string import ascii_lowercase

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.places.models import SearchTerm

# One edit turns a shorter phrase into almost anything, and a longer one is not a place name.
CORRECTABLE_LENGTHS = range(4, 61)
ALPHABET = ascii_lowercase + " "


def list_single_edits(phrase: str) -> set[str]:
    """Returns the phrases one deletion, transposition, replacement or insertion from `phrase`."""
    edits: set[str] = set()
    for index in range(len(phrase)):
        head, tail = phrase[:index], phrase[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[0] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in ALPHABET)
        edits.update(head + letter + tail for letter in ALPHABET)
    return edits


async def find_known_prefixes(session: AsyncSession, words: set[str]) -> dict[str, str]:
    """Maps each of `words` that starts some search term to the first such term."""
    word = func.string_to_table(" ".join(words), " ").column_valued("word")
    next_term = (
        select(SearchTerm.term).where(SearchTerm.term >= word).order_by(SearchTerm.term).limit(1)
    ).lateral()
    rows = await session.execute(
        select(word, next_term.c.term).where(func.starts_with(next_term.c.term, word))
    )
    return {row.word: row.term for row in rows}


async def find_corrections(session: AsyncSession, phrase: str) -> list[str]:
    """Returns the single edits of `phrase` that consist of keywords, the last maybe unfinished."""
    if len(phrase) not in CORRECTABLE_LENGTHS:
        return []
    edits = [edit.split() for edit in list_single_edits(phrase)]
    terms = await find_known_prefixes(session, {word for words in edits for word in words})
    return sorted(
        {
            " ".join(words)
            for words in edits
            if words[-1] in terms and all(terms.get(word) == word for word in words[:-1])
        }
    )
