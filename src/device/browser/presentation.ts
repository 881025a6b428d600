import type {Presentation} from '../types/device';

const CHIME_FREQUENCIES_HZ = [659, 784, 1047];
const NOTE_INTERVAL_SECONDS = 0.18;
const NOTE_DURATION_SECONDS = 0.9;

let audioContext: AudioContext | undefined;

function playNote(
  context: AudioContext,
  frequency: number,
  startTime: number,
): void {
  const endTime = startTime + NOTE_DURATION_SECONDS;
  const envelope = new GainNode(context);
  envelope.gain.setValueAtTime(0.3, startTime);
  envelope.gain.exponentialRampToValueAtTime(0.001, endTime);
  const oscillator = new OscillatorNode(context, {frequency});
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start(startTime);
  oscillator.stop(endTime);
}

export const presentation: Presentation = {
  playChime() {
    // Notes scheduled while autoplay is blocked would all sound together later.
    if (navigator.userActivation?.hasBeenActive === false) {
      return;
    }
    audioContext ??= new AudioContext();
    void audioContext.resume();
    for (const [index, frequency] of CHIME_FREQUENCIES_HZ.entries()) {
      playNote(
        audioContext,
        frequency,
        audioContext.currentTime + index * NOTE_INTERVAL_SECONDS,
      );
    }
  },

  async toggleFullscreen() {
    if (document.fullscreenElement) {
      await document.exitFullscreen();
    } else if (document.fullscreenEnabled) {
      await document.documentElement.requestFullscreen();
    }
  },
};
