/** From the Image Capture API, which TypeScript's DOM types omit. */
interface Torch {
  torch?: boolean;
}

export function supportsTorch(stream: MediaStream): boolean {
  const capabilities: (MediaTrackCapabilities & Torch) | undefined = stream
    .getVideoTracks()[0]
    ?.getCapabilities?.();
  return Boolean(capabilities?.torch);
}

export async function setTorch(
  stream: MediaStream,
  isOn: boolean,
): Promise<void> {
  const constraint: MediaTrackConstraintSet & Torch = {torch: isOn};
  await stream.getVideoTracks()[0]?.applyConstraints({advanced: [constraint]});
}
