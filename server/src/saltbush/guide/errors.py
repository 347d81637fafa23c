from collections.abc import Sequence

from saltbush.guide.schemas import QuestionTopic


class ClarificationError(Exception):
    """Ends a turn with `question`, because acting on the request could give a wrong result."""

    def __init__(
        self,
        topic: QuestionTopic,
        question: str,
        quick_replies: Sequence[str] = (),
        location_name: str | None = None,
    ) -> None:
        super().__init__(question)
        self.topic = topic
        self.question = question
        self.quick_replies = list(quick_replies)
        self.location_name = location_name
