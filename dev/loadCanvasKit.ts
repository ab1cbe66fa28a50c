declare const CanvasKitInit: (options: { locateFile(name: string): string }) => Promise<unknown>;

export async function loadCanvasKit(): Promise<void> {
  const script = document.createElement("script");
  script.src = "/canvaskit.js";
  await new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
  Object.assign(globalThis, {
    CanvasKit: await CanvasKitInit({ locateFile: (name) => `/${name}` }),
  });
}
