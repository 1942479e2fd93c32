import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { Loadable, Screen, TopBar } from '../components/common';
import { useOnline } from '../context/online';
import type { Loading } from '../types/loading';
import { RETRY_INTERVAL, type Chunk } from '../utils/chunks';

/** Fetches a chunk once it is wanted, and keeps trying. React's `lazy` would remember a failure for good. */
export function useChunk<Code>(chunk: Chunk<Code>, wanted = true): Loading & { code: Code | undefined } {
  const [outcome, setOutcome] = useState<'loading' | 'ready' | 'failed'>('loading');
  const online = useOnline();
  const code = wanted ? chunk.held() : undefined;
  const retry = useCallback(
    () =>
      chunk.load().then(
        () => setOutcome('ready'),
        () => setOutcome('failed'),
      ),
    [chunk],
  );

  useEffect(() => {
    if (code || !wanted) return;
    void retry();
    const timer = setInterval(() => void retry(), RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [code, wanted, retry]);

  if (code) return { code, status: 'ready', retry };
  return { code, status: outcome === 'failed' && !online ? 'offline' : outcome, retry };
}

/** A component of a chunk, by its name. Until the chunk is there it draws `Waiting`, or nothing. */
export function partIn<Code, Name extends keyof Code>(
  chunk: Chunk<Code>,
  name: Name,
  Waiting?: ComponentType<Loading>,
) {
  return function AwaitedPart(props: object) {
    const { code, ...loading } = useChunk(chunk);
    if (!code) return Waiting && <Waiting {...loading} />;
    const Part = code[name] as ComponentType;
    return <Part {...props} />;
  } as Code[Name];
}

function WaitingScreen(loading: Loading) {
  const pushed = useNavigationState(({ type, index }) => type === 'stack' && index > 0);
  return (
    <Screen scroll header={pushed && <TopBar />}>
      <Loadable {...loading}>{null}</Loadable>
    </Screen>
  );
}

export const screenIn = <Code, Name extends keyof Code>(chunk: Chunk<Code>, name: Name) =>
  partIn(chunk, name, WaitingScreen);
