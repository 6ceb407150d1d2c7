// Picks whole subjects, or unfolds one to pick its chapters.
import type { Profile, Subject } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { listChapterIds } from '../../utils/chapterIds';
import { haptics } from '../../utils/haptics';
import { splitSubjects } from '../../utils/splitSubjects';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MenuCard } from '../MenuCard';
import { SectionTitle } from '../SectionTitle';
import { NoSubjects } from '../subjects/NoSubjects';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Choice {
  /** Chapter ids. */
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

const MARKS = { true: 'checkbox', mixed: 'remove-circle', false: 'square-outline' } as const;

interface RowProps extends Choice {
  ids: string[];
  label: string;
  caption?: string;
  nested?: boolean;
}

function CheckRow({ ids, label, caption, nested, chosen, onChange }: RowProps) {
  const styles = useStyles();
  const others = chosen.filter((id) => !ids.includes(id));
  const count = chosen.length - others.length;
  const checked = count === ids.length || (count > 0 && 'mixed');
  const toggle = () => {
    haptics.select();
    onChange(checked === true ? others : [...others, ...ids]);
  };
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      style={[styles.row, nested && styles.nested]}
    >
      <Icon name={MARKS[`${checked}`]} size="large" color={checked ? 'primary' : 'muted'} />
      <View style={styles.fill}>
        <Text variant={nested ? 'body' : 'row'} color="ink">
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

function SubjectRows({ subject, ...choice }: Choice & { subject: Subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ids = listChapterIds([subject]);
  const count = ids.filter((id) => choice.chosen.includes(id)).length;
  const partly = count > 0 && count < ids.length;
  const [open, setOpen] = useState(partly);
  const caption = partly
    ? t('picker.some', { count, total: ids.length })
    : t('subjects.chapters', { count: ids.length });
  return (
    <View role="group" aria-label={subject.name}>
      <View style={styles.subject}>
        <View style={styles.fill}>
          <CheckRow ids={ids} label={subject.name} caption={caption} {...choice} />
        </View>
        <View style={styles.toggle}>
          <IconButton
            variant="tinted"
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={t(open ? 'picker.fold' : 'picker.unfold', { subject: subject.name })}
            onPress={() => setOpen(!open)}
          />
        </View>
      </View>
      {open &&
        subject.chapters.map(({ id, title }) => (
          <CheckRow nested key={id} ids={[id]} label={title} {...choice} />
        ))}
    </View>
  );
}

export function ChapterPicker({
  profile,
  subjects,
  ...choice
}: Choice & { profile: Profile; subjects: Subject[] }) {
  const { t } = useTranslation();
  if (subjects.length === 0) return <NoSubjects />;

  const { enrolled, others, lacksSpecialities, othersTitleKey } = splitSubjects(subjects, profile);
  const enrolledLabel = t(lacksSpecialities ? 'picker.allCommon' : 'picker.allEnrolled');
  const renderRows = (subject: Subject) => <SubjectRows key={subject.id} subject={subject} {...choice} />;
  return (
    <>
      <SectionTitle title={t('picker.title')} />
      <MenuCard>
        {enrolled.length > 1 && (
          <CheckRow
            ids={listChapterIds(enrolled)}
            label={others.length > 0 ? enrolledLabel : t('picker.all')}
            {...choice}
          />
        )}
        {enrolled.map(renderRows)}
      </MenuCard>
      {others.length > 0 && (
        <>
          <SectionTitle title={t(othersTitleKey)} />
          <MenuCard>{others.map(renderRows)}</MenuCard>
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, space, stackedLayout }) => ({
  subject: { flexDirection: 'row', alignItems: 'center' },
  // Stacked, the button sits beside the short caption and leaves the full width to the name.
  toggle: stackedLayout
    ? { position: 'absolute', right: space.xs, bottom: space.xs }
    : { paddingRight: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.between,
    outlineOffset: -size.focusRing,
  },
  nested: { minHeight: size.target, paddingLeft: space.xxxl },
  caption: { paddingRight: stackedLayout ? space.xxxl : 0 },
  fill: { flex: 1 },
}));
