"""What each committed clip was made from, so that only a stale one is made again."""

import re
from dataclasses import asdict, dataclass, field

from paths import TOOL, read_table, write_table


@dataclass
class Record:
    """Two records are equal if they ask for the same clip."""

    text: str
    phonemes: str
    symbols: str  # The phonemes as Kokoro was given them.
    speaker: str
    take: int = field(default=0, compare=False)  # Counted from 1.
    passed: bool = field(default=False, compare=False)  # If no take did, the best was kept.

    @property
    def written(self) -> str:
        """As a transcript would have it: no closing mark, and no pinyin after a character."""
        return re.sub(r"(?<=[一-鿿]) [a-z]+\d$", "", self.text).strip(" .!¡。！")


def read_records(language: str) -> dict[str, Record]:
    table = read_table(TOOL / "records" / f"{language}.json")
    return {key: Record(**fields) for key, fields in table.items()}


def write_records(language: str, records: dict[str, Record]) -> None:
    table = {key: asdict(record) for key, record in records.items()}
    write_table(TOOL / "records" / f"{language}.json", table)
