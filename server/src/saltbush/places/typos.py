"""Corrects one typo in a search phrase against the keywords of all places."""

from collections.abc import Iterable
from string import ascii_lowercase

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.places.names import STOP_WORDS

# One edit turns a shorter phrase into almost anything, and a longer one is not a place name.
CORRECTABLE_LENGTHS = range(4, 61)
# Stop words are not searched, so "innam" corrected to "in am" would match every "Ampol".
MIN_SEARCHED_WORD_LENGTH = 3

SELECT_FIRST_TERMS = text("""
    SELECT word, term
    FROM unnest(string_to_array(:words, ' ')) AS word,
        LATERAL (SELECT term FROM search_terms WHERE term >= word ORDER BY term LIMIT 1) AS next
    WHERE starts_with(term, word)
""")


def list_single_edits(phrase: str, indexes: range) -> set[str]:
    """Returns each deletion, transposition, replacement and insertion at one of `indexes`."""
    edits: set[str] = set()
    for index in indexes:
        head, tail = phrase[:index], phrase[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in ascii_lowercase + " ")
        edits.update(head + letter + tail for letter in ascii_lowercase + " ")
    return edits


async def find_first_terms(session: AsyncSession, words: Iterable[str]) -> dict[str, str]:
    """Maps each of `words` that starts some search term to the first such term."""
    rows = await session.execute(SELECT_FIRST_TERMS, {"words": " ".join(words)})
    return {row.word: row.term for row in rows}


async def find_unknown_word(session: AsyncSession, phrase: str) -> str | None:
    """Returns the first word of `phrase` that starts no search term."""
    words = [word for word in phrase.split() if word not in STOP_WORDS]
    terms = await find_first_terms(session, words)
    return next((word for word in words if word not in terms), None)


def get_suspect_indexes(phrase: str, unknown_word: str | None) -> range:
    """Returns the indexes of `unknown_word` and the spaces around it, else of all of `phrase`."""
    if unknown_word is None:
        return range(len(phrase))
    start = f" {phrase} ".index(f" {unknown_word} ")
    return range(max(start - 1, 0), start + len(unknown_word) + 1)


async def find_corrections(
    session: AsyncSession, phrase: str, unknown_word: str | None
) -> list[str]:
    """Returns the single edits of `phrase` that consist of keywords, the last maybe unfinished."""
    if len(phrase) not in CORRECTABLE_LENGTHS:
        return []
    indexes = get_suspect_indexes(phrase, unknown_word)
    edits = [edit.split() for edit in list_single_edits(phrase, indexes)]
    terms = await find_first_terms(session, {word for words in edits for word in words})
    return sorted(
        {
            " ".join(words)
            for words in edits
            if words[-1] in terms
            and any(len(word) >= MIN_SEARCHED_WORD_LENGTH for word in set(words) - STOP_WORDS)
            and all(terms.get(word) == word for word in set(words[:-1]) - STOP_WORDS)
        }
    )
