/** Row-major pixels, 4 bytes each: red, green, blue and unpremultiplied alpha. */
export type RgbaImage = { width: number; height: number; pixels: Uint8Array };

/** A position in an image, in pixels from its top left corner. */
export type ImagePoint = { x: number; y: number };

/** Clockwise from the top left. */
export type Corners = [ImagePoint, ImagePoint, ImagePoint, ImagePoint];
