"""Corrects the typos of one word in a search phrase against the keywords of all places."""

from collections.abc import Iterable
from itertools import accumulate
from string import ascii_lowercase

from rapidfuzz.distance import OSA
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.places.aliases import NICKNAMES, has_synonym
from saltbush.places.models import SearchTerm
from saltbush.places.names import STOP_WORDS
from saltbush.places.qualifiers import remove_qualifiers
from saltbush.places.regions import find_region

# One edit turns a shorter phrase into almost anything, and a longer one is not a place name.
CORRECTABLE_LENGTHS = range(4, 61)
# Stop words are not searched, so "innam" corrected to "in am" would match every "Ampol".
MIN_SEARCHED_WORD_LENGTH = 3
MIN_DOUBLE_EDIT_WORD_LENGTH = 8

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


def list_checked_words(phrase: str) -> list[str]:
    """Returns the words of `phrase` that match a place only through a search term."""
    if phrase in NICKNAMES or find_region(phrase):
        return []
    return [word for word in remove_qualifiers(phrase).split() if not has_synonym(word)]


async def find_unknown_word(session: AsyncSession, phrase: str) -> str | None:
    """Returns the first word of `phrase` that starts no search term."""
    words = list_checked_words(phrase)
    terms = await find_first_terms(session, words) if words else {}
    return next((word for word in words if word not in terms), None)


async def find_typo_indexes(session: AsyncSession, phrase: str, unknown_word: str | None) -> range:
    """Returns the indexes of `phrase` at which one edit could correct it."""
    if unknown_word is None:
        return range(len(phrase))
    # The typo is no later than the first letter at which `unknown_word` differs from every term.
    known_prefixes = await find_first_terms(session, accumulate(unknown_word))
    start = f" {phrase} ".index(f" {unknown_word} ")
    return range(max(start - 1, 0), start + len(known_prefixes) + 1)


async def find_single_edits(
    session: AsyncSession, phrase: str, unknown_word: str | None
) -> list[str]:
    """Returns the single edits of `phrase` that consist of keywords, the last maybe unfinished."""
    indexes = await find_typo_indexes(session, phrase, unknown_word)
    edits = [edit.split() for edit in list_single_edits(phrase, indexes)]
    terms = await find_first_terms(session, {word for words in edits for word in words})
    typed_words = phrase.split()
    unchecked_words = set(typed_words) - set(list_checked_words(phrase))
    whole_words = {word for word, term in terms.items() if word == term} | unchecked_words
    inner_words = whole_words | STOP_WORDS
    # A whole word is not corrected to an unfinished one: "dubbo" does not mean Dumboy Creek.
    last_words = whole_words if typed_words[-1] in whole_words else terms.keys()
    return sorted(
        {
            " ".join(words)
            for words in edits
            if words[-1] in last_words
            and inner_words.issuperset(words[:-1])
            and any(len(word) >= MIN_SEARCHED_WORD_LENGTH for word in set(words) - STOP_WORDS)
        }
    )


async def find_double_edits(session: AsyncSession, phrase: str, unknown_word: str) -> list[str]:
    """Replaces `unknown_word` with each term that has its initial and is within two edits."""
    terms = await session.scalars(
        select(SearchTerm.term).where(SearchTerm.term.bool_op("^@")(unknown_word[0]))
    )
    return [
        phrase.replace(unknown_word, term)
        for term in terms
        if OSA.distance(unknown_word, term) <= 2
    ]


async def find_corrections(
    session: AsyncSession, phrase: str, unknown_word: str | None
) -> list[str]:
    if len(phrase) not in CORRECTABLE_LENGTHS:
        return []
    corrections = await find_single_edits(session, phrase, unknown_word)
    if not corrections and unknown_word and len(unknown_word) >= MIN_DOUBLE_EDIT_WORD_LENGTH:
        return await find_double_edits(session, phrase, unknown_word)
    return corrections
