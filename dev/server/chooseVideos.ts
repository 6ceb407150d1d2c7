// Real videos where the machine can render them, and the small clip elsewhere.
import { missingVideoTools } from '@pupitre/authoring/video';
import { renderedVideos, type Settings, type VideoSource } from '@pupitre/backend';
import { smallClip } from './smallClip';

export function chooseVideos(settings: Settings): VideoSource {
  const missing = missingVideoTools(settings.voiceCommand);
  if (missing.length === 0) return renderedVideos(settings);
  console.log(
    `Not on the PATH: ${missing.join(', ')}. Every lesson plays a small clip instead of its video.`,
  );
  return smallClip;
}
