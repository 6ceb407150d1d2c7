// Rows of lesson videos.
import type { ReadyVideo } from '../../services/videoSource';

export interface VideoTables {
  videos: {
    lesson_id: string;
    /** Names all that the video is made from. */
    recipe: string;
    state: 'queued' | 'rendering' | 'ready' | 'failed';
    /** Renders begun, so that one which kills its worker is not begun for ever. */
    tries: number;
    result: ReadyVideo | null;
    updated_at: Date;
  };
}
