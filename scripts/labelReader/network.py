"""The reader's network, and its export for lib/recognition/labels/runNetwork.ts."""

from base64 import b64encode
from typing import Any

import torch
from torch import Tensor, nn
from torch.nn.functional import linear, pad

from labels import HEAD_SIZES

# Input channels, output channels, kernel (height, width), stride and padding (height, width).
# The feature maps are 10 x 16, 5 x 8, 3 x 8 and 1 x 1.
HIDDEN_LAYERS = [
    (1, 12, (4, 4), 2, (1, 1)),
    (12, 32, (4, 4), 2, (1, 1)),
    (32, 48, (3, 3), 1, (0, 1)),
    (48, 192, (3, 8), 1, (0, 0)),
]
# Luma levels added to the ink's RMS, so that noise in a blank cell is not amplified.
INK_RMS_OFFSET = 4
CENTER_INSET = 4
MAX_INT8 = 127


def normalize_ink(ink: Tensor) -> Tensor:
    """Scale luma differences from the fill so that strokes are positive, with an RMS near 1."""
    center = ink[:, :, CENTER_INSET:-CENTER_INSET, CENTER_INSET:-CENTER_INSET]
    sign = torch.where(center.sum((2, 3), keepdim=True) < 0, -1, 1)
    return ink * sign / (center.square().mean((2, 3), keepdim=True).sqrt() + INK_RMS_OFFSET)


def export_layer(convolution: nn.Conv2d) -> dict[str, Any]:
    """Quantize to int8 for each output channel, ordered by row, column, input and output."""
    assert convolution.bias is not None
    weights = convolution.weight.detach().permute(2, 3, 1, 0)
    scales = weights.abs().amax((0, 1, 2)).clamp(min=1e-8) / MAX_INT8
    quantized = (weights / scales).round().to(torch.int8).contiguous()
    return {
        "kernelHeight": convolution.kernel_size[0],
        "kernelWidth": convolution.kernel_size[1],
        "stride": convolution.stride[0],
        "paddingY": convolution.padding[0],
        "paddingX": convolution.padding[1],
        "scales": [float(f"{scale:.5g}") for scale in scales.tolist()],
        "biases": [float(f"{bias:.5g}") for bias in convolution.bias.tolist()],
        "weights": b64encode(quantized.numpy().tobytes()).decode(),
    }


def apply_convolution(convolution: nn.Module, features: Tensor) -> Tensor:
    """Use a matrix product for the first and the dense layer, where it is much faster on a CPU."""
    assert isinstance(convolution, nn.Conv2d)
    weights = convolution.weight.flatten(1)
    if features.shape[2:] == convolution.kernel_size:
        return linear(features.flatten(1), weights)[:, :, None, None]
    if convolution.in_channels > 1:
        return convolution.forward(features)
    size, stride = convolution.kernel_size[0], convolution.stride[0]
    padded = pad(features[:, 0], [int(convolution.padding[0])] * 4)
    windows = padded.unfold(1, size, stride).unfold(2, size, stride).flatten(3)
    return linear(windows, weights).permute(0, 3, 1, 2)


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.ModuleList(nn.Conv2d(*layer, bias=False) for layer in HIDDEN_LAYERS)
        self.norms = nn.ModuleList(nn.BatchNorm2d(layer[1]) for layer in HIDDEN_LAYERS)
        self.heads = nn.Conv2d(HIDDEN_LAYERS[-1][1], sum(HEAD_SIZES), 1)

    def forward(self, ink: Tensor) -> tuple[list[Tensor], Tensor]:
        """Return the logits of each head, and the mean activations of the feature maps."""
        features = normalize_ink(ink)
        means = []
        for convolution, norm in zip(self.convolutions, self.norms, strict=True):
            features = norm(apply_convolution(convolution, features)).relu()
            means.append(features.mean())
        return self.heads(features).flatten(1).split(HEAD_SIZES, 1), torch.stack(means[:-1])

    def export_layers(self) -> list[dict[str, Any]]:
        fused_layers = []
        for convolution, norm in zip(self.convolutions, self.norms, strict=True):
            assert isinstance(convolution, nn.Conv2d) and isinstance(norm, nn.BatchNorm2d)
            fused_layers.append(nn.utils.fuse_conv_bn_eval(convolution, norm))
        return [export_layer(layer) for layer in [*fused_layers, self.heads]]
