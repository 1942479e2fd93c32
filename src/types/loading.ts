export type LoadStatus = 'loading' | 'ready' | 'failed' | 'offline';

export interface Loading {
  status: LoadStatus;
  retry: () => Promise<void>;
}
