"""Finds the names in a message and masks them, so that "Cobark Lookout" is not an interest."""

from dataclasses import dataclass

from saltbush.guide.gazetteer import Gazetteer, build_name_key, is_prominent
from saltbush.guide.intent import MAX_NAME_LENGTH
from saltbush.guide.interpreter.vocabulary import (
    CLAUSE_BREAK,
    FEATURE_WORDS,
    GEOGRAPHIC_WORDS,
    correct_keyword,
    ends_with_phrase,
    is_common_word,
    join_canonical_words,
    split_message,
    split_word_set,
)
from saltbush.guide.spelling import AREA_NAMES, correct_area_name
from saltbush.places.aliases import NICKNAMES, STATES_BY_NAME
from saltbush.places.regions import REGIONS_BY_NAME
from saltbush.places.schemas import Category

MAX_NAME_WORD_COUNT = 6
MIN_UNCUED_TYPO_LENGTH = 6
MAX_SIMILARITY_QUERY_COUNT = 8
INFINITIVE = (
    "(want|wants|like|love|need|have|hoping|keen|happy|able|how|where|somewhere|places?|spots?"
    "|time|things|not|looking|trying|planning) to"
)
COMPANION_CUE = "wife|husband|partner|mate|friend|son|daughter|dog|named|called|im|me and|with"
NAME_ADJECTIVES = split_word_set("big blue cosy dry friendly great little long lucky new old sandy")
NAME_CUE = (
    "(from|to|via|through|thru|near|around|in|at|between|past|visit|visiting|explore|exploring"
    "|avoid|avoiding|skip|drop|remove|add|include|including|swap|replace|leaving|departing|across"
    r"|(out|north|south|east|west|instead|tour|lap) of|(along|on|over|up|down|do|drive|cross) the"
    r"|@\d+ (and|then|or)|(swap|replace) @\d+ (for|with))( the)?"
)


@dataclass(frozen=True)
class MaskedMessage:
    """In `text`, "@0" stands for `names[0]`."""

    text: str
    names: list[str]


@dataclass(frozen=True)
class NameSpan:
    name: str
    word_count: int


def list_phrases(words: list[str], index: int) -> list[str]:
    """Returns the phrases that start at `index` and stay in its clause, longest first."""
    clause = " ".join(words[index : index + MAX_NAME_WORD_COUNT]).partition(CLAUSE_BREAK)[0].split()
    return [" ".join(clause[:word_count]) for word_count in range(len(clause), 0, -1)]


def is_common_phrase(phrase: str) -> bool:
    return all(map(is_common_word, phrase.split()))


