"""Where the voice tool reads and writes."""

import json
from pathlib import Path
from typing import Any

LANGUAGES = ["de", "ko", "en", "pt", "es", "fr", "zh", "ja"]
SYLLABIC = ["zh", "ja", "ko"]  # Their letters are whole syllables.

TOOL = Path(__file__).parent
ROOT = TOOL.parent.parent
CACHE = Path.home() / ".cache" / "toddler-activity-voices"


def clip_path(language: str, key: str) -> Path:
    return ROOT / "assets" / "voices" / language / f"{key}.mp3"


def read_table(path: Path) -> dict[str, Any]:
    return json.loads(path.read_text("utf-8")) if path.exists() else {}


def write_table(path: Path, table: dict[str, Any]) -> None:
    """One sorted line a key, so that a changed word is a one-line diff."""
    lines = [f'  "{key}": {json.dumps(table[key], ensure_ascii=False)}' for key in sorted(table)]
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text("{\n" + ",\n".join(lines) + "\n}\n", "utf-8")


def play_words(language: str) -> dict[str, str]:
    return read_table(ROOT / "src" / "i18n" / "play" / f"{language}.json")


def letter_sounds(language: str) -> dict[str, str]:
    return read_table(ROOT / "src" / "i18n" / "phonics" / f"{language}.json")
