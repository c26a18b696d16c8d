/** Calls `drawContent(context)` on a white canvas; resolves with the result as JPEG bytes. */
export async function renderJpeg(width, height, drawContent) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  context.fillStyle = "#FFFFFF";
  context.fillRect(0, 0, width, height);
  drawContent(context);
  const response = await fetch(canvas.toDataURL("image/jpeg", 0.8));
  return new Uint8Array(await response.arrayBuffer());
}
