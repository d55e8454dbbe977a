"""Converts openai/whisper-small to CTranslate2, without needing PyTorch."""

import json
from pathlib import Path

import numpy as np
from ctranslate2.specs import WhisperSpec
from ctranslate2.specs.model_spec import LayerSpec
from huggingface_hub import hf_hub_download
from safetensors.numpy import load_file
from tokenizers import Tokenizer

MODEL = "openai/whisper-small"
LAYERS = HEADS = 12


def tokenizer() -> Tokenizer:
    return Tokenizer.from_file(hf_hub_download(MODEL, "tokenizer.json"))


def convert(folder: Path) -> None:
    weights = load_file(hf_hub_download(MODEL, "model.safetensors"))

    def linear(layer: LayerSpec, *names: str) -> None:
        parts = [weights[f"{name}.weight"] for name in names]
        layer.weight = np.concatenate(parts)
        no_bias = np.zeros(len(parts[0]), np.float32)  # Keys have none.
        layer.bias = np.concatenate([weights.get(f"{name}.bias", no_bias) for name in names])

    def norm(layer: LayerSpec, name: str) -> None:
        layer.gamma, layer.beta = weights[f"{name}.weight"], weights[f"{name}.bias"]

    def attention(layer: LayerSpec, name: str, *groups: str) -> None:
        norm(layer.layer_norm, f"{name}_layer_norm")
        for target, group in zip(layer.linear, groups, strict=True):
            linear(target, *(f"{name}.{part}_proj" for part in group.split()))

    spec = WhisperSpec(LAYERS, HEADS, LAYERS, HEADS)
    for half, name in ((spec.encoder, "model.encoder"), (spec.decoder, "model.decoder")):
        half.position_encodings.encodings = weights[f"{name}.embed_positions.weight"]
        norm(half.layer_norm, f"{name}.layer_norm")
        for index, layer in enumerate(half.layer):
            prefix = f"{name}.layers.{index}"
            attention(layer.self_attention, f"{prefix}.self_attn", "q k v", "out")
            if half is spec.decoder:
                attention(layer.attention, f"{prefix}.encoder_attn", "q", "k v", "out")
            norm(layer.ffn.layer_norm, f"{prefix}.final_layer_norm")
            linear(layer.ffn.linear_0, f"{prefix}.fc1")
            linear(layer.ffn.linear_1, f"{prefix}.fc2")
    linear(spec.encoder.conv1, "model.encoder.conv1")
    linear(spec.encoder.conv2, "model.encoder.conv2")
    embeddings = weights["model.decoder.embed_tokens.weight"]
    spec.decoder.embeddings.weight = spec.decoder.projection.weight = embeddings

    settings = json.loads(Path(hf_hub_download(MODEL, "generation_config.json")).read_text())
    spec.config.suppress_ids = settings["suppress_tokens"]
    spec.config.suppress_ids_begin = settings["begin_suppress_tokens"]
    spec.config.lang_ids = sorted(settings["lang_to_id"].values())
    spec.config.alignment_heads = settings["alignment_heads"]
    tokens = tokenizer()
    spec.register_vocabulary([tokens.id_to_token(index) for index in range(len(embeddings))])
    spec.validate()
    spec.optimize(quantization="float32")
    folder.mkdir(parents=True)
    spec.save(str(folder))
