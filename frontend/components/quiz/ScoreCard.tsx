// A score at a glance: the ring, a word of encouragement, and the right and wrong answers counted.
import { percent } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { StatRow, StatTile } from '../StatTile';
import { Text } from '../Text';
import { ScoreRing } from './ScoreRing';

const GREAT_PCT = 80;

export function ScoreCard({ score, total, passPct }: { score: number; total: number; passPct: number }) {
  const { t } = useTranslation();
  const pct = percent(score, total);
  const verdict =
    score === total ? 'perfect' : pct >= GREAT_PCT ? 'great' : pct >= passPct ? 'passed' : 'weak';
  return (
    <>
      <Card featured>
        <ScoreRing
          pct={pct}
          caption={t('results.score', { score, total })}
          tone={verdict === 'weak' ? 'accent' : 'success'}
        />
        <Text centered variant="title" level={2}>
          {t(`results.verdicts.${verdict}.title`)}
        </Text>
        <Text centered color="muted">
          {t(`results.verdicts.${verdict}.message`)}
        </Text>
      </Card>
      <StatRow>
        <StatTile value={String(score)} label={t('results.rightCount', { count: score })} color="success" />
        <StatTile
          value={String(total - score)}
          label={t('results.wrongCount')}
          color={score === total ? 'muted' : 'danger'}
        />
      </StatRow>
    </>
  );
}
