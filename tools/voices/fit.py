"""Weighs voices, sound rules and deliveries for a language that Kokoro does not know.

Each trial speaks five words that are not in the app, with everything drawn at random. A regression
over all trials then tells each choice's worth apart, at far less cost than trying each in turn.
`--rules` then settles the close calls on paired words. Copy what wins to speakers.py, and to the front of its rule in accents.py.
"""

import argparse
import json
import math
from collections import defaultdict
from random import Random
from typing import Any

import numpy as np

from accents import RULES, matches, ways_of
from clips import levelled
from paths import CACHE, TOOL, play_words
from phonemes import to_phonemes
from recogniser import CHOOSER, listen
from speakers import Blend, Speaker
from speech import SilentTake, speak
from takes import DELIVERIES, deliveries_for

VOICES = {
    "de": "if_sara ef_dora bf_emma hf_alpha ff_siwis af_heart bf_isabella hf_beta zf_xiaoxiao",
    "ko": "jf_alpha zf_xiaoxiao hf_alpha ef_dora jf_gongitsune zf_xiaoyi jf_nezumi if_sara af_heart",
}
WORDS_A_TRIAL = 5
TRIALS_A_SPEAKER = 3
WORST_LIKELIHOOD = -8.0  # A word is only so lost.
SHRINKAGE = 2.0

Trial = dict[str, Any]
Features = dict[str, float]


def draw_blend(voices: list[str], chance: Random) -> Blend:
    shares = {voice: chance.gammavariate(0.5, 1) for voice in voices}
    return tuple((voice, round(share / sum(shares.values()), 2)) for voice, share in shares.items())


def run_trial(language: str, speaker: Speaker, words: list[str], chance: Random) -> Trial:
    ways = {pattern: chance.choice(ways_of(language, pattern)) for pattern in RULES[language]}
    delivery = chance.choice(DELIVERIES)
    phonemes = [to_phonemes(word, language) for word in words]
    clips = [levelled(speak(word, language, delivery, speaker, ways)) for word in phonemes]
    hearing = listen(CHOOSER, clips, language)
    return {
        "timbre": dict(speaker.timbre),
        "manner": dict(speaker.manner),
        "ways": ways,
        "delivery": delivery,
        "phonemes": phonemes,
        "likelihoods": hearing.likelihoods(words),
        "taken_for": hearing.taken_for_language(),
    }


def features_of(trial: Trial, place: int, language: str) -> Features:
    word = trial["phonemes"][place]
    features = {f"word\t{word}": 3.0, f"place\t{place}": 3.0, f"delivery\t{trial['delivery']}": 1.0}
    for half in ("timbre", "manner"):
        features |= {f"{half}\t{voice}": 2 * share for voice, share in trial[half].items()}
        features[f"purity\t{half}"] = 2 * sum(share**2 for share in trial[half].values())
    for pattern, _ in matches(word, language):
        if pattern and pattern in trial["ways"] and len(ways_of(language, pattern)) > 1:
            features[f"{pattern}\t{trial['ways'][pattern]}"] = 1.0
    return features


def regress(rows: list[Features], outcomes: list[float]) -> dict[str, float]:
    names = sorted({name for row in rows for name in row})
    table = np.array([[row.get(name, 0) for name in names] for row in rows])
    centred = np.array(outcomes) - np.mean(outcomes)
    worth = np.linalg.solve(table.T @ table + SHRINKAGE * np.eye(len(names)), table.T @ centred)
    return dict(zip(names, worth, strict=True))


def report(trials: list[Trial], language: str) -> None:
    rows, likelihoods, lists, odds = [], [], [], []
    for trial in trials:
        words = [features_of(trial, place, language) for place in range(WORDS_A_TRIAL)]
        rows += words
        likelihoods += [max(WORST_LIKELIHOOD, value) for value in trial["likelihoods"]]
        lists.append({k: v for row in words for k, v in row.items() if not k.startswith("word")})
        odds.append(math.log(trial["taken_for"] / (1 - trial["taken_for"])))
    heard, taken = regress(rows, likelihoods), regress(lists, odds)
    groups = defaultdict(list)
    for name in sorted(taken, key=lambda name: -heard[name]):
        group, choice = name.split("\t")
        groups[group].append(f"{choice} {heard[name]:+.2f}/{taken[name]:+.2f}")
    print(f"{len(trials)} trials. Worth to a word's log likelihood / to the language's log odds:")
    for group, choices in sorted(groups.items()):
        print(f"  {group}:  {'   '.join(choices)}")


def compare_ways(language: str, pattern: str, words: list[str]) -> None:
    """Says the same ten words in each way of one rule, with all else as it is in the app."""
    said = {word: to_phonemes(word, language) for word in Random(0).sample(words, len(words))}
    fitting = [word for word in said if pattern in dict(matches(said[word], language))][:10]
    delivery = deliveries_for(language)[0]
    for way in ways_of(language, pattern):
        takes = [speak(said[word], language, delivery, ways={pattern: way}) for word in fitting]
        hearing = listen(CHOOSER, [levelled(take) for take in takes], language)
        likelihood = np.mean(np.maximum(WORST_LIKELIHOOD, hearing.likelihoods(fitting)))
        print(f"  {way}  {likelihood:.2f}/{hearing.taken_for_language():.2f}", end="  ")
        print(hearing.transcript(), flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("language", choices=VOICES)
    parser.add_argument("--speakers", type=int, default=60, help="how many more to try")
    parser.add_argument("--voices", nargs="+", help="draw from these alone")
    parser.add_argument("--rules", nargs="+", type=int, help="compare these rules' ways, by place")
    arguments = parser.parse_args()
    language = arguments.language
    in_app = {word.casefold() for word in play_words(language).values()}
    listed = (TOOL / "fitting" / f"{language}.txt").read_text("utf-8").split()
    words = [word for word in listed if word.casefold() not in in_app]
    if arguments.rules:
        for pattern in (list(RULES[language])[place] for place in arguments.rules):
            print(pattern)
            compare_ways(language, pattern, words)
        return
    voices = arguments.voices or VOICES[language].split()
    log = CACHE / f"trials_{language}.jsonl"
    chance = Random()
    for _ in range(arguments.speakers):
        speaker = Speaker(draw_blend(voices, chance), draw_blend(voices, chance))
        for _ in range(TRIALS_A_SPEAKER):
            try:
                trial = run_trial(language, speaker, chance.sample(words, WORDS_A_TRIAL), chance)
            except SilentTake:
                continue
            with log.open("a") as file:
                file.write(json.dumps(trial) + "\n")
    report([json.loads(line) for line in log.read_text().splitlines()], language)


if __name__ == "__main__":
    main()
