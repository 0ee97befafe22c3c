import { createElement, Fragment, type ComponentType, type ReactNode } from 'react';
import { useAmbientRead } from '../../hooks/api/useServer';
import { Failure } from '../../types/app/failure';
import { Screen } from './Screen';
import { Pending } from './states';

// A browser does not say why an import failed.
const notFetched = () =>
  new Failure({ code: 'unreachable', message: 'This part of the app could not be fetched. Try again.' });

let lastId = 0;

/**
 * A component whose code a browser fetches when it is first shown: `load` holds an `import()`.
 * It is a query and not `React.lazy`, which would remember a lost connection for good.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
) {
  const queryKey = ['code', ++lastId];
  const queryFn = () => load().catch(() => Promise.reject(notFetched()));
  let loaded: ComponentType<Props> | undefined;
  /** For when it is about to be shown. A failure is left for then. */
  const preload = () =>
    void load().then(
      (component) => (loaded = component),
      () => undefined,
    );
  function OnDemand(props: Props) {
    const query = useAmbientRead({
      queryKey,
      queryFn,
      initialData: () => loaded,
      meta: { follows: [] },
      staleTime: Infinity,
      // A phone has all its code with it.
      networkMode: 'offlineFirst',
    });
    if (query.data) return createElement(query.data, props);
    return (
      <Frame>
        <Pending query={query} />
      </Frame>
    );
  }
  return Object.assign(OnDemand, { preload });
}

export const screenOnDemand = <Props extends object>(
  title: string,
  load: () => Promise<ComponentType<Props>>,
) => onDemand(load, ({ children }) => <Screen title={title}>{children}</Screen>);
