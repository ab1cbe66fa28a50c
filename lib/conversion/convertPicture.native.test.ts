import { createConversionOptions } from "@/test/createConversionOptions";
import { createWorkletRunner } from "@/test/createWorkletRunner";
import { decodePicture, drawCartoon, drawPhotoTexture, drawSprite } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { convertPicture } from "./convertPicture";
import { detectPixelArt } from "./detectPixelArt";

test.each([false, true])(
  "conversion gives the same cells on a worklet runtime, with isDithered %s",
  async (isDithered) => {
    const image = await decodePicture(await drawCartoon());
    const options = createConversionOptions({
      isDithered,
      removesBackground: true,
      removesStrayBeads: true,
    });

    const result = await createWorkletRunner()(convertPicture, image, options);

    expect([...result.cells]).toEqual([...convertPicture(image, options).cells]);
  },
);

test("a photo from limited stock gives the same cells on a worklet runtime", async () => {
  const image = await decodePicture(await drawPhotoTexture(1));
  const options = createConversionOptions({ size: { width: 78, height: 78 } });
  options.supplies = options.supplies.map((supply) => ({ ...supply, quantity: 400 }));

  const result = await createWorkletRunner()(convertPicture, image, options);

  expect([...result.cells]).toEqual([...convertPicture(image, options).cells]);
});

test("pixel art is detected on a worklet runtime", async () => {
  const image = await decodePicture(await drawSprite(SAMPLE_ART.Toadstool, 8));
  expect(await createWorkletRunner()(detectPixelArt, image)).toMatchObject({
    width: 21,
    height: 21,
  });
});
