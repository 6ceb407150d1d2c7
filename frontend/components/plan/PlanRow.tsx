// A plan's name and how far off its date is. It opens the plan.
import { daysBetween, localDay, type RevisionPlan } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';
import { MenuRow } from '../MenuRow';

export function PlanRow({ plan, today }: { plan: RevisionPlan; today: number }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <MenuRow
      icon="calendar-outline"
      tone="violet"
      label={plan.title}
      caption={format.daysLeft(daysBetween(localDay(today), plan.date))}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    />
  );
}
