// Stops a program that must render videos on a machine that cannot.
import { missingVideoTools } from '@pupitre/authoring/video';
import { SetupError } from '../errors/SetupError';

export function requireVideoTools(voiceCommand: string): void {
  const missing = missingVideoTools(voiceCommand);
  if (missing.length > 0) {
    throw new SetupError(
      `Videos cannot be rendered without ${missing.join(', ')}.\nPut what is missing on the PATH; VOICE_COMMAND names the voice.`,
    );
  }
}
