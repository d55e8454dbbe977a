"""Converts a Whisper model to CTranslate2, without needing PyTorch."""

import json
from pathlib import Path
from typing import Any

import numpy as np
from ctranslate2.specs import WhisperSpec
from ctranslate2.specs.model_spec import LayerSpec
from huggingface_hub import hf_hub_download
from safetensors.numpy import load_file
from tokenizers import Tokenizer


def tokenizer(model: str) -> Tokenizer:
    return Tokenizer.from_file(hf_hub_download(model, "tokenizer.json"))


def _settings(model: str, file: str) -> dict[str, Any]:
    return json.loads(Path(hf_hub_download(model, file)).read_text())


def convert(model: str, folder: Path) -> None:
    stored = load_file(hf_hub_download(model, "model.safetensors"))
    weights = {name: values.astype(np.float32) for name, values in stored.items()}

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

    shape = _settings(model, "config.json")
    spec = WhisperSpec(
        shape["encoder_layers"],
        shape["encoder_attention_heads"],
        shape["decoder_layers"],
        shape["decoder_attention_heads"],
    )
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

    settings = _settings(model, "generation_config.json")
    spec.config.suppress_ids = settings["suppress_tokens"]
    spec.config.suppress_ids_begin = settings["begin_suppress_tokens"]
    spec.config.lang_ids = sorted(settings["lang_to_id"].values())
    spec.config.alignment_heads = settings["alignment_heads"]
    tokens = tokenizer(model)
    spec.register_vocabulary([tokens.id_to_token(index) for index in range(len(embeddings))])
    spec.validate()
    spec.optimize(quantization="int8")
    folder.mkdir(parents=True)
    spec.save(str(folder))
