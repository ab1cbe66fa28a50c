"""Trains the label reader on synthetic text and writes its weights. See docs/recognition.md."""

import json

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import cross_entropy

from labels import IGNORED_CLASS, PROJECT_ROOT, SERIES
from network import Network
from sheets import PATCH_HEIGHT, PATCH_MARGIN, PATCH_WIDTH, generate_sheet

OUTPUT_PATH = PROJECT_ROOT / "assets/recognition/labelReader.json"
SEED = 1
TRAINING_SHEET_SEEDS = range(12_000)
VALIDATION_SHEET_SEEDS = range(1_000_000, 1_000_200)
STEP_COUNT = 28_000
BATCH_SIZE = 160
PEAK_LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
# The app skips activations of zero, so a penalty on their mean makes the reader faster.
ACTIVATION_PENALTY = 0.35
# In luma levels: the error of the app's fill estimate, and the largest sensor noise.
FILL_ERROR = 4
MAX_NOISE = 8

Samples = tuple[Tensor, Tensor, Tensor]


def generate_samples(seeds: range) -> Samples:
    sheets = [generate_sheet(seed) for seed in seeds]
    patches, fills, classes = (
        torch.from_numpy(np.concatenate(part)) for part in zip(*sheets, strict=True)
    )
    return patches, fills, classes


def crop_ink(patches: Tensor, fills: Tensor, top: int, left: int) -> Tensor:
    cropped = patches[:, None, top : top + PATCH_HEIGHT, left : left + PATCH_WIDTH]
    return cropped.float() - fills.view(-1, 1, 1, 1)


def augment_patches(patches: Tensor, fills: Tensor) -> Tensor:
    """Apply a random shift, contrast, fill error and noise."""
    shifted_groups = []
    for patch_group, fill_group in zip(patches.chunk(16), fills.chunk(16), strict=True):
        top, left = torch.randint(2 * PATCH_MARGIN + 1, (2,)).tolist()
        shifted_groups.append(crop_ink(patch_group, fill_group, top, left))
    ink = torch.cat(shifted_groups)
    shape = (len(ink), 1, 1, 1)
    noise = torch.randn_like(ink) * torch.rand(shape).square() * MAX_NOISE
    return (ink + torch.randn(shape) * FILL_ERROR + noise) * torch.empty(shape).uniform_(0.5, 1.1)


def train_network(network: Network, samples: Samples) -> None:
    patches, fills, classes = samples
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, PEAK_LEARNING_RATE, STEP_COUNT, pct_start=0.1
    )
    for step in range(STEP_COUNT):
        batch = torch.randint(len(patches), (BATCH_SIZE,))
        heads, activation_means = network(augment_patches(patches[batch], fills[batch]))
        losses = [cross_entropy(logits, classes[batch, head]) for head, logits in enumerate(heads)]
        loss = torch.stack(losses).sum()
        optimizer.zero_grad()
        torch.autograd.backward(loss + ACTIVATION_PENALTY * activation_means.sum())
        optimizer.step()
        schedule.step()
        if step % 1000 == 0:
            print(f"step {step}: loss {loss.item():.3f}", flush=True)


def measure_accuracy(network: Network, samples: Samples) -> float:
    """Return the share of patches for which every head is right."""
    patches, fills, classes = samples
    with torch.no_grad():
        heads, _ = network(crop_ink(patches, fills, PATCH_MARGIN, PATCH_MARGIN))
    predictions = torch.stack([logits.argmax(1) for logits in heads], 1)
    return ((predictions == classes) | (classes == IGNORED_CLASS)).all(1).float().mean().item()


def main() -> None:
    training_samples = generate_samples(TRAINING_SHEET_SEEDS)
    validation_samples = generate_samples(VALIDATION_SHEET_SEEDS)
    torch.manual_seed(SEED)
    # With one thread, the order of floating-point sums is the same in every run.
    torch.set_num_threads(1)
    network = Network()
    train_network(network, training_samples)
    network.eval()
    print(f"validation accuracy: {measure_accuracy(network, validation_samples):.2%}")
    OUTPUT_PATH.write_text(json.dumps({"series": SERIES, "layers": network.export_layers()}) + "\n")


if __name__ == "__main__":
    main()
