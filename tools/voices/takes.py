"""The ways of saying a word, in the order they are tried until one is recognised."""

from speech import Take

# The language's own voice first. Kokoro has none for German or Korean, so those borrow.
VOICES = {
    "en": ["af_heart", "af_bella"],
    "pt": ["pf_dora", "af_heart", "ef_dora"],
    "es": ["ef_dora", "af_heart"],
    "fr": ["ff_siwis", "af_heart", "ef_dora"],
    "de": ["ef_dora", "if_sara", "af_heart", "ff_siwis"],
    "zh": ["zf_xiaobei", "zf_xiaoyi", "zf_xiaoxiao"],
    "ko": ["ef_dora", "hf_alpha", "jf_alpha", "if_sara"],
    "ja": ["jf_alpha", "jf_gongitsune", "jf_tebukuro"],
}
# A carrier and a stretch. The words around {word} shape its sound and are then left out.
DELIVERIES = [
    ("{word}.", 1.1),
    ("{first}: {word}, {second}.", 1.3),
    ("{word}!", 1.35),
    ("{first}. {word}.", 1.15),
    ("{word}. {first}.", 1.0),
    ("{first} {word}.", 1.5),
    ("{word}?", 1.2),
    ("{word}.", 0.85),
]
OWN_VOICE_FIRST = 3


def takes_for(language: str) -> list[Take]:
    """The first voice gets several tries before any other, so that most words share it."""
    own, *others = VOICES[language]
    order = [(own, delivery) for delivery in DELIVERIES[:OWN_VOICE_FIRST]]
    for index, delivery in enumerate(DELIVERIES):
        order += [(voice, delivery) for voice in others]
        if index + OWN_VOICE_FIRST < len(DELIVERIES):
            order.append((own, DELIVERIES[index + OWN_VOICE_FIRST]))
    return [Take(voice, carrier, stretch) for voice, (carrier, stretch) in order]
