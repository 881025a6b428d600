import jsQR from 'jsqr';

/** Decoding runs on the main thread, and its time grows with the pixel count. */
const MAX_FRAME_SIDE_PX = 800;

/** Returns a function that reads the QR code in the video's current frame, if there is one. */
export function createFrameDecoder(
  video: HTMLVideoElement,
): () => string | undefined {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', {willReadFrequently: true});

  return () => {
    const {videoWidth, videoHeight} = video;
    if (
      !context ||
      video.readyState < video.HAVE_CURRENT_DATA ||
      videoWidth === 0
    ) {
      return undefined;
    }
    const scale = Math.min(
      1,
      MAX_FRAME_SIDE_PX / Math.max(videoWidth, videoHeight),
    );
    canvas.width = Math.round(videoWidth * scale);
    canvas.height = Math.round(videoHeight * scale);
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    const {data, width, height} = context.getImageData(
      0,
      0,
      canvas.width,
      canvas.height,
    );
    // A pass is dark on white in both themes.
    return jsQR(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
  };
}
