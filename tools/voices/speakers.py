"""Each language's one speaker, who says its words, numbers and letter sounds."""

from dataclasses import dataclass

Blend = tuple[tuple[str, float], ...]


@dataclass(frozen=True)
class Speaker:
    """Kokoro's voices, averaged. Half of a voice sets its sound, and half its timing and tune."""

    timbre: Blend
    manner: Blend

    @property
    def name(self) -> str:
        halves = dict.fromkeys([self.timbre, self.manner])
        return " / ".join(
            " + ".join(voice if share == 1 else f"{share} {voice}" for voice, share in half)
            for half in halves
        )


def native(voice: str) -> Speaker:
    return Speaker(((voice, 1),), ((voice, 1),))


def blend(**shares: float) -> Blend:
    return tuple(shares.items())


SPEAKERS = {
    "en": native("af_heart"),
    "pt": native("pf_dora"),
    "es": native("ef_dora"),
    "fr": native("ff_siwis"),
    "zh": native("zf_xiaobei"),
    "ja": native("jf_alpha"),
    # Kokoro has no German or Korean voice. These shares come from fit.py.
    "de": Speaker(
        blend(ff_siwis=0.45, if_sara=0.3, hf_alpha=0.15, ef_dora=0.1),
        blend(bf_isabella=0.4, af_heart=0.3, hf_alpha=0.3),
    ),
    "ko": Speaker(
        blend(
            hf_alpha=0.45, jf_alpha=0.2, ef_dora=0.15, zf_xiaoxiao=0.1, jf_nezumi=0.05, if_sara=0.05
        ),
        blend(jf_alpha=0.5, hf_alpha=0.25, zf_xiaoyi=0.15, af_heart=0.1),
    ),
}