@dataclass(frozen=True)
class NameScanner:
    words: list[str]
    gazetteer: Gazetteer

    def is_in_other_state(self, phrase: str) -> bool:
        """In "the south coast of WA", "south coast" is not the region of that name in NSW."""
        text = f" {' '.join(self.words)} "
        states = {state for name, state in STATES_BY_NAME.items() if f" {name} " in text}
        region = REGIONS_BY_NAME.get(phrase)
        return bool(region and states and states.isdisjoint(region.states))

    def match_phrase(self, phrase: str, *, has_cue: bool) -> str | None:
        """Returns the known name that `phrase` stands for."""
        places = self.gazetteer.exact_matches.get(phrase, [])
        if phrase in NICKNAMES:
            return NICKNAMES[phrase]
        if phrase in AREA_NAMES:
            return None if is_common_phrase(phrase) and self.is_in_other_state(phrase) else phrase
        if is_common_phrase(phrase):
            # Many imported places have names such as "Free Camp" or "The Beach".
            is_name = (has_cue or " " in phrase) and any(
                place.is_curated or (place.category is Category.TOWN and is_prominent(place))
                for place in places
            )
            return phrase if is_name else None
        if places:
            is_notable = any(each.is_curated or each.category is Category.TOWN for each in places)
            return phrase if has_cue or " " in phrase or is_notable else None
        edge_words = {phrase.split()[0], phrase.split()[-1]} - GEOGRAPHIC_WORDS
        has_stray_word = any(is_common_word(word) and len(word) < 3 for word in edge_words)
        is_correctable = len(phrase) >= MIN_UNCUED_TYPO_LENGTH and not has_stray_word
        return correct_area_name(phrase) if is_correctable else None

    def find_known_span(self, index: int, *, has_cue: bool) -> NameSpan | None:
        for phrase in list_phrases(self.words, index):
            if name := self.match_phrase(phrase, has_cue=has_cue):
                return NameSpan(name, len(phrase.split()))
        return None

    def find_unknown_span(self, index: int) -> NameSpan | None:
        """Returns the longest run of unknown and geographic words, such as "port agusta"."""
        for phrase in list_phrases(self.words, index):
            words = phrase.split()
            if not is_common_phrase(phrase) and all(
                word in GEOGRAPHIC_WORDS or not (is_common_word(word) or word in STATES_BY_NAME)
                for word in (words[1:] if words[0] in NAME_ADJECTIVES else words)
            ):
                return NameSpan(phrase, len(words))
        return None

    def extend_span(self, index: int, span: NameSpan) -> NameSpan:
        """Includes the feature words that follow. They do not alter the name of an area."""
        end = index + span.word_count
        while end < len(self.words) and self.words[end] in FEATURE_WORDS:
            end += 1
        is_unaltered = span.name in AREA_NAMES or end == index + span.word_count
        return NameSpan(span.name if is_unaltered else " ".join(self.words[index:end]), end - index)

    async def resembles_famous_name(self, phrase: str) -> bool:
        query_count = len(self.gazetteer.similar_matches)
        if len(phrase) < MIN_UNCUED_TYPO_LENGTH or query_count >= MAX_SIMILARITY_QUERY_COUNT:
            return False
        return bool(self.gazetteer.find_proposal_places(phrase)) or any(
            place.is_curated or (" " in phrase and is_prominent(place))
            for place in await self.gazetteer.find_similar_places(phrase)
        )

    async def find_shortened_span(self, index: int) -> NameSpan | None:
        """Matches two ordinary words that start a curated name, such as "junction pools"."""
        words = self.words[index : index + 2]
        if len(words) < 2 or words[0] not in GEOGRAPHIC_WORDS | NAME_ADJECTIVES:
            return None
        phrase = " ".join(words)
        is_name = await self.resembles_famous_name(phrase) and any(
            place.is_curated and build_name_key(place.name).startswith(f"{phrase} ")
            for place in await self.gazetteer.find_similar_places(phrase)
        )
        return NameSpan(phrase, len(words)) if is_name else None

    async def find_span(self, index: int, *, has_cue: bool) -> NameSpan | None:
        known = self.find_known_span(index, has_cue=has_cue)
        following = self.find_known_span(index + 1, has_cue=False) if known else None
        if known and following and following.word_count >= known.word_count > 1:
            # "the oodnadatta" overlaps "oodnadatta track", which reaches further.
            return None if is_common_word(self.words[index]) else known
        unknown = self.find_unknown_span(index)
        is_longer = unknown and unknown.word_count > (known.word_count if known else 0)
        if unknown and is_longer and await self.resembles_famous_name(unknown.name):
            return unknown
        if known:
            return self.extend_span(index, known)
        if unknown is None:
            return await self.find_shortened_span(index) if has_cue else None
        end = index + unknown.word_count
        if is_common_word(self.words[index]) and any(
            self.find_known_span(later, has_cue=False) for later in range(index + 1, end)
        ):
            return None
        is_origin = self.words[end : end + 1] == ["to"] and self.find_unknown_span(end + 1)
        return unknown if has_cue or is_origin or self.words[end - 1] in FEATURE_WORDS else None


def is_companion(words: list[str], index: int, span: NameSpan) -> bool:
    """In "my wife Clare" and "Laura and I", the name is a person's and not the town's."""
    has_cue = ends_with_phrase(COMPANION_CUE, " ".join(words[:index]))
    return span.word_count == 1 and (has_cue or words[index + 1 : index + 3] == ["and", "i"])


async def load_phrases(words: list[str], gazetteer: Gazetteer) -> None:
    phrases = {phrase for index in range(len(words)) for phrase in list_phrases(words, index)}
    if new_phrases := phrases - gazetteer.exact_matches.keys():
        await gazetteer.load_exact_matches(new_phrases)


async def mask_names(text: str, gazetteer: Gazetteer, *, expects_name: bool) -> MaskedMessage:
    """With `expects_name`, the message answers a question, so its first words need no cue."""
    words = split_message(text)
    await load_phrases(words, gazetteer)
    known_names = [*AREA_NAMES, *(name for name, each in gazetteer.exact_matches.items() if each)]
    name_words = {word for name in known_names for word in name.split()}
    words = [word if word in name_words else correct_keyword(word) or word for word in words]
    await load_phrases(words, gazetteer)

    scanner = NameScanner(words, gazetteer)
    masked_words: list[str] = []
    names: list[str] = []
    index = 0
    while index < len(words):
        prefix = " ".join(masked_words[-MAX_NAME_WORD_COUNT:])
        has_cue = ends_with_phrase(NAME_CUE, prefix) and not ends_with_phrase(INFINITIVE, prefix)
        is_answer = expects_name and prefix in ("", "the")
        is_origin = words[index + 1 : index + 2] == ["to"] and scanner.find_unknown_span(index + 2)
        span = await scanner.find_span(index, has_cue=has_cue or is_answer or bool(is_origin))
        if (
            span
            and span.name not in AREA_NAMES
            and not has_cue
            and is_companion(words, index, span)
        ):
            span = None
        masked_words.append(f"@{len(names)}" if span else words[index])
        names += [span.name[:MAX_NAME_LENGTH]] if span else []
        index += span.word_count if span else 1
    return MaskedMessage(join_canonical_words(masked_words), names)
