import { useQuery } from '@tanstack/react-query';
import { CONTROL_URL } from '../../addresses';
import { postJson } from '../../postJson';

const POLL_INTERVAL_MS = 700;

export function useControlState<State>(path: string): State | undefined {
  const fetchState = async (): Promise<State> => (await fetch(`${CONTROL_URL}${path}`)).json();
  return useQuery({
    queryKey: [path],
    queryFn: fetchState,
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
  }).data;
}

export function sendControl(path: string, body: object): Promise<void> {
  return postJson(`${CONTROL_URL}${path}`, body).catch(error => alert(error.message));
}
