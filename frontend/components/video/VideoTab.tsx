// The lesson's video, or why it is not playing: offline, locked, being prepared, or unavailable.
import type { Lesson, Video } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { usePaywallOnLock } from '../../hooks/usePaywallOnLock';
import { useActiveProfile } from '../../hooks/useProfiles';
import { useSummary } from '../../hooks/useStudy';
import { useVideo } from '../../hooks/useVideo';
import { Playhead } from '../../utils/playhead';
import { Credit } from '../lesson/Credit';
import { LockedPreview } from '../lesson/LockedPreview';
import { ReportMistake } from '../lesson/ReportMistake';
import { Unready } from '../lesson/Unready';
import { Spinner } from '../Spinner';
import { EmptyState, ErrorState } from '../StateView';
import { Player } from './Player';

interface Props {
  lesson: Lesson;
  tapped: boolean;
  /** A line of the transcript was chosen: the picture should come back into view. */
  onJump: () => void;
}

/** Keeps the last address while the next is fetched. The fragment makes an unchanged address load anew. */
function useLatestVideo(fetched: Video | undefined): Video | undefined {
  const [latest, setLatest] = useState({ video: fetched, count: 0 });
  if (fetched && fetched !== latest.video) setLatest({ video: fetched, count: latest.count + 1 });
  return latest.video && { ...latest.video, url: `${latest.video.url}#${latest.count}` };
}

export function VideoTab({ lesson, tapped, onJump }: Props) {
  const { t } = useTranslation();
  const { study, feedback } = useDevice();
  const profileId = useActiveProfile()?.id;
  const storedPosition = useSummary().lessons[lesson.id]?.viewing?.videoPositionSec ?? 0;
  const resource = useVideo(lesson);
  const video = useLatestVideo(resource.status === 'ready' ? resource.data : undefined);
  const [failedUrl, setFailedUrl] = useState<string>();
  const [head] = useState(
    () =>
      new Playhead(
        (positionSec, videoSeconds) =>
          profileId && study.saveVideoPosition({ profileId, lessonId: lesson.id, positionSec, videoSeconds }),
      ),
  );
  usePaywallOnLock(resource.status, tapped);

  if (resource.status === 'locked') return <LockedPreview lesson={lesson} part="video" />;
  if (resource.status === 'offline')
    return <ErrorState kind="offline" message={t('video.offline')} onRetry={resource.retry} />;
  if (resource.status === 'rendering') {
    return (
      <EmptyState
        icon="film-outline"
        title={t('video.preparing.title')}
        message={t('video.preparing.message')}
      >
        <Spinner size="large" />
      </EmptyState>
    );
  }
  if (!video || resource.status === 'timeout' || resource.status === 'missing')
    return <Unready resource={resource} />;
  if (video.url === failedUrl) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="danger"
        title={t('video.unavailable')}
        action={{ label: t('common.retry'), onPress: resource.retry }}
      />
    );
  }

  const fail = () => {
    feedback.diagnose({ kind: 'playback', part: 'video', lessonId: lesson.id });
    setFailedUrl(video.url);
  };
  return (
    <>
      <Player
        video={video}
        head={head}
        storedPosition={storedPosition}
        onRenew={resource.retry}
        onFail={fail}
        onJump={onJump}
      />
      <ReportMistake lessonId={lesson.id} part="video" />
      <Credit credit={lesson.credit} />
    </>
  );
}
