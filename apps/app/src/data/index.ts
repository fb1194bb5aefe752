export { ClientContext, useClient } from './client-context';
export { useLead, useThread, type Found } from './use-lead';
export { useFailureText, useMutate } from './use-mutate';
export { useNow } from './use-now';
export { useRow, useRows, useRowsBy, useViewer } from './use-rows';
export { useOutbox, useSyncStatus } from './use-sync-status';
export { useTimeline, type Timeline } from './use-timeline';
