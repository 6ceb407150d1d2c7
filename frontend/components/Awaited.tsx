// Draws a resource once it is ready, and until then says why it is not.
import type { ReactNode } from 'react';
import type { Resource } from '../types/resource';
import { ErrorState, LoadingState } from './StateView';

interface Props<T> {
  resource: Resource<T>;
  children: (data: T) => ReactNode;
}

export function Awaited<T>({ resource, children }: Props<T>) {
  if (resource.status === 'ready') return children(resource.data);
  const { status, retry } = resource;
  if (status === 'loading') return <LoadingState />;
  return (
    <ErrorState
      kind={status === 'offline' || status === 'timeout' ? status : 'unavailable'}
      onRetry={retry}
    />
  );
}
