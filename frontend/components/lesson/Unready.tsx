// What stands in for a part of a lesson, or a whole screen, that has not arrived.
import type { Resource } from '../../types/resource';
import { Awaited } from '../Awaited';
import { DetailHeader } from '../DetailHeader';
import { Screen } from '../Screen';
import { LoadingState } from '../StateView';

export function Unready({ resource }: { resource: Resource<unknown> }) {
  return <Awaited resource={resource}>{() => <LoadingState />}</Awaited>;
}

export function UnreadyScreen({ title, resource }: { title: string; resource: Resource<unknown> }) {
  return (
    <Screen header={<DetailHeader title={title} />}>
      <Unready resource={resource} />
    </Screen>
  );
}
